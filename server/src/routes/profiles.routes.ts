import type { AppContext } from '../context.ts';
import { profileOperations } from '../schemas/profiles.schemas.ts';
import { listCardReveals, markCardsRevealed } from '../services/players/cards.service.ts';
import { getPlayerProfile, listPlayerHomeRuns } from '../services/players/profiles.service.ts';
import type { ApiRouter } from './apiRouter.ts';

export function registerProfileRoutes(api: ApiRouter, context: AppContext): void {
    api.handle(profileOperations.getPlayerProfile, ({ params }) => getPlayerProfile(context, params.id));

    api.handle(profileOperations.listPlayerHomeRuns, ({ params, query }) => listPlayerHomeRuns(context, params.id, query.cursor));

    api.handle(profileOperations.listCardReveals, async ({ account }) => ({
        items: await listCardReveals(context.db, account.id),
        nextCursor: null,
    }));

    api.handle(profileOperations.markCardsRevealed, ({ account, body }) => markCardsRevealed(context.db, account.id, body.items));
}
