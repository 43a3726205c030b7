/**
 * Row locks for writes to an account's content. The order is account, player, home run, then count rows.
 * The account lock serializes these writes, so a transaction takes it first and takes only one.
 * FOR NO KEY UPDATE leaves foreign key checks of other transactions unblocked.
 */
import type { Selectable } from 'kysely';

import type { DatabaseTransaction } from '../database/database.ts';
import type { Accounts, HomeRuns, Players } from '../database/schema.generated.ts';

/** Returns undefined once the account is purged. */
export function lockAccount(transaction: DatabaseTransaction, accountId: string): Promise<Selectable<Accounts> | undefined> {
    return transaction.selectFrom('accounts').selectAll().where('id', '=', accountId).forNoKeyUpdate().executeTakeFirst();
}

async function lockOwnerAccount(transaction: DatabaseTransaction, table: 'players' | 'homeRuns', id: string): Promise<void> {
    const accountId = transaction.selectFrom(table).select('accountId').where('id', '=', id);
    await transaction.selectFrom('accounts').select('id').where('id', '=', accountId).forNoKeyUpdate().execute();
}

/** Locks the player and its account. Returns undefined when the player is missing or deleted. */
export async function lockPlayer(transaction: DatabaseTransaction, playerId: string): Promise<Selectable<Players> | undefined> {
    await lockOwnerAccount(transaction, 'players', playerId);
    return transaction
        .selectFrom('players')
        .selectAll()
        .where('id', '=', playerId)
        .where('deletedAt', 'is', null)
        .forNoKeyUpdate()
        .executeTakeFirst();
}

/** Locks the home run, its player and its account. Returns undefined when the home run is missing or deleted. */
export async function lockHomeRun(transaction: DatabaseTransaction, homeRunId: string): Promise<Selectable<HomeRuns> | undefined> {
    await lockOwnerAccount(transaction, 'homeRuns', homeRunId);
    // An edit can move a home run to another player, so playerId is read only after the account is locked.
    const playerId = transaction.selectFrom('homeRuns').select('playerId').where('id', '=', homeRunId);
    await transaction.selectFrom('players').select('id').where('id', '=', playerId).forNoKeyUpdate().execute();
    return transaction
        .selectFrom('homeRuns')
        .selectAll()
        .where('id', '=', homeRunId)
        .where('deletedAt', 'is', null)
        .forNoKeyUpdate()
        .executeTakeFirst();
}
