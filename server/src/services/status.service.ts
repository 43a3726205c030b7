/**
 * Every status transition of a home run or a player. Each function runs in the caller's transaction, takes its own locks,
 * and leaves the leaderboard counts, player totals and cards consistent. Authorization is the caller's responsibility.
 */
import { sql, type Selectable, type UpdateObject } from 'kysely';

import type { DatabaseTransaction } from '../database/database.ts';
import type { DB, HomeRuns } from '../database/schema.generated.ts';
import { HOME_RUN_STATUSES, type HomeRunStatus } from '../domain/index.ts';
import { ApiError } from '../errors.ts';
import { enqueueJob, PURGE_JOB } from '../jobs/job.ts';
import { adjustCounts } from './leaderboards/leaderboardCounts.service.ts';
import { lockAccount, lockHomeRun, lockPlayer } from './locks.service.ts';
import { refreshCards } from './players/cards.service.ts';
import { refreshPlayerStats } from './players/playerStats.service.ts';

const NOW = sql<Date>`now()`;

/** Applies `changes` to the undeleted home runs whose `column` is in `ids`, then updates everything derived from them. */
async function updateHomeRuns(
    transaction: DatabaseTransaction,
    column: 'id' | 'playerId',
    ids: string[],
    changes: UpdateObject<DB, 'homeRuns'>
): Promise<void> {
    const previousRows = transaction
        .selectFrom('homeRuns')
        .select(['id as homeRunId', 'isPublic as wasPublic'])
        .where(column, '=', sql<string>`ANY(${ids})`)
        .where('deletedAt', 'is', null);
    const rows = await transaction
        .updateTable('homeRuns')
        .set(changes)
        .from(previousRows.as('previous'))
        .whereRef('homeRuns.id', '=', 'previous.homeRunId')
        .returning(['id', 'playerId', 'isPublic', 'wasPublic', 'approvedAt'])
        .execute();

    const playerIds = [...new Set(rows.filter((row) => row.approvedAt !== null).map((row) => row.playerId))];
    if (playerIds.length > 0) {
        const publicStats = await refreshPlayerStats(transaction, playerIds);
        await refreshCards(transaction, playerIds, publicStats);
    }

    // Count rows are shared between accounts, so they are locked last. A transition fills at most one of these lists.
    const publishedIds = rows.filter((row) => row.isPublic && !row.wasPublic).map((row) => row.id);
    const unpublishedIds = rows.filter((row) => row.wasPublic && !row.isPublic).map((row) => row.id);
    if (publishedIds.length > 0) await adjustCounts(transaction, sql`id = ANY(${publishedIds})`, 1);
    if (unpublishedIds.length > 0) await adjustCounts(transaction, sql`id = ANY(${unpublishedIds})`, -1);
}

async function lockHomeRunInStatus(
    transaction: DatabaseTransaction,
    homeRunId: string,
    statuses: readonly HomeRunStatus[]
): Promise<Selectable<HomeRuns>> {
    const homeRun = await lockHomeRun(transaction, homeRunId);
    if (!homeRun) {
        throw new ApiError('not_found', `No home run has id ${homeRunId}`);
    }
    if (!statuses.includes(homeRun.status)) {
        throw new ApiError(
            'invalid_status_transition',
            `Home run ${homeRunId} has status ${homeRun.status}; expected ${statuses.join(' or ')}`
        );
    }
    return homeRun;
}

/** Publishes a pending home run, with the player's name and the ballpark when this is their first. */
export async function approveHomeRun(transaction: DatabaseTransaction, homeRunId: string): Promise<void> {
    const { playerId, ballparkId, revision } = await lockHomeRunInStatus(transaction, homeRunId, ['pending']);
    const player = await transaction
        .updateTable('players')
        .set(({ fn }) => ({ publicName: fn.coalesce('publicName', 'displayName') }))
        .where('id', '=', playerId)
        .returning('hiddenAt')
        .executeTakeFirstOrThrow();
    await transaction
        .updateTable('ballparks')
        .set({ ownerAccountId: null })
        .where('id', '=', ballparkId)
        .where('ownerAccountId', 'is not', null)
        .execute();
    await updateHomeRuns(transaction, 'id', [homeRunId], {
        status: 'approved',
        approvedAt: NOW,
        revision: revision + 1,
        isPlayerHidden: player.hiddenAt !== null,
    });
}

