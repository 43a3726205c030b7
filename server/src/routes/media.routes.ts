import type { AppContext } from '../context.ts';
import type { ApiRouter } from './apiRouter.ts';

export function registerMediaRoutes(api: ApiRouter, context: AppContext): void {}
