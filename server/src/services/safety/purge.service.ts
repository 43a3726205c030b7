/**
 * Removes what is marked as deleted. A media row is the only record of its files, so the order is files, media rows,
 * home runs, players, accounts. Each step skips a row whose children remain, which makes any interrupted run resumable.
 */
import { sql } from 'kysely';

import type { AppContext } from '../../context.ts';
import type { Database, DatabaseTransaction } from '../../database/database.ts';
import { unpublishUnusedBallparks } from '../ballparks/ballparks.service.ts';
import { deleteMediaFiles } from '../media/mediaFiles.service.ts';
import { deleteRateLimits } from '../rateLimits.service.ts';

const MEDIA_BATCH_SIZE = 50;
const ROW_BATCH_SIZE = 500;
const REMOVAL_REQUEST_RETENTION_DAYS = 30;
const MIN_UUID = '00000000-0000-0000-0000-000000000000';

/** Removes the waiting and failed jobs whose key ends with one of `ids`. */
async function removeJobs(db: Database, ids: string[]): Promise<void> {
    await sql`SELECT graphile_worker.remove_job(key) FROM graphile_worker.jobs WHERE right(key, 36) = ANY(${ids})`.execute(db);
}

async function markDependentMedia({ db, getTime }: AppContext): Promise<void> {
    for (const [column, table] of [
        ['homeRunId', 'homeRuns'],
        ['accountId', 'accounts'],
    ] as const) {
        await db
            .updateTable('media')
            .set({ deletedAt: getTime() })
            .where(column, 'in', db.selectFrom(table).select('id').where('deletedAt', 'is not', null))
            .where('deletedAt', 'is', null)
            .execute();
    }
}

/** Returns the storage errors instead of throwing them, so that one undeletable file does not block other deletions. */
async function purgeMedia({ db, storage }: AppContext): Promise<unknown[]> {
    const errors: unknown[] = [];
    let lastId: string | undefined = MIN_UUID;
    while (lastId !== undefined) {
        const rows: { id: string }[] = await db
            .selectFrom('media')
            .select('id')
            .where('deletedAt', 'is not', null)
            .where('id', '>', lastId)
            .orderBy('id')
            .limit(MEDIA_BATCH_SIZE)
            .execute();
        const results = await Promise.allSettled(rows.map(({ id }) => deleteMediaFiles(storage, id)));
        errors.push(...results.flatMap((result) => (result.status === 'rejected' ? [result.reason] : [])));

        const ids = rows.filter((_row, index) => results[index]?.status === 'fulfilled').map(({ id }) => id);
        if (ids.length > 0) {
            await removeJobs(db, ids);
            await db.deleteFrom('media').where('id', 'in', ids).execute();
        }
        lastId = rows.at(-1)?.id;
    }
    return errors;
}

async function deleteHomeRunRows(transaction: DatabaseTransaction, ids: string[]): Promise<void> {
    const homeRuns = await transaction
        .deleteFrom('homeRuns')
        .where('id', 'in', ids)
        .returning(['ballparkId', 'accountId'])
        .execute();
    await unpublishUnusedBallparks(transaction, new Map(homeRuns.map(({ ballparkId, accountId }) => [ballparkId, accountId])));
}

async function purgeHomeRuns(db: Database): Promise<void> {
    const batchQuery = db
        .selectFrom('homeRuns')
        .select('id')
        .where('deletedAt', 'is not', null)
        .where(({ not, exists, selectFrom }) => not(exists(selectFrom('media').whereRef('homeRunId', '=', 'homeRuns.id'))))
        .limit(ROW_BATCH_SIZE);
    for (let rows = await batchQuery.execute(); rows.length > 0; rows = await batchQuery.execute()) {
        const ids = rows.map(({ id }) => id);
        await removeJobs(db, ids);
        await db.transaction().execute((transaction) => deleteHomeRunRows(transaction, ids));
    }
}

async function purgePlayers(db: Database): Promise<void> {
    await db
        .deleteFrom('players')
        .where('deletedAt', 'is not', null)
        .where(({ not, exists, selectFrom }) => not(exists(selectFrom('homeRuns').whereRef('playerId', '=', 'players.id'))))
        .execute();
}

async function purgeAccounts(context: AppContext): Promise<void> {
    const accounts = await context.db
        .selectFrom('accounts')
        .select('id')
        .where('deletedAt', 'is not', null)
        .where(({ not, exists, selectFrom }) => not(exists(selectFrom('media').whereRef('accountId', '=', 'accounts.id'))))
        .where(({ not, exists, selectFrom }) => not(exists(selectFrom('homeRuns').whereRef('accountId', '=', 'accounts.id'))))
        .execute();
    for (const { id } of accounts) {
        await deleteRateLimits(context, id);
        await context.db.deleteFrom('accounts').where('id', '=', id).execute();
    }
}

async function purgeRemovalRequests({ db, getTime }: AppContext): Promise<void> {
    const cutoff = sql<Date>`${getTime()}::timestamptz - make_interval(days => ${REMOVAL_REQUEST_RETENTION_DAYS})`;
    await db
        .deleteFrom('reportCases')
        .where('targetId', 'in', db.selectFrom('removalRequests').select('id'))
        .where('resolvedAt', '<', cutoff)
        .execute();
}

/** Foreign keys cascade to witness requests, cards, reports, blocks and private ballparks. */
export async function purgeDeleted(context: AppContext): Promise<void> {
    await markDependentMedia(context);
    const storageErrors = await purgeMedia(context);
    await purgeHomeRuns(context.db);
    await purgePlayers(context.db);
    await purgeAccounts(context);
    await purgeRemovalRequests(context);
    if (storageErrors.length > 0) {
        throw new Error(`Deleting the files of ${storageErrors.length} media rows failed`, { cause: storageErrors[0] });
    }
}