export async function rejectHomeRun(transaction: DatabaseTransaction, homeRunId: string, reason: string): Promise<void> {
    const { revision } = await lockHomeRunInStatus(transaction, homeRunId, ['pending']);
    await updateHomeRuns(transaction, 'id', [homeRunId], { status: 'rejected', rejectReason: reason, revision: revision + 1 });
}

/** Idempotent. */
export async function hideHomeRun(transaction: DatabaseTransaction, homeRunId: string): Promise<void> {
    await lockHomeRunInStatus(transaction, homeRunId, ['approved', 'hidden']);
    await updateHomeRuns(transaction, 'id', [homeRunId], { status: 'hidden' });
}

/** Idempotent. The home run stays out of public reads while its player is hidden. */
export async function restoreHomeRun(transaction: DatabaseTransaction, homeRunId: string): Promise<void> {
    await lockHomeRunInStatus(transaction, homeRunId, ['approved', 'hidden']);
    await updateHomeRuns(transaction, 'id', [homeRunId], { status: 'approved' });
}

export async function deleteHomeRun(transaction: DatabaseTransaction, homeRunId: string): Promise<void> {
    await lockHomeRunInStatus(transaction, homeRunId, HOME_RUN_STATUSES);
    await enqueueJob(transaction, PURGE_JOB);
    await updateHomeRuns(transaction, 'id', [homeRunId], { deletedAt: NOW });
}

async function lockExistingPlayer(transaction: DatabaseTransaction, playerId: string): Promise<void> {
    if (!(await lockPlayer(transaction, playerId))) {
        throw new ApiError('player_not_found', `No player has id ${playerId}`);
    }
}

/** Applies `changes` to the undeleted players whose `column` equals `id`, and returns their ids. */
async function updatePlayers(
    transaction: DatabaseTransaction,
    column: 'id' | 'accountId',
    id: string,
    changes: UpdateObject<DB, 'players'>
): Promise<string[]> {
    const rows = await transaction
        .updateTable('players')
        .set(changes)
        .where(column, '=', id)
        .where('deletedAt', 'is', null)
        .returning('id')
        .execute();
    return rows.map((row) => row.id);
}

async function hidePlayers(transaction: DatabaseTransaction, column: 'id' | 'accountId', id: string): Promise<void> {
    const playerIds = await updatePlayers(transaction, column, id, { hiddenAt: sql`coalesce(hidden_at, now())` });
    await updateHomeRuns(transaction, 'playerId', playerIds, { isPlayerHidden: true });
}

async function deletePlayers(transaction: DatabaseTransaction, column: 'id' | 'accountId', id: string): Promise<void> {
    const playerIds = await updatePlayers(transaction, column, id, { deletedAt: NOW });
    await enqueueJob(transaction, PURGE_JOB);
    await updateHomeRuns(transaction, 'playerId', playerIds, { deletedAt: NOW });
}

/** Idempotent. */
export async function hidePlayer(transaction: DatabaseTransaction, playerId: string): Promise<void> {
    await lockExistingPlayer(transaction, playerId);
    await hidePlayers(transaction, 'id', playerId);
}

/** Idempotent. Home runs that were hidden individually stay hidden. */
export async function restorePlayer(transaction: DatabaseTransaction, playerId: string): Promise<void> {
    await lockExistingPlayer(transaction, playerId);
    await updatePlayers(transaction, 'id', playerId, { hiddenAt: null });
    await updateHomeRuns(transaction, 'playerId', [playerId], { isPlayerHidden: false });
}

export async function deletePlayer(transaction: DatabaseTransaction, playerId: string): Promise<void> {
    await lockExistingPlayer(transaction, playerId);
    await deletePlayers(transaction, 'id', playerId);
}

export async function hideAccountPlayers(transaction: DatabaseTransaction, accountId: string): Promise<void> {
    await lockAccount(transaction, accountId);
    await hidePlayers(transaction, 'accountId', accountId);
}

export async function deleteAccountPlayers(transaction: DatabaseTransaction, accountId: string): Promise<void> {
    await lockAccount(transaction, accountId);
    await deletePlayers(transaction, 'accountId', accountId);
}
