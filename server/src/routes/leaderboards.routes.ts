import type { AppContext } from '../context.ts';
import type { ApiRouter } from './apiRouter.ts';

export function registerLeaderboardRoutes(api: ApiRouter, context: AppContext): void {}
