import { sql } from 'kysely';

import type { AppContext } from '../../context.ts';
import type { Database } from '../../database/database.ts';
import { REPORT_COUNT_TO_HIDE } from '../../domain/index.ts';
import { ApiError } from '../../errors.ts';
import type { ReportInput } from '../../schemas/safety.schemas.ts';
import { lockPlayer } from '../locks.service.ts';
import { consumeRateLimit, DAY_S, type RateLimit } from '../rateLimits.service.ts';
import { findPublicTarget, hideTarget } from './reportTargets.service.ts';

const REPORTS_PER_ACCOUNT: RateLimit = { name: 'reportsPerAccount', points: 20, durationS: DAY_S };

async function hasOpenReport(db: Database, reporterAccountId: string, targetId: string): Promise<boolean> {
    const report = await db
        .selectFrom('reports')
        .select('id')
        .where((eb) => eb.and({ reporterAccountId, targetId, state: 'open' }))
        .executeTakeFirst();
    return report !== undefined;
}

/** Counts the accounts with an open report, except those whose earlier report on this target was dismissed. */
async function countEligibleReporters(db: Database, targetId: string): Promise<number> {
    const reporters = await db
        .selectFrom('reports')
        .select('reporterAccountId')
        .where('targetId', '=', targetId)
        .groupBy('reporterAccountId')
        .having(sql<boolean>`bool_and(state = 'open')`)
        .execute();
    return reporters.length;
}

/** Repeating an open report succeeds and changes nothing, also when the first one hid the target. */
export async function createReport(context: AppContext, reporterAccountId: string, input: ReportInput): Promise<void> {
    const { targetType, targetId, reason, note } = input;
    await consumeRateLimit(context, REPORTS_PER_ACCOUNT, reporterAccountId);
    await context.db.transaction().execute(async (transaction) => {
        const ids = await findPublicTarget(transaction, input);
        // The lock serializes the reports on one target, so exactly one of them reaches the threshold.
        if (ids) await lockPlayer(transaction, ids.playerId);
        if (await hasOpenReport(transaction, reporterAccountId, targetId)) return;
        // The target may have been hidden or deleted during the wait for the lock.
        if (!ids || !(await findPublicTarget(transaction, input))) {
            throw new ApiError('not_found', `No public ${targetType} has id ${targetId}`);
        }

        const now = context.getTime();
        await transaction
            .insertInto('reportCases')
            .values({ targetType, targetId, ...ids, openedAt: now })
            .onConflict((conflict) =>
                conflict.column('targetId').doUpdateSet({
                    revision: sql`report_cases.revision + 1`,
                    openedAt: sql`CASE WHEN report_cases.resolved_at IS NULL THEN report_cases.opened_at ELSE excluded.opened_at END`,
                    resolvedAt: null,
                })
            )
            .execute();
        await transaction
            .insertInto('reports')
            .values({ targetId, reporterAccountId, reason, note: note || null, createdAt: now })
            .execute();

        if ((await countEligibleReporters(transaction, targetId)) < REPORT_COUNT_TO_HIDE) return;
        await transaction.updateTable('reportCases').set({ hiddenBy: 'reports' }).where('targetId', '=', targetId).execute();
        await hideTarget(transaction, input);
    });
}
