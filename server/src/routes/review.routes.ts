import type { AppContext } from '../context.ts';
import type { ApiRouter } from './apiRouter.ts';

export function registerReviewRoutes(api: ApiRouter, context: AppContext): void {}
