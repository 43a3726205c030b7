import type { ErrorRequestHandler, Request, Response } from 'express';

import type { AppContext } from '../context.ts';
import { WITNESS_LINK_TTL_HOURS } from '../domain/index.ts';
import type { ApiError, ErrorCode } from '../errors.ts';
import { reportError } from '../middleware/errorHandler.ts';
import { type Notice, renderNotice } from './renderPage.ts';

const NOT_FOUND_NOTICE: Notice = {
    icon: 'ball',
    title: 'We can’t find that page',
    message: 'The link may be incomplete, or what it pointed to was removed. Ask the person who sent it for a new one.',
};

const NOTICES: Partial<Record<ErrorCode, Notice>> = {
    not_found: NOT_FOUND_NOTICE,
    invalid_request: NOT_FOUND_NOTICE,
    body_too_large: { icon: 'alert', title: 'That was too long to send', message: 'Go back, shorten your text and send it again.' },
    witness_link_used: {
        icon: 'check',
        title: 'This link was already used',
        message: 'The home run is confirmed. There’s nothing more for you to do, so you can close this page.',
    },
    witness_link_expired: {
        icon: 'clock',
        title: 'This link has expired',
        message: `A link works for ${WITNESS_LINK_TTL_HOURS / 24} days, and stops working if the home run is changed. Ask the person who texted you for a new one.`,
    },
};

const WAIT_FORMAT = new Intl.RelativeTimeFormat('en-US');

export function getRetryText({ retryAfterS = 60 }: ApiError): string {
    const minuteCount = Math.ceil(retryAfterS / 60);
    const delay =
        minuteCount > 90 ? WAIT_FORMAT.format(Math.ceil(minuteCount / 60), 'hour') : WAIT_FORMAT.format(minuteCount, 'minute');
    return `Try again ${delay}.`;
}

function getNotice(error: ApiError): Notice {
    if (error.status === 429) return { icon: 'clock', title: 'Too many tries', message: getRetryText(error) };
    return (
        NOTICES[error.code] ?? {
            icon: 'alert',
            title: 'Something went wrong',
            message: 'It’s not you. Reload this page in a minute.',
        }
    );
}

export function prefersJson(request: Request): boolean {
    return request.accepts(['text/html', 'application/json', 'application/problem+json']) !== 'text/html';
}

/** Gives `response` the status and headers of `error`, and logs a server fault. The caller sends the page. */
export function prepareErrorResponse({ logger }: AppContext, response: Response, error: unknown): ApiError {
    const apiError = reportError(logger, response, error);
    if (apiError.retryAfterS !== undefined) response.set('Retry-After', String(apiError.retryAfterS));
    // A 401 must name an authentication scheme, and a form has none.
    response.status(apiError.status === 401 ? 400 : apiError.status);
    return apiError;
}

/** Answers with a notice page, and leaves a client that asks for JSON to the API's error handler. */
export function createErrorPageHandler(context: AppContext): ErrorRequestHandler {
    return (error, request, response, next) => {
        if (response.headersSent || prefersJson(request)) next(error);
        else renderNotice(context, response, getNotice(prepareErrorResponse(context, response, error)));
    };
}
