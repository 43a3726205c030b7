import path from 'node:path';

import { Eta } from 'eta';
import type { Response } from 'express';

import { SERVER_DIRECTORY } from '../config/config.ts';
import type { AppContext } from '../context.ts';
import * as domain from '../domain/index.ts';
import * as format from './format.ts';

/** The pages run no script and load nothing from another origin. */
const CONTENT_SECURITY_POLICY = [
    "default-src 'none'",
    "style-src 'self'",
    "img-src 'self'",
    "font-src 'self'",
    "form-action 'self'",
    "base-uri 'none'",
    "frame-ancestors 'none'",
].join('; ');

const eta = new Eta({ views: path.join(SERVER_DIRECTORY, 'views'), cache: true, autoEscape: true });

export interface Notice {
    icon: 'check' | 'clock' | 'ball' | 'alert';
    title: string;
    message: string;
}

/** Sends `views/<view>.eta`. Every template also receives `site`, the domain's constants and the formatters. */
export function renderPage({ config }: AppContext, response: Response, view: string, data: object = {}): void {
    const site = {
        url: config.PUBLIC_URL,
        operatorName: config.OPERATOR_NAME,
        operatorAddress: config.OPERATOR_ADDRESS,
        operatorEmail: config.OPERATOR_EMAIL,
        appStoreUrl: config.APP_STORE_URL,
        playStoreUrl: config.PLAY_STORE_URL,
    };
    response
        .set({ 'Content-Security-Policy': CONTENT_SECURITY_POLICY, 'Cache-Control': 'no-store' })
        .send(eta.render(view, { site, domain, format, ...data }));
}

export function renderNotice(context: AppContext, response: Response, notice: Notice): void {
    renderPage(context, response, 'notice', notice);
}
