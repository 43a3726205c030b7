import { CARD_DEFINITIONS, CARD_TIERS, type CardDefinition, type CardMetric } from '../../domain';
import type { CardProgress } from '../../state/api';

export interface CollectionCard {
    card: CardDefinition;
    /** The player's current value of the card's metric. */
    progress: number;
    /** `YYYY-MM-DD`, or null while the card is locked. */
    earnedOn: string | null;
}

const REMAINDER_UNITS: Record<CardMetric, [singular: string, plural: string]> = {
    careerHR: ['home run', 'home runs'],
    statesPlayed: ['state', 'states'],
    multiHRDay: ['day', 'days'],
    longestFt: ['ft', 'ft'],
};

export function isEarned({ earnedOn }: CollectionCard): boolean {
    return earnedOn !== null;
}

/** From 0 to 1. */
export function getProgressRatio({ card, progress }: CollectionCard): number {
    return Math.min(1, progress / card.threshold);
}

export function formatRemainder({ card, progress }: CollectionCard): string {
    const remainder = Math.max(0, card.threshold - progress);
    return `${remainder} ${REMAINDER_UNITS[card.metric][remainder === 1 ? 0 : 1]} to go`;
}

function compareCards(left: CollectionCard, right: CollectionCard): number {
    if (isEarned(left) !== isEarned(right)) return isEarned(left) ? -1 : 1;
    const tierDifference = CARD_TIERS.indexOf(left.card.tier) - CARD_TIERS.indexOf(right.card.tier);
    if (isEarned(left)) return -tierDifference || right.card.threshold - left.card.threshold;
    return getProgressRatio(right) - getProgressRatio(left) || tierDifference;
}

/** Every card definition with its progress: earned cards from the highest tier down, then locked cards from the nearest. */
export function createCollection(cardProgress: readonly CardProgress[]): CollectionCard[] {
    return CARD_DEFINITIONS.map((card) => {
        const { progress = 0, earnedOn = null } = cardProgress.find(({ cardId }) => cardId === card.id) ?? {};
        return { card, progress, earnedOn };
    }).sort(compareCards);
}

/** "6 of 24" */
export function formatEarnedCount(collection: readonly CollectionCard[]): string {
    return `${collection.filter(isEarned).length} of ${collection.length}`;
}
