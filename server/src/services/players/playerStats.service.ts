import { sql, type Expression, type RawBuilder, type SqlBool } from 'kysely';

import type { Database, DatabaseTransaction } from '../../database/database.ts';
import { CARD_DEFINITIONS, type CardDefinition, type CardMetric } from '../../domain/index.ts';

export interface PlayerStats {
    homeRunCount: number;
    stateCount: number;
    multiHomeRunDayCount: number;
    longestFt: number;
}

export type PlayerStatsRow = PlayerStats & { playerId: string };

interface PlayerTotals {
    homeRunCount: number;
    longestFt: number;
    cardCount: number;
}

const METRIC_FIELDS: Record<CardMetric, keyof PlayerStats> = {
    careerHR: 'homeRunCount',
    statesPlayed: 'stateCount',
    multiHRDay: 'multiHomeRunDayCount',
    longestFt: 'longestFt',
};

export const STATS_COLUMNS = ['homeRunCount', 'stateCount', 'multiHomeRunDayCount', 'longestFt'] as const;

export function getCardProgress(stats: PlayerStats, card: CardDefinition): number {
    return stats[METRIC_FIELDS[card.metric]];
}

/** Ids of the cards whose thresholds `stats` reaches. For a row of player_stats, these are the publicly shown cards. */
export function getQualifyingCardIds(stats: PlayerStats): string[] {
    return CARD_DEFINITIONS.filter((card) => getCardProgress(stats, card) >= card.threshold).map((card) => card.id);
}

/** Aggregates the home runs that match `filter` into one row per player, with the columns of player_stats. */
export function selectStats(filter: Expression<SqlBool>): RawBuilder<PlayerStatsRow> {
    return sql`
        SELECT player_id,
            count(*)::integer AS home_run_count,
            count(DISTINCT state)::integer AS state_count,
            (count(*) FILTER (WHERE index_in_day = 2))::integer AS multi_home_run_day_count,
            max(distance_ft) AS longest_ft,
            (array_agg(division ORDER BY date DESC, submitted_at DESC) FILTER (WHERE game_type = 'game'))[1] AS latest_game_division
        FROM (
            SELECT *, row_number() OVER (PARTITION BY player_id, date) AS index_in_day FROM home_runs WHERE ${filter}
        ) AS home_runs
        GROUP BY player_id`;
}

/** Recomputes player_stats and returns the new rows. The caller holds the lock of the players' account. */
export async function refreshPlayerStats(transaction: DatabaseTransaction, playerIds: string[]): Promise<PlayerStatsRow[]> {
    const hasPlayerId = sql<SqlBool>`player_id = ANY(${playerIds})`;
    await transaction.deleteFrom('playerStats').where(hasPlayerId).execute();
    return transaction
        .insertInto('playerStats')
        .columns(['playerId', ...STATS_COLUMNS, 'latestGameDivision'])
        .expression(selectStats(sql`${hasPlayerId} AND is_public`))
        .returningAll()
        .execute();
}

/** Public totals by player id. A player without a public home run has no entry. */
export async function getPlayerTotals(db: Database, playerIds: string[]): Promise<Map<string, PlayerTotals>> {
    const rows = await db
        .selectFrom('playerStats')
        .select(['playerId', ...STATS_COLUMNS])
        .where('playerId', '=', sql<string>`ANY(${playerIds})`)
        .execute();
    return new Map(
        rows.map((row) => [
            row.playerId,
            { homeRunCount: row.homeRunCount, longestFt: row.longestFt, cardCount: getQualifyingCardIds(row).length },
        ])
    );
}
