import type { AppContext } from '../context.ts';
import { ballparkOperations } from '../schemas/ballparks.schemas.ts';
import { createBallpark } from '../services/ballparks/ballparks.service.ts';
import { searchBallparks } from '../services/ballparks/ballparkSearch.service.ts';
import type { ApiRouter } from './apiRouter.ts';

export function registerBallparkRoutes(api: ApiRouter, context: AppContext): void {
    api.handle(ballparkOperations.searchBallparks, async ({ account, query }) => ({
        items: await searchBallparks(context.db, query, account?.id),
        nextCursor: null,
    }));
    api.handle(ballparkOperations.createBallpark, ({ account, body, headers }) =>
        createBallpark(context, account.id, body, headers['idempotency-key'])
    );
}
