import { sql, type SqlBool } from 'kysely';
import { z } from 'zod';

import type { AppContext } from '../../context.ts';
import type { Database } from '../../database/database.ts';
import type {
    NationalLeaderboardQuery,
    DistanceCount,
    LeaderboardEntry,
    LeaderboardQuery,
} from '../../schemas/leaderboards.schemas.ts';
import { createPage, decodeCursor, PAGE_QUERY_LIMIT, type Page } from '../../utils/cursor.ts';
import {
    selectPublicHomeRunSummaries,
    toHomeRunSummary,
    type HomeRunSummaryQuery,
    type HomeRunSummaryRow,
} from './homeRunSummaries.service.ts';
import { NATIONAL_REGION } from './leaderboardCounts.service.ts';
import { RANK_KEY_SQL, selectRank, selectRankOnLeaderboard } from './ranks.service.ts';
import { getRecencyKey, orderByRecency, recencyKeySchema } from './recencyOrder.ts';

const rankKeySchema = z.tuple([z.int(), z.string(), z.string(), z.string()]);

type RankedRow = HomeRunSummaryRow & { rank: number };

function selectLeaderboardRows(db: Database, { division, game, state }: LeaderboardQuery): HomeRunSummaryQuery {
    const rowQuery = selectPublicHomeRunSummaries(db)
        .where('homeRuns.division', '=', division)
        .where('homeRuns.gameType', '=', game)
        .limit(PAGE_QUERY_LIMIT);
    return state ? rowQuery.where('homeRuns.state', '=', state) : rowQuery;
}

/** The ranks of this order are consecutive, so only the first row's is computed. */
async function loadLongestPage({ db, config }: AppContext, query: LeaderboardQuery): Promise<Page<RankedRow>> {
    const lastKey = decodeCursor(config.HMAC_SECRET, query.cursor, rankKeySchema);
    const rank = selectRank(query.state ? 'state' : 'national');
    const firstRank = sql<number | null>`CASE WHEN row_number() OVER (ORDER BY ${RANK_KEY_SQL}) = 1 THEN ${rank} END`;
    const rows = await selectLeaderboardRows(db, query)
        .select(['homeRuns.submittedAt', firstRank.as('firstRank')])
        .where(lastKey ? sql<SqlBool>`(${RANK_KEY_SQL}) > (${sql.join(lastKey)})` : sql.lit(true))
        .orderBy(RANK_KEY_SQL)
        .execute();
    const rankedRows = rows.map((row, index) => ({ ...row, rank: Number(rows[0]?.firstRank) + index }));
    return createPage(config.HMAC_SECRET, rankedRows, (row) => [-row.distanceFt, ...getRecencyKey(row)]);
}

async function loadRecentPage({ db, config }: AppContext, query: LeaderboardQuery): Promise<Page<RankedRow>> {
    const lastKey = decodeCursor(config.HMAC_SECRET, query.cursor, recencyKeySchema);
    const rowQuery = selectLeaderboardRows(db, query).select(['homeRuns.submittedAt', selectRankOnLeaderboard(query).as('rank')]);
    return createPage(config.HMAC_SECRET, await orderByRecency(rowQuery, lastKey).execute(), getRecencyKey);
}

/** A cursor holds the sort key of its page's last row, so approvals and deletions between requests shift no other row. */
export async function getLeaderboard(context: AppContext, query: LeaderboardQuery): Promise<Page<LeaderboardEntry>> {
    const loadPage = query.sort === 'recent' ? loadRecentPage : loadLongestPage;
    const { items, nextCursor } = await loadPage(context, query);
    return { items: items.map((row) => ({ ...toHomeRunSummary(row), rank: row.rank })), nextCursor };
}

export function getDistanceDistribution(db: Database, { division, game }: NationalLeaderboardQuery): Promise<DistanceCount[]> {
    return db
        .selectFrom('distanceCounts')
        .select(['distanceFt', 'homeRunCount as count'])
        .where('division', '=', division)
        .where('gameType', '=', game)
        .where('region', '=', NATIONAL_REGION)
        .where('homeRunCount', '>', 0)
        .orderBy('distanceFt', 'desc')
        .execute();
}
