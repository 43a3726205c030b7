/** An account's writes to its own home runs. */
import type { AppContext } from '../../context.ts';
import type { Database, DatabaseTransaction } from '../../database/database.ts';
import type { HomeRunInput, NewHomeRun } from '../../schemas/submissions.schemas.ts';
import { lockAccount } from '../locks.service.ts';
import { setHomeRunMedia } from '../media/mediaAttachment.service.ts';
import { consumeRateLimit, DAY_S, type RateLimit } from '../rateLimits.service.ts';
import { deleteHomeRun } from '../status.service.ts';
import { hasSameWitnessedValues, validateHomeRunInput } from './homeRunInput.service.ts';
import { assertStatus, type HomeRunRow, lockOwnHomeRun, lockOwnHomeRunIfPresent } from './homeRunOwnership.service.ts';

/** Submissions and edits together; enough for a coach who enters a whole tournament. */
export const SUBMISSION_LIMIT: RateLimit = { name: 'submissions', points: 200, durationS: DAY_S };

async function findHomeRunIdByKey(
    db: Database,
    accountId: string,
    idempotencyKey: string | undefined
): Promise<string | undefined> {
    if (idempotencyKey === undefined) return undefined;
    const homeRun = await db
        .selectFrom('homeRuns')
        .select('id')
        .where('accountId', '=', accountId)
        .where('idempotencyKey', '=', idempotencyKey)
        .executeTakeFirst();
    return homeRun?.id;
}

/** A rejected home run that its owner has deleted in the meantime does not block the new one. */
async function lockReplacedHomeRun(
    transaction: DatabaseTransaction,
    accountId: string,
    homeRunId: string | undefined
): Promise<HomeRunRow | undefined> {
    const homeRun = homeRunId === undefined ? undefined : await lockOwnHomeRunIfPresent(transaction, accountId, homeRunId);
    if (homeRun) assertStatus(homeRun, ['rejected']);
    return homeRun;
}

/** Returns the id of the new home run, or of the one that an earlier request with `idempotencyKey` created. */
export async function submitHomeRun(
    context: AppContext,
    accountId: string,
    input: NewHomeRun,
    idempotencyKey: string | undefined
): Promise<string> {
    const existingId = await findHomeRunIdByKey(context.db, accountId, idempotencyKey);
    if (existingId) return existingId;
    await consumeRateLimit(context, SUBMISSION_LIMIT, accountId);

    return context.db.transaction().execute(async (transaction) => {
        await lockAccount(transaction, accountId);
        const concurrentId = await findHomeRunIdByKey(transaction, accountId, idempotencyKey);
        if (concurrentId) return concurrentId;

        const previous = await lockReplacedHomeRun(transaction, accountId, input.replacesHomeRunId);
        const columns = await validateHomeRunInput(transaction, input, { accountId, now: context.getTime(), previous });
        const { id } = await transaction
            .insertInto('homeRuns')
            .values({ ...columns, accountId, idempotencyKey })
            .returning('id')
            .executeTakeFirstOrThrow();
        await setHomeRunMedia(transaction, { accountId, homeRunId: id, mediaIds: input.mediaIds, previousHomeRunId: previous?.id });
        if (previous) {
            if (hasSameWitnessedValues(previous, input)) {
                await transaction
                    .updateTable('witnessRequests')
                    .set({ homeRunId: id })
                    .where('homeRunId', '=', previous.id)
                    .execute();
            }
            await deleteHomeRun(transaction, previous.id);
        }
        return id;
    });
}

export async function editHomeRun(context: AppContext, accountId: string, homeRunId: string, input: HomeRunInput): Promise<void> {
    await consumeRateLimit(context, SUBMISSION_LIMIT, accountId);
    await context.db.transaction().execute(async (transaction) => {
        const previous = await lockOwnHomeRun(transaction, accountId, homeRunId);
        assertStatus(previous, ['pending']);
        const now = context.getTime();
        const columns = await validateHomeRunInput(transaction, input, { accountId, now, previous });
        await transaction
            .updateTable('homeRuns')
            .set({ ...columns, revision: previous.revision + 1 })
            .where('id', '=', homeRunId)
            .execute();
        await setHomeRunMedia(transaction, { accountId, homeRunId, mediaIds: input.mediaIds, previousHomeRunId: homeRunId });
        if (!hasSameWitnessedValues(previous, input)) {
            await transaction
                .updateTable('witnessRequests')
                .set({ voidedAt: now })
                .where('homeRunId', '=', homeRunId)
                .where('voidedAt', 'is', null)
                .execute();
        }
    });
}

export function deleteOwnHomeRun({ db }: AppContext, accountId: string, homeRunId: string): Promise<void> {
    return db.transaction().execute(async (transaction) => {
        await lockOwnHomeRun(transaction, accountId, homeRunId);
        await deleteHomeRun(transaction, homeRunId);
    });
}
