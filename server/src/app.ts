import compression from 'compression';
import express, { type Express, type Router } from 'express';
import helmet from 'helmet';

import type { AppContext } from './context.ts';
import { ApiError } from './errors.ts';
import { createErrorHandler } from './middleware/errorHandler.ts';
import { createRequestLogger } from './middleware/requestLogger.ts';
import { createRouter } from './routes/index.ts';

const MAX_JSON_BODY_SIZE = '32kb';

/** `entryRouter` lets an entry point run its own middleware and routes before the API. */
export function createApp(context: AppContext, entryRouter?: Router): Express {
    const app = express();
    app.set('trust proxy', context.config.TRUSTED_PROXY_COUNT ?? 0);
    app.use(createRequestLogger(context.logger));
    app.use(helmet());
    app.use((_request, response, next) => {
        response.set('X-Robots-Tag', 'noindex');
        next();
    });
    app.use(compression());
    if (entryRouter) app.use(entryRouter);
    app.use(express.json({ limit: MAX_JSON_BODY_SIZE }));
    app.use(createRouter(context));
    app.use((request) => {
        throw new ApiError('not_found', `No route matches ${request.method} ${request.path}`);
    });
    app.use(createErrorHandler(context.logger));
    return app;
}
