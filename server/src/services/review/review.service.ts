import type { Insertable } from 'kysely';

import type { AppContext } from '../../context.ts';
import type { DatabaseTransaction } from '../../database/database.ts';
import type { ReviewDecisions } from '../../database/schema.generated.ts';
import { ApiError } from '../../errors.ts';
import { enqueueJob, PURGE_JOB } from '../../jobs/job.ts';
import { enqueuePush } from '../accounts/notifications.service.ts';
import { lockHomeRun } from '../locks.service.ts';
import { isAccountSuspended, suspendAccount } from '../safety/suspensions.service.ts';
import { approveHomeRun, rejectHomeRun } from '../status.service.ts';
import { assertCurrentRevision, assertNotOwner, type Decision, logDecision } from './decisions.service.ts';

type LogFields = Omit<Insertable<ReviewDecisions>, 'action'> & { accountId: string };

/** Locks the home run, checks that `decision` applies to it, and returns the fields of its log entry. */
async function lockPendingHomeRun(transaction: DatabaseTransaction, homeRunId: string, decision: Decision): Promise<LogFields> {
    const homeRun = await lockHomeRun(transaction, homeRunId);
    if (!homeRun) throw new ApiError('not_found', `No home run has id ${homeRunId}`);
    const { accountId, playerId, revision, status } = homeRun;
    assertNotOwner(decision, accountId);
    const isOpen = status === 'pending' && !(await isAccountSuspended(transaction, accountId));
    assertCurrentRevision(decision, { revision, isOpen });
    return { subject: 'homeRun', reviewerAccountId: decision.reviewerAccountId, revision, accountId, playerId, homeRunId };
}

async function removeMedia(transaction: DatabaseTransaction, homeRunId: string, mediaIds: Set<string>, now: Date): Promise<void> {
    const rows = await transaction
        .selectFrom('media')
        .select('id')
        .where('homeRunId', '=', homeRunId)
        .where('deletedAt', 'is', null)
        .execute();
    const unknownId = [...mediaIds].find((mediaId) => !rows.some(({ id }) => id === mediaId));
    if (unknownId) throw new ApiError('media_not_found', `removedMediaIds has ${unknownId}, which is not in home run ${homeRunId}`);
    if (mediaIds.size === rows.length) throw new ApiError('media_count_invalid', 'removedMediaIds must leave at least one item');

    await transaction
        .updateTable('media')
        .set({ deletedAt: now })
        .where('id', 'in', [...mediaIds])
        .execute();
    await enqueueJob(transaction, PURGE_JOB);
}

export function approveSubmission(
    context: AppContext,
    homeRunId: string,
    decision: Decision & { removedMediaIds?: string[] }
): Promise<void> {
    const removedMediaIds = new Set(decision.removedMediaIds);
    return context.db.transaction().execute(async (transaction) => {
        const logFields = await lockPendingHomeRun(transaction, homeRunId, decision);
        if (removedMediaIds.size > 0) await removeMedia(transaction, homeRunId, removedMediaIds, context.getTime());
        for (const mediaId of removedMediaIds) {
            await logDecision(transaction, { ...logFields, subject: 'media', action: 'remove', mediaId });
        }
        await logDecision(transaction, { ...logFields, action: 'approve' });
        await enqueuePush(transaction, { homeRunId, event: 'approved' });
        await approveHomeRun(transaction, homeRunId);
    });
}

/** Only public content can be reported, so `suspendAccount` is how a reviewer stops an account whose abuse was never approved. */
export function rejectSubmission(
    context: AppContext,
    homeRunId: string,
    decision: Decision & { reason: string; suspendAccount?: boolean }
): Promise<void> {
    return context.db.transaction().execute(async (transaction) => {
        const logFields = await lockPendingHomeRun(transaction, homeRunId, decision);
        await logDecision(transaction, { ...logFields, action: 'reject' });
        await rejectHomeRun(transaction, homeRunId, decision.reason);
        if (decision.suspendAccount) {
            await logDecision(transaction, { ...logFields, action: 'suspend' });
            await suspendAccount(transaction, logFields.accountId, context.getTime());
        } else {
            await enqueuePush(transaction, { homeRunId, event: 'rejected' });
        }
    });
}
