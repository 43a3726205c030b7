/**
 * Ranks from the count tables. A rank is 1 plus the home runs that are longer, as long on an earlier date, or as long on
 * the same date and submitted earlier. The SQL fragments refer to `home_runs` of the enclosing query.
 */
import { sql, type Expression, type RawBuilder } from 'kysely';

import { MIN_COUNT_FOR_PERCENTILE } from '../../domain/index.ts';
import type { LeaderboardQuery } from '../../schemas/leaderboards.schemas.ts';
import { NATIONAL_REGION } from './leaderboardCounts.service.ts';

type RankScope = 'national' | 'state';

/** Ascending sort key of rank order. It must match the `*_longest_index` indexes. */
export const RANK_KEY_SQL = sql`-home_runs.distance_ft, home_runs.date, home_runs.submitted_at, home_runs.id`;

function sumCounts(table: 'distance_counts' | 'tie_counts', scope: RankScope, condition: Expression<unknown>): RawBuilder<number> {
    const region = scope === 'national' ? sql.lit(NATIONAL_REGION) : sql`home_runs.state::text`;
    return sql`(
        SELECT coalesce(sum(home_run_count), 0)::integer FROM ${sql.table(table)} AS counts
        WHERE counts.division = home_runs.division AND counts.game_type = home_runs.game_type AND counts.region = ${region}
            AND ${condition}
    )`;
}

/** Public home runs of the same distance that rank higher. */
function countEarlierTies(scope: RankScope): RawBuilder<number> {
    const monthStart = sql`date_trunc('month', home_runs.date::timestamp)::date`;
    const isTie = sql`counts.distance_ft = home_runs.distance_ft`;
    const inEarlierMonth = sql`${isTie} AND period = 'month' AND start_date < ${monthStart}`;
    const onEarlierDay = sql`${isTie} AND period = 'day' AND start_date >= ${monthStart} AND start_date < home_runs.date`;
    return sql`${sumCounts('tie_counts', scope, inEarlierMonth)} + ${sumCounts('tie_counts', scope, onEarlierDay)} + (
        SELECT count(*)::integer FROM home_runs AS ties
        WHERE ties.is_public AND ties.division = home_runs.division AND ties.game_type = home_runs.game_type
            ${scope === 'state' ? sql`AND ties.state = home_runs.state` : sql``}
            AND -ties.distance_ft = -home_runs.distance_ft AND ties.date = home_runs.date
            AND (ties.submitted_at, ties.id) < (home_runs.submitted_at, home_runs.id)
    )`;
}

/** For a home run that is not public, this is the rank that it would take. */
export function selectRank(scope: RankScope): RawBuilder<number> {
    const longerCount = sumCounts('distance_counts', scope, sql`counts.distance_ft > home_runs.distance_ft`);
    return sql`1 + ${longerCount} + ${countEarlierTies(scope)}`;
}

/** Equals `selectRank` for public rows of one leaderboard, and reads its distance counts once per query instead of per row. */
export function selectRankOnLeaderboard({ division, game, state }: LeaderboardQuery): RawBuilder<number> {
    const longerCountsByDistance = sql`(
        SELECT jsonb_object_agg(distance_ft, longer_count) FROM (
            SELECT distance_ft, sum(home_run_count) OVER (ORDER BY distance_ft DESC) - home_run_count AS longer_count
            FROM distance_counts WHERE division = ${division} AND game_type = ${game} AND region = ${state ?? NATIONAL_REGION}
        ) AS counts
    )`;
    const longerCount = sql`(${longerCountsByDistance} -> home_runs.distance_ft::text)::integer`;
    return sql`1 + ${longerCount} + ${countEarlierTies(state ? 'state' : 'national')}`;
}

export function selectNationalCount(): RawBuilder<number> {
    return sumCounts('distance_counts', 'national', sql`true`);
}

/** "Top N%", rounded up so that it never overstates. Null for a leaderboard below MIN_COUNT_FOR_PERCENTILE. */
export function getTopPercent(rank: number, homeRunCount: number): number | null {
    return homeRunCount < MIN_COUNT_FOR_PERCENTILE ? null : Math.ceil((100 * rank) / homeRunCount);
}
