/** What each review queue holds for one reviewer. The lists and the counts share these conditions. */
import { type RawBuilder, sql } from 'kysely';

import type { Database } from '../../database/database.ts';
import type { ReviewCounts } from '../../schemas/review.schemas.ts';

function isReviewableAccount(accountColumn: string, reviewerAccountId: string): RawBuilder<boolean> {
    const accountId = sql.ref(accountColumn);
    return sql`${accountId} <> ${reviewerAccountId} AND ${accountId} NOT IN (SELECT id FROM accounts WHERE suspended_at IS NOT NULL)`;
}

/** A condition on `home_runs`. */
export function isQueuedHomeRun(reviewerAccountId: string): RawBuilder<boolean> {
    return sql`home_runs.status = 'pending' AND home_runs.deleted_at IS NULL
        AND ${isReviewableAccount('homeRuns.accountId', reviewerAccountId)}`;
}

/** A condition on `players`. */
export function isQueuedNameChange(reviewerAccountId: string): RawBuilder<boolean> {
    return sql`players.name_change_requested_at IS NOT NULL AND players.deleted_at IS NULL
        AND ${isReviewableAccount('players.accountId', reviewerAccountId)}`;
}

/** A condition on `report_cases`. A case whose reporters all deleted their accounts stays only while its target is hidden. */
export function isQueuedCase(reviewerAccountId: string): RawBuilder<boolean> {
    return sql`report_cases.resolved_at IS NULL
        AND (
            report_cases.target_type = 'removalRequest' OR report_cases.hidden_by IS NOT NULL
            OR EXISTS (SELECT FROM reports WHERE target_id = report_cases.target_id AND state = 'open')
        )
        AND NOT EXISTS (
            SELECT FROM players WHERE id = report_cases.player_id AND (deleted_at IS NOT NULL OR account_id = ${reviewerAccountId})
        )
        AND NOT EXISTS (SELECT FROM home_runs WHERE id = report_cases.home_run_id AND deleted_at IS NOT NULL)`;
}

export function getReviewCounts(db: Database, reviewerAccountId: string): Promise<ReviewCounts> {
    return db
        .selectNoFrom([
            sql<number>`(SELECT count(*) FROM home_runs WHERE ${isQueuedHomeRun(reviewerAccountId)})`.as('homeRuns'),
            sql<number>`(SELECT count(*) FROM players WHERE ${isQueuedNameChange(reviewerAccountId)})`.as('nameChanges'),
            sql<number>`(SELECT count(*) FROM report_cases WHERE ${isQueuedCase(reviewerAccountId)})`.as('reports'),
        ])
        .executeTakeFirstOrThrow();
}
