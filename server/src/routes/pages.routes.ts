import path from 'node:path';

import express, { Router } from 'express';

import type { AppContext } from '../context.ts';
import { ApiError } from '../errors.ts';
import { ASSET_DIRECTORY, BRAND_FONT_PATHS } from '../pages/assets.ts';
import { createErrorPageHandler, prefersJson } from '../pages/errorPages.ts';
import { renderPage } from '../pages/renderPage.ts';
import { pageOperations } from '../schemas/pages.schemas.ts';
import { consumeRateLimit, HOUR_S, type RateLimit } from '../services/rateLimits.service.ts';
import { confirmWitness, getWitnessedHomeRun } from '../services/submissions/witness.service.ts';
import { getClientAddress } from '../utils/clientAddress.ts';
import type { ApiRouter } from './apiRouter.ts';
import { registerAppLinkRoutes } from './appLinks.routes.ts';
import { registerFormRoutes } from './forms.routes.ts';
import { registerSharingRoutes } from './sharing.routes.ts';

// A tournament's spectators can share one address.
const CONFIRMATIONS_PER_ADDRESS: RateLimit = { name: 'confirmationsPerAddress', points: 300, durationS: HOUR_S };

const VIEWS_BY_PATH = {
    '/': 'home',
    '/terms': 'terms',
    '/privacy': 'privacy',
    '/child-safety': 'childSafety',
    '/contact': 'contact',
};

function registerStaticRoutes(router: Router, context: AppContext): void {
    router.use('/assets', express.static(ASSET_DIRECTORY, { maxAge: '1h', index: false, redirect: false }));
    for (const [fileName, fontPath] of Object.entries(BRAND_FONT_PATHS)) {
        router.get(`/assets/fonts/${fileName}`, (_request, response) =>
            response.sendFile(path.basename(fontPath), { root: path.dirname(fontPath), maxAge: '30d' })
        );
    }
    for (const [pagePath, view] of Object.entries(VIEWS_BY_PATH)) {
        router.get(pagePath, (_request, response) => renderPage(context, response, view));
    }
}

function registerWitnessRoutes(api: ApiRouter, pageRouter: Router, context: AppContext): void {
    // Messaging apps fetch a link before anyone taps it, so GET changes nothing.
    pageRouter.get('/w/:token', async ({ params: { token } }, response) =>
        renderPage(context, response, 'witness', { token, homeRun: await getWitnessedHomeRun(context, token) })
    );
    api.handle(pageOperations.confirmWitness, async ({ params, request, response }) => {
        await consumeRateLimit(context, CONFIRMATIONS_PER_ADDRESS, getClientAddress(request));
        const homeRun = await confirmWitness(context, params.token);
        if (prefersJson(request)) response.status(204).end();
        else renderPage(context, response, 'witnessConfirmed', { homeRun });
    });
    api.router.use('/witness', createErrorPageHandler(context));
    // A browser that restores its tabs repeats the address of the result page as a GET.
    pageRouter.get(pageOperations.confirmWitness.path, ({ params }, response) =>
        response.redirect(`/w/${encodeURIComponent(String(params.token))}`)
    );
}

/** Register these last: a browser gets a page for every address that no route matches. */
export function registerPageRoutes(api: ApiRouter, context: AppContext): void {
    const pageRouter = Router();
    registerStaticRoutes(pageRouter, context);
    registerWitnessRoutes(api, pageRouter, context);
    registerSharingRoutes(api, pageRouter, context);
    registerFormRoutes(pageRouter, context);
    registerAppLinkRoutes(pageRouter, context);
    pageRouter.use((request, _response, next) => {
        const isBrowser = request.accepts(['json', 'html']) === 'html';
        next(isBrowser ? new ApiError('not_found', `No page matches ${request.path}`) : undefined);
    });
    pageRouter.use(createErrorPageHandler(context));
    api.router.use(pageRouter);
}
