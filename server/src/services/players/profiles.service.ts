import { sql, type RawBuilder } from 'kysely';

import type { AppContext } from '../../context.ts';
import type { Database } from '../../database/database.ts';
import { getDivision, type Division } from '../../domain/index.ts';
import { ApiError } from '../../errors.ts';
import type { HomeRunSummary } from '../../schemas/leaderboards.schemas.ts';
import type { PlayerProfile } from '../../schemas/profiles.schemas.ts';
import { createPage, decodeCursor, PAGE_QUERY_LIMIT, type Page } from '../../utils/cursor.ts';
import { selectPublicHomeRunSummaries, toHomeRunSummary } from '../leaderboards/homeRunSummaries.service.ts';
import { RANK_KEY_SQL, selectRank } from '../leaderboards/ranks.service.ts';
import { getRecencyKey, orderByRecency, recencyKeySchema } from '../leaderboards/recencyOrder.ts';
import { getMediaItems } from '../media/mediaItems.service.ts';
import { EARNED_DATES_SQL, toCardProgress } from './cards.service.ts';
import { STATS_COLUMNS } from './playerStats.service.ts';

const HIGHLIGHT_COUNT = 12;

/** With `playerId` as a value rather than a join, the planner knows when a player has too many home runs to sort. */
function selectLongestHomeRunIds(playerId: string): RawBuilder<string[]> {
    return sql`array(
        SELECT id::text FROM home_runs WHERE player_id = ${playerId} AND is_public ORDER BY ${RANK_KEY_SQL} LIMIT ${HIGHLIGHT_COUNT}
    )`;
}

function createNotFoundError(playerId: string): ApiError {
    return new ApiError('player_not_found', `No public profile has id ${playerId}`);
}

async function loadHomeRunPage({ db, config }: AppContext, playerId: string, cursor?: string): Promise<Page<HomeRunSummary>> {
    const rowQuery = selectPublicHomeRunSummaries(db)
        .select('homeRuns.submittedAt')
        .where('homeRuns.playerId', '=', playerId)
        .limit(PAGE_QUERY_LIMIT);
    const rows = await orderByRecency(rowQuery, decodeCursor(config.HMAC_SECRET, cursor, recencyKeySchema)).execute();
    const { items, nextCursor } = createPage(config.HMAC_SECRET, rows, getRecencyKey);
    return { items: items.map(toHomeRunSummary), nextCursor };
}

/** Rank of the player's longest game home run in the first of `divisions` that has one. */
async function findNationalRank(db: Database, playerId: string, divisions: Division[]): Promise<PlayerProfile['nationalRank']> {
    for (const division of divisions) {
        const nationalRank = await db
            .selectFrom('homeRuns')
            .select(['division', selectRank('national').as('rank')])
            .where('playerId', '=', playerId)
            .where('division', '=', division)
            .where('gameType', '=', 'game')
            .where('isPublic', '=', true)
            .orderBy(RANK_KEY_SQL)
            .limit(1)
            .executeTakeFirst();
        if (nationalRank) return nationalRank;
    }
    return null;
}

/** The media of `homeRunIds`, in that order. */
async function loadHighlights(db: Database, homeRunIds: string[]): Promise<PlayerProfile['highlights']> {
    const mediaByHomeRunId = await getMediaItems(db, homeRunIds);
    return homeRunIds
        .flatMap((homeRunId) => (mediaByHomeRunId.get(homeRunId) ?? []).map((item) => ({ ...item, homeRunId })))
        .slice(0, HIGHLIGHT_COUNT);
}

/** The only builder of a public player. */
export async function getPlayerProfile(context: AppContext, playerId: string): Promise<PlayerProfile> {
    const { db } = context;
    const player = await db
        .selectFrom('players')
        .innerJoin('playerStats', 'playerStats.playerId', 'players.id')
        .select(['publicName', 'homeState', 'birthYear', 'bornAfterMay1', 'divisionOverride', 'latestGameDivision'])
        .select([...STATS_COLUMNS, EARNED_DATES_SQL.as('earnedDates'), selectLongestHomeRunIds(playerId).as('longestHomeRunIds')])
        .where('players.id', '=', playerId)
        .executeTakeFirst();
    const longestHomeRunId = player?.longestHomeRunIds[0];
    if (!player?.publicName || !longestHomeRunId) throw createNotFoundError(playerId);

    const division = getDivision(player, context.getTime().getUTCFullYear());
    const [nationalRank, highlights, homeRuns] = await Promise.all([
        player.latestGameDivision && findNationalRank(db, playerId, [division, player.latestGameDivision]),
        loadHighlights(db, player.longestHomeRunIds),
        loadHomeRunPage(context, playerId),
    ]);
    return {
        id: playerId,
        displayName: player.publicName,
        division,
        state: player.homeState,
        homeRunCount: player.homeRunCount,
        longestFt: player.longestFt,
        longestHomeRunId,
        nationalRank,
        cards: toCardProgress(player, new Map(player.earnedDates)),
        highlights,
        homeRuns,
    };
}

export async function listPlayerHomeRuns(context: AppContext, playerId: string, cursor?: string): Promise<Page<HomeRunSummary>> {
    const [stats, page] = await Promise.all([
        context.db.selectFrom('playerStats').select('playerId').where('playerId', '=', playerId).executeTakeFirst(),
        loadHomeRunPage(context, playerId, cursor),
    ]);
    if (!stats) throw createNotFoundError(playerId);
    return page;
}
