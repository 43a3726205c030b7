import findTimeZone from '@photostructure/tz-lookup';
import { type RawBuilder, sql } from 'kysely';

import type { AppContext } from '../../context.ts';
import type { Database, DatabaseTransaction } from '../../database/database.ts';
import { ApiError } from '../../errors.ts';
import { isPositionInState } from '../../geography/stateBoundaries.ts';
import type { Ballpark, BallparkInput } from '../../schemas/ballparks.schemas.ts';
import { consumeRateLimit, DAY_S, type RateLimit } from '../rateLimits.service.ts';

const BALLPARKS_PER_ACCOUNT: RateLimit = { name: 'ballparksPerAccount', points: 20, durationS: DAY_S };

export const BALLPARK_COLUMNS = ['id', 'name', 'city', 'state', 'lat', 'lng'] as const;

export type BallparkRow = Pick<Ballpark, (typeof BALLPARK_COLUMNS)[number]>;

export function toBallpark({ id, name, city, state, lat, lng }: BallparkRow): Ballpark {
    return { id, name, city, state, lat, lng, timeZone: findTimeZone(lat, lng) };
}

/** A ballpark is visible when it is public, or when `accountId` added it. */
export function isBallparkVisible(accountId: string | undefined): RawBuilder<boolean> {
    return sql`(ballparks.owner_account_id IS NULL OR ballparks.owner_account_id = ${accountId ?? null})`;
}

/** Throws `ballpark_not_found` for an unknown id and for another account's private field. */
export async function getVisibleBallpark(db: Database, id: string, accountId: string | undefined): Promise<Ballpark> {
    const row = await db
        .selectFrom('ballparks')
        .select(BALLPARK_COLUMNS)
        .where('id', '=', id)
        .where(isBallparkVisible(accountId))
        .executeTakeFirst();
    if (!row) throw new ApiError('ballpark_not_found', `No ballpark has id ${id}`);
    return toBallpark(row);
}

export async function createBallpark(
    context: AppContext,
    accountId: string,
    input: BallparkInput,
    idempotencyKey: string | undefined
): Promise<Ballpark> {
    const selectExisting = context.db
        .selectFrom('ballparks')
        .select(BALLPARK_COLUMNS)
        .where('ownerAccountId', '=', accountId)
        .where('idempotencyKey', '=', idempotencyKey ?? null);
    const existingRow = await selectExisting.executeTakeFirst();
    if (existingRow) return toBallpark(existingRow);

    if (!isPositionInState(input, input.state)) {
        throw new ApiError('ballpark_state_mismatch', `lat ${input.lat}, lng ${input.lng} is not in state ${input.state}`);
    }
    await consumeRateLimit(context, BALLPARKS_PER_ACCOUNT, accountId);
    const insertedRow = await context.db
        .insertInto('ballparks')
        .values({ ...input, ownerAccountId: accountId, idempotencyKey })
        .onConflict((conflict) => conflict.doNothing())
        .returning(BALLPARK_COLUMNS)
        .executeTakeFirst();
    // No row is returned when a concurrent request with the same key inserted first.
    return toBallpark(insertedRow ?? (await selectExisting.executeTakeFirstOrThrow()));
}

/** Keeps `unpublishUnusedBallparks` from making the ballpark private before `transaction` adds its home run. */
export async function lockBallpark(transaction: DatabaseTransaction, id: string): Promise<void> {
    await transaction.selectFrom('ballparks').select('id').where('id', '=', id).forKeyShare().execute();
}

/**
 * A field that a user added can be a family's home. Without a home run, it becomes private to the account that had the
 * last one there, which can submit there again, and it is deleted with that account.
 */
export async function unpublishUnusedBallparks(
    transaction: DatabaseTransaction,
    accountIdsByBallparkId: Map<string, string>
): Promise<void> {
    const addedBallparks = await transaction
        .selectFrom('ballparks')
        .select('id')
        .where('id', '=', sql<string>`ANY(${[...accountIdsByBallparkId.keys()]})`)
        .where('sourceId', 'is', null)
        .where('ownerAccountId', 'is', null)
        .orderBy('id')
        .forUpdate()
        .execute();
    for (const { id } of addedBallparks) {
        await transaction
            .updateTable('ballparks')
            .set({ ownerAccountId: accountIdsByBallparkId.get(id), idempotencyKey: null })
            .where('id', '=', id)
            .where(({ not, exists, selectFrom }) => not(exists(selectFrom('homeRuns').where('ballparkId', '=', id))))
            .execute();
    }
}
