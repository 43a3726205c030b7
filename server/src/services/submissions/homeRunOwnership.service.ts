import type { Selectable } from 'kysely';

import type { DatabaseTransaction } from '../../database/database.ts';
import type { HomeRuns } from '../../database/schema.generated.ts';
import type { HomeRunStatus } from '../../domain/index.ts';
import { ApiError } from '../../errors.ts';
import { lockHomeRun } from '../locks.service.ts';

export type HomeRunRow = Selectable<HomeRuns>;

/** A home run takes a check-in or a witness only in these statuses. */
export const ACTIVE_STATUSES: readonly HomeRunStatus[] = ['pending', 'approved'];

export function assertStatus({ id, status }: HomeRunRow, expectedStatuses: readonly HomeRunStatus[]): void {
    if (expectedStatuses.includes(status)) return;
    throw new ApiError('home_run_not_editable', `Home run ${id} has status ${status}; expected ${expectedStatuses.join(' or ')}`);
}

/** Checks the owner before it locks, so that an id in a request cannot lock the rows of another account. */
export async function lockOwnHomeRunIfPresent(
    transaction: DatabaseTransaction,
    accountId: string,
    homeRunId: string
): Promise<HomeRunRow | undefined> {
    const homeRun = await transaction
        .selectFrom('homeRuns')
        .select('id')
        .where('id', '=', homeRunId)
        .where('accountId', '=', accountId)
        .executeTakeFirst();
    return homeRun && lockHomeRun(transaction, homeRunId);
}

export async function lockOwnHomeRun(transaction: DatabaseTransaction, accountId: string, homeRunId: string): Promise<HomeRunRow> {
    const homeRun = await lockOwnHomeRunIfPresent(transaction, accountId, homeRunId);
    if (!homeRun) throw new ApiError('not_found', `The account has no home run with id ${homeRunId}`);
    return homeRun;
}

export async function lockActiveHomeRun(
    transaction: DatabaseTransaction,
    accountId: string,
    homeRunId: string
): Promise<HomeRunRow> {
    const homeRun = await lockOwnHomeRun(transaction, accountId, homeRunId);
    assertStatus(homeRun, ACTIVE_STATUSES);
    return homeRun;
}
