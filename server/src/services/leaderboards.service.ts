import { sql, type SqlBool } from 'kysely';
import { z } from 'zod';

import type { AppContext } from '../context.ts';
import type { Database } from '../database/database.ts';
import type { BoardQuery, DistanceCount, LeaderboardEntry, LeaderboardQuery } from '../schemas/leaderboards.schemas.ts';
import { createPage, decodeCursor, PAGE_QUERY_LIMIT, type Page } from '../utils/cursor.ts';
import { selectPublicHomeRunSummaries, toHomeRunSummary } from './homeRunSummaries.service.ts';
import { NATIONAL_REGION } from './leaderboardCounts.service.ts';
import { RANK_KEY_SQL, selectRankOnBoard } from './ranks.service.ts';
import { getRecencyKey, orderByRecency, recencyKeySchema } from './recencyOrder.ts';

const rankKeySchema = z.tuple([z.int(), z.string(), z.string(), z.string()]);

/** A cursor holds the sort key of its page's last row, so approvals and deletions between requests shift no other row. */
export async function getLeaderboard({ db, config }: AppContext, query: LeaderboardQuery): Promise<Page<LeaderboardEntry>> {
    const { division, game, state, sort, cursor } = query;
    let rowQuery = selectPublicHomeRunSummaries(db)
        .select(['homeRuns.submittedAt', selectRankOnBoard(query).as('rank')])
        .where('homeRuns.division', '=', division)
        .where('homeRuns.gameType', '=', game)
        .limit(PAGE_QUERY_LIMIT);
    if (state) rowQuery = rowQuery.where('homeRuns.state', '=', state);

    if (sort === 'recent') {
        rowQuery = orderByRecency(rowQuery, decodeCursor(config.HMAC_SECRET, cursor, recencyKeySchema));
    } else {
        const lastKey = decodeCursor(config.HMAC_SECRET, cursor, rankKeySchema);
        if (lastKey) rowQuery = rowQuery.where(sql<SqlBool>`(${RANK_KEY_SQL}) > (${sql.join(lastKey)})`);
        rowQuery = rowQuery.orderBy(RANK_KEY_SQL);
    }

    const { items, nextCursor } = createPage(config.HMAC_SECRET, await rowQuery.execute(), (row) =>
        sort === 'recent' ? getRecencyKey(row) : [-row.distanceFt, ...getRecencyKey(row)]
    );
    return { items: items.map((row) => ({ ...toHomeRunSummary(row), rank: row.rank })), nextCursor };
}

export function getDistanceDistribution(db: Database, { division, game }: BoardQuery): Promise<DistanceCount[]> {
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
