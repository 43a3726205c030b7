import { sql, type RawBuilder, type SqlBool } from 'kysely';

import type { Database, DatabaseTransaction } from '../../database/database.ts';
import { CARD_DEFINITIONS } from '../../domain/index.ts';
import type { CardProgress, CardReveal } from '../../schemas/profiles.schemas.ts';
import { lockAccount } from '../locks.service.ts';
import {
    getCardProgress,
    getQualifyingCardIds,
    selectStats,
    STATS_COLUMNS,
    type PlayerStats,
    type PlayerStatsRow,
} from './playerStats.service.ts';

interface CardKey {
    playerId: string;
    cardId: string;
}

function selectCardKeys(keys: CardKey[]): RawBuilder<CardKey> {
    const playerIds = keys.map((key) => key.playerId);
    const cardIds = keys.map((key) => key.cardId);
    return sql`SELECT * FROM unnest(${playerIds}::uuid[], ${cardIds}::text[])`;
}

function getQualifyingCardKeys(rows: PlayerStatsRow[]): CardKey[] {
    return rows.flatMap((stats) => getQualifyingCardIds(stats).map((cardId) => ({ playerId: stats.playerId, cardId })));
}

/**
 * Public home runs earn a card. Hidden ones also count toward keeping it, so only a deletion revokes it.
 * The caller holds the lock of the players' account.
 */
export async function refreshCards(
    transaction: DatabaseTransaction,
    playerIds: string[],
    publicStats: PlayerStatsRow[]
): Promise<void> {
    const hasPlayerId = sql<SqlBool>`player_id = ANY(${playerIds})`;
    const isRetained = sql<SqlBool>`${hasPlayerId} AND approved_at IS NOT NULL AND deleted_at IS NULL`;
    const { rows: retainedStats } = await selectStats(isRetained).execute(transaction);

    await transaction
        .deleteFrom('earnedCards')
        .where(hasPlayerId)
        .where(sql<SqlBool>`(player_id, card_id) NOT IN (${selectCardKeys(getQualifyingCardKeys(retainedStats))})`)
        .execute();
    await transaction
        .insertInto('earnedCards')
        .columns(['playerId', 'cardId'])
        .expression(selectCardKeys(getQualifyingCardKeys(publicStats)))
        .onConflict((conflict) => conflict.doNothing())
        .execute();
}

/**
 * Maps card ids to the date earned, for a query on `players`. The time of day is never public, and Pacific time keeps the
 * date from being in the future for a reader in the contiguous states.
 */
export const EARNED_DATES_SQL = sql<[cardId: string, earnedOn: string][] | null>`(
    SELECT json_agg(json_build_array(card_id, (earned_at AT TIME ZONE 'America/Los_Angeles')::date))
    FROM earned_cards WHERE earned_cards.player_id = players.id
)`;

/** All cards as the public sees them: one that rests on a hidden home run appears locked. */
export function toCardProgress(publicStats: PlayerStats, earnedDates: Map<string, string>): CardProgress[] {
    return CARD_DEFINITIONS.map((card) => {
        const progress = getCardProgress(publicStats, card);
        return { cardId: card.id, earnedOn: progress >= card.threshold ? (earnedDates.get(card.id) ?? null) : null, progress };
    });
}

/** Unrevealed cards of the account's players. A card that is not publicly shown waits until it is. */
export async function listCardReveals(db: Database, accountId: string): Promise<CardReveal[]> {
    const players = await db
        .selectFrom('players')
        .innerJoin('playerStats', 'playerStats.playerId', 'players.id')
        .innerJoin('earnedCards', 'earnedCards.playerId', 'players.id')
        .select(['players.id', 'displayName', ...STATS_COLUMNS, sql<string[]>`array_agg(card_id)`.as('unrevealedCardIds')])
        .where('accountId', '=', accountId)
        .where('revealedAt', 'is', null)
        .groupBy(['players.id', 'playerStats.playerId'])
        .orderBy('players.createdAt')
        .orderBy('players.id')
        .execute();
    return players.flatMap((player) =>
        getQualifyingCardIds(player)
            .filter((cardId) => player.unrevealedCardIds.includes(cardId))
            .map((cardId) => ({ playerId: player.id, cardId, displayName: player.displayName }))
    );
}

/** Idempotent. Keys of cards that the account does not hold are ignored. */
export async function markCardsRevealed(db: Database, accountId: string, keys: CardKey[]): Promise<void> {
    await db.transaction().execute(async (transaction) => {
        await lockAccount(transaction, accountId);
        await transaction
            .updateTable('earnedCards')
            .set({ revealedAt: sql`now()` })
            .where('playerId', 'in', transaction.selectFrom('players').select('id').where('accountId', '=', accountId))
            .where(sql<SqlBool>`(player_id, card_id) IN (${selectCardKeys(keys)})`)
            .where('revealedAt', 'is', null)
            .execute();
    });
}
