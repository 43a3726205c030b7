import type { AppContext } from '../context.ts';
import { accountOperations } from '../schemas/accounts.schemas.ts';
import { deviceOperations } from '../schemas/devices.schemas.ts';
import { safetyOperations } from '../schemas/safety.schemas.ts';
import { registerDevice } from '../services/accounts/devices.service.ts';
import { blockPlayer, listBlockedPlayers, unblockPlayer } from '../services/safety/blocks.service.ts';
import { deleteAccount } from '../services/safety/deletion.service.ts';
import { createReport } from '../services/safety/reports.service.ts';
import type { ApiRouter } from './apiRouter.ts';

export function registerSafetyRoutes(api: ApiRouter, context: AppContext): void {
    api.handle(safetyOperations.createReport, ({ account, body }) => createReport(context, account.id, body));
    api.handle(safetyOperations.listBlockedPlayers, async ({ account }) => ({
        items: await listBlockedPlayers(context, account.id),
        nextCursor: null,
    }));
    api.handle(safetyOperations.blockPlayer, ({ account, params }) => blockPlayer(context, account.id, params.id));
    api.handle(safetyOperations.unblockPlayer, ({ account, params }) => unblockPlayer(context, account.id, params.id));
    api.handle(deviceOperations.registerDevice, ({ account, body }) => registerDevice(context, account.sessionId, body));
    api.handle(accountOperations.deleteAccount, ({ account }) => deleteAccount(context, account.id));
}
