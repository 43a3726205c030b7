import type { AppContext } from '../context.ts';
import { playerOperations } from '../schemas/players.schemas.ts';
import { createPlayer, deleteOwnPlayer, listPlayers, updatePlayer } from '../services/players/players.service.ts';
import type { ApiRouter } from './apiRouter.ts';

export function registerPlayerRoutes(api: ApiRouter, context: AppContext): void {
    api.handle(playerOperations.listPlayers, async ({ account }) => ({
        items: await listPlayers(context, account.id),
        nextCursor: null,
    }));
    api.handle(playerOperations.createPlayer, ({ account, body, headers }) =>
        createPlayer(context, account.id, body, headers['idempotency-key'])
    );
    api.handle(playerOperations.updatePlayer, ({ account, params, body }) => updatePlayer(context, account.id, params.id, body));
    api.handle(playerOperations.deletePlayer, ({ account, params }) => deleteOwnPlayer(context, account.id, params.id));
}
