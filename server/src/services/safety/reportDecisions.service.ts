import { type Selectable, sql } from 'kysely';

import type { AppContext } from '../../context.ts';
import type { Database, DatabaseTransaction } from '../../database/database.ts';
import type { CaseTargetType, HideCause, ReportCases } from '../../database/schema.generated.ts';
import { ApiError } from '../../errors.ts';
import { lockPlayer } from '../locks.service.ts';
import { assertCurrentRevision, assertNotOwner, type Decision, logDecision } from '../review/decisions.service.ts';
import { hideTarget, type ReportTarget, restoreTarget } from './reportTargets.service.ts';
import { suspendAccount } from './suspensions.service.ts';

interface CaseKey {
    targetType: CaseTargetType;
    targetId: string;
}

/** `accountId` owns the target; it is undefined for a removal request that names no player. */
type LockedCase = Selectable<ReportCases> & { accountId: string | undefined };

async function lockCase(transaction: DatabaseTransaction, { targetType, targetId }: CaseKey): Promise<LockedCase> {
    const caseQuery = transaction
        .selectFrom('reportCases')
        .selectAll()
        .where((eb) => eb.and({ targetType, targetId }));
    // The owner's account comes before the case in the lock order.
    const playerId = (await caseQuery.executeTakeFirst())?.playerId;
    const player = playerId ? await lockPlayer(transaction, playerId) : undefined;
    const reportCase = await caseQuery.forNoKeyUpdate().executeTakeFirst();
    if (!reportCase || (playerId && !player)) throw new ApiError('not_found', `No case exists for ${targetType} ${targetId}`);
    return { ...reportCase, accountId: player?.accountId };
}

/** `hiddenBy` is 'reviewer' when the reports are upheld, and null when they are dismissed. */
async function closeCase(transaction: DatabaseTransaction, targetId: string, hiddenBy: HideCause | null, now: Date): Promise<void> {
    await transaction
        .updateTable('reportCases')
        .set({ hiddenBy, resolvedAt: now, revision: sql`revision + 1` })
        .where('targetId', '=', targetId)
        .execute();
    await transaction
        .updateTable('reports')
        .set({ state: hiddenBy ? 'actioned' : 'dismissed' })
        .where('targetId', '=', targetId)
        .where('state', '=', 'open')
        .execute();
}

/** A removal request hides the whole player. The player's own case records it, so that no dismissal can undo it. */
async function closePlayerCase(transaction: DatabaseTransaction, playerId: string, now: Date): Promise<ReportTarget> {
    const target = { targetType: 'player', targetId: playerId } as const;
    await transaction
        .insertInto('reportCases')
        .values({ ...target, playerId })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    await closeCase(transaction, playerId, 'reviewer', now);
    return target;
}

async function dismissCase(
    transaction: DatabaseTransaction,
    { targetType, targetId, hiddenBy }: LockedCase,
    now: Date
): Promise<void> {
    await closeCase(transaction, targetId, null, now);
    if (targetType !== 'removalRequest' && hiddenBy === 'reports') await restoreTarget(transaction, { targetType, targetId });
}

async function upholdCase(
    transaction: DatabaseTransaction,
    reportCase: LockedCase,
    action: 'hide' | 'suspend',
    now: Date
): Promise<void> {
    const { targetType, targetId, playerId, accountId } = reportCase;
    if (!playerId || !accountId) {
        throw new ApiError('invalid_status_transition', `action is "${action}", but removal request ${targetId} names no player`);
    }
    await closeCase(transaction, targetId, 'reviewer', now);
    const target = targetType === 'removalRequest' ? await closePlayerCase(transaction, playerId, now) : { targetType, targetId };
    if (action === 'suspend') await suspendAccount(transaction, accountId, now);
    // The target is hidden in its own right, so it stays hidden when a suspension is lifted.
    await hideTarget(transaction, target);
}

export function resolveReportCase(
    context: AppContext,
    caseKey: CaseKey,
    decision: Decision & { action: 'hide' | 'dismiss' | 'suspend' }
): Promise<void> {
    return context.db.transaction().execute(async (transaction) => {
        const reportCase = await lockCase(transaction, caseKey);
        const { targetType, revision, resolvedAt, accountId, playerId, homeRunId, mediaId } = reportCase;
        if (accountId) assertNotOwner(decision, accountId);
        assertCurrentRevision(decision, { revision, isOpen: resolvedAt === null });

        const { reviewerAccountId, action } = decision;
        await logDecision(transaction, {
            subject: targetType,
            action,
            reviewerAccountId,
            revision,
            accountId,
            playerId,
            homeRunId,
            mediaId,
        });
        if (action === 'dismiss') await dismissCase(transaction, reportCase, context.getTime());
        else await upholdCase(transaction, reportCase, action, context.getTime());
    });
}

/** Reverses a reviewer's Hide. Returns false when no reviewer hid a home run, media item or player with `targetId`. */
export function reverseHideDecision(db: Database, targetId: string, now: Date): Promise<boolean> {
    return db.transaction().execute(async (transaction) => {
        const caseKey = await transaction
            .selectFrom('reportCases')
            .select(['targetType', 'targetId'])
            .where('targetId', '=', targetId)
            .executeTakeFirst();
        if (!caseKey) return false;
        const { targetType, hiddenBy, accountId, playerId, homeRunId, mediaId } = await lockCase(transaction, caseKey);
        if (targetType === 'removalRequest' || hiddenBy !== 'reviewer') return false;

        await logDecision(transaction, { subject: targetType, action: 'restore', accountId, playerId, homeRunId, mediaId });
        await closeCase(transaction, targetId, null, now);
        await restoreTarget(transaction, { targetType, targetId });
        return true;
    });
}
