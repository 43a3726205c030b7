import { STATUS_CODES } from 'node:http';

import type { ErrorRequestHandler, Response } from 'express';
import type { Logger } from 'pino';

import { isDatabaseUnavailable } from '../database/availability.ts';
import { ApiError } from '../errors.ts';
import type { Problem } from '../schemas/common.schemas.ts';

const UNAVAILABLE_RETRY_AFTER_S = 5;

/** Express and its body parsers mark a client's error with a 4xx `status`. */
function isClientError(error: unknown): error is Error & { status: number } {
    return error instanceof Error && 'status' in error && typeof error.status === 'number' && error.status < 500;
}

function toApiError(error: unknown): ApiError {
    if (error instanceof ApiError) return error;
    if (isClientError(error)) return new ApiError(error.status === 413 ? 'body_too_large' : 'invalid_request', error.message);
    if (isDatabaseUnavailable(error)) {
        return new ApiError('service_unavailable', 'The database is unavailable', {
            retryAfterS: UNAVAILABLE_RETRY_AFTER_S,
            cause: error,
        });
    }
    return new ApiError('internal_error', 'Unexpected error; the log has it under the X-Request-Id of this response', {
        cause: error,
    });
}

/** Converts `error` to an `ApiError`, and logs it when it is a server fault. */
export function reportError(logger: Logger, response: Response, error: unknown): ApiError {
    const apiError = toApiError(error);
    if (apiError.status >= 500) logger.error({ requestId: response.req.id, error: apiError }, 'Request failed');
    return apiError;
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
    // Express recognizes an error handler by its four parameters.
    return (error, _request, response, _next) => {
        const { status, code, message: detail, retryAfterS } = reportError(logger, response, error);
        if (response.headersSent) {
            response.destroy();
            return;
        }
        if (retryAfterS !== undefined) response.set('Retry-After', String(retryAfterS));
        if (status === 401) response.set('WWW-Authenticate', 'Bearer');
        const problem: Problem = { type: 'about:blank', title: STATUS_CODES[status] ?? '', status, code, detail, retryAfterS };
        response.status(status).set('Cache-Control', 'no-store').type('application/problem+json').json(problem);
    };
}
