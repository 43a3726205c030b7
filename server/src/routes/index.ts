import type { Router } from 'express';

import type { AppContext } from '../context.ts';
import { registerAccountRoutes } from './accounts.routes.ts';
import { ApiRouter } from './apiRouter.ts';
import { registerBallparkRoutes } from './ballparks.routes.ts';
import { registerHealthRoutes } from './health.routes.ts';
import { registerLeaderboardRoutes } from './leaderboards.routes.ts';
import { registerMediaRoutes } from './media.routes.ts';
import { registerPageRoutes } from './pages.routes.ts';
import { registerPlayerRoutes } from './players.routes.ts';
import { registerProfileRoutes } from './profiles.routes.ts';
import { registerReviewRoutes } from './review.routes.ts';
import { registerSafetyRoutes } from './safety.routes.ts';
import { registerSubmissionRoutes } from './submissions.routes.ts';

export function createRouter(context: AppContext): Router {
    const api = new ApiRouter(context);
    registerHealthRoutes(api, context);
    registerLeaderboardRoutes(api, context);
    registerProfileRoutes(api, context);
    registerBallparkRoutes(api, context);
    registerMediaRoutes(api, context);
    registerAccountRoutes(api, context);
    registerPlayerRoutes(api, context);
    registerSubmissionRoutes(api, context);
    registerSafetyRoutes(api, context);
    registerReviewRoutes(api, context);
    registerPageRoutes(api, context);
    return api.router;
}
