import type { Database, DatabaseTransaction } from '../../database/database.ts';
import { lockAccount } from '../locks.service.ts';
import { logDecision } from '../review/decisions.service.ts';
import { hideAccountPlayers, restorePlayer } from '../status.service.ts';

export async function isAccountSuspended(db: Database, accountId: string): Promise<boolean> {
    const account = await db.selectFrom('accounts').select('suspendedAt').where('id', '=', accountId).executeTakeFirstOrThrow();
    return account.suspendedAt !== null;
}

export async function suspendAccount(transaction: DatabaseTransaction, accountId: string, now: Date): Promise<void> {
    await transaction
        .updateTable('accounts')
        .set({ suspendedAt: now })
        .where('id', '=', accountId)
        .where('suspendedAt', 'is', null)
        .execute();
    await transaction.deleteFrom('sessions').where('accountId', '=', accountId).execute();
    await hideAccountPlayers(transaction, accountId);
}

/** Restores a player unless its account is suspended, or reports or a reviewer hid it. The caller holds the account lock. */
export async function restorePlayerIfAllowed(transaction: DatabaseTransaction, playerId: string): Promise<void> {
    const restorablePlayer = await transaction
        .selectFrom('players')
        .innerJoin('accounts', 'accounts.id', 'players.accountId')
        .leftJoin('reportCases', 'reportCases.targetId', 'players.id')
        .select('players.id')
        .where('players.id', '=', playerId)
        .where('players.deletedAt', 'is', null)
        .where('suspendedAt', 'is', null)
        .where('hiddenBy', 'is', null)
        .executeTakeFirst();
    if (restorablePlayer) await restorePlayer(transaction, playerId);
}

/** Returns whether the account was suspended. Running it again completes an interrupted run. */
export async function liftSuspension(db: Database, accountId: string): Promise<boolean> {
    const wasSuspended = await db.transaction().execute(async (transaction) => {
        await lockAccount(transaction, accountId);
        if (!(await isAccountSuspended(transaction, accountId))) return false;
        await transaction.updateTable('accounts').set({ suspendedAt: null }).where('id', '=', accountId).execute();
        await logDecision(transaction, { subject: 'account', action: 'unsuspend', accountId });
        return true;
    });

    // Two status changes in one transaction could lock the leaderboard counts out of order, so each player has its own.
    const players = await db
        .selectFrom('players')
        .select('id')
        .where('accountId', '=', accountId)
        .where('hiddenAt', 'is not', null)
        .execute();
    for (const player of players) {
        await db.transaction().execute(async (transaction) => {
            await lockAccount(transaction, accountId);
            await restorePlayerIfAllowed(transaction, player.id);
        });
    }
    return wasSuspended;
}
