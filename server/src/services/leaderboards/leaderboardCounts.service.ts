import { sql, type Expression, type SqlBool } from 'kysely';

import type { DatabaseTransaction } from '../../database/database.ts';

/** Value of `region` in the count tables for the leaderboard of all states. */
export const NATIONAL_REGION = 'US';

/**
 * Adds (`sign` 1) or subtracts (`sign` -1) the home runs that match `filter` on their national and state leaderboards.
 * Subtraction is an upsert too, because an upsert locks rows in the order of its SELECT and an UPDATE does not.
 * Rows of distance_counts are locked in key order and each guards its rows of tie_counts, so transactions cannot deadlock.
 */
export async function adjustCounts(transaction: DatabaseTransaction, filter: Expression<SqlBool>, sign: 1 | -1): Promise<void> {
    const entries = sql`(
        SELECT division, game_type, region COLLATE "C" AS region, distance_ft, date
        FROM home_runs, LATERAL (VALUES (${sql.lit(NATIONAL_REGION)}), (state::text)) AS regions (region)
        WHERE ${filter}
    ) AS entries`;
    const distanceKey = sql`division, game_type, region, distance_ft`;
    const tieKey = sql`${distanceKey}, period, start_date`;
    const addition = sql`home_run_count = counts.home_run_count + ${sql.lit(sign)} * excluded.home_run_count`;

    await sql`
        INSERT INTO distance_counts AS counts (${distanceKey}, home_run_count)
        SELECT ${distanceKey}, count(*) FROM ${entries}
        GROUP BY ${distanceKey} ORDER BY ${distanceKey}
        ON CONFLICT (${distanceKey}) DO UPDATE SET ${addition}`.execute(transaction);
    await sql`
        INSERT INTO tie_counts AS counts (${tieKey}, home_run_count)
        SELECT ${tieKey}, count(*)
        FROM ${entries}, LATERAL (
            VALUES ('month'::count_period, date_trunc('month', date::timestamp)::date), ('day', date)
        ) AS periods (period, start_date)
        GROUP BY ${tieKey} ORDER BY ${tieKey}
        ON CONFLICT (${tieKey}) DO UPDATE SET ${addition}`.execute(transaction);
}
