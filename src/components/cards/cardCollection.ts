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

/** 0 for the best earned card of a metric and for its next locked card, 1 for the card beyond that, and so on. */
function getDepth(item: CollectionCard, collection: CollectionCard[]): number {
    const { metric, threshold } = item.card;
    const peers = collection.filter((other) => other.card.metric === metric && isEarned(other) === isEarned(item));
    return peers.filter(({ card }) => (isEarned(item) ? card.threshold > threshold : card.threshold < threshold)).length;
}

function getPriority(item: CollectionCard): number {
    return isEarned(item) ? CARD_TIERS.indexOf(item.card.tier) : getProgressRatio(item);
}

/** Every card definition with its progress. Earned cards come first; in both groups the metrics take turns, best or nearest first. */
export function createCollection(cardProgress: readonly CardProgress[]): CollectionCard[] {
    const collection = CARD_DEFINITIONS.map((card) => {
        const { progress = 0, earnedOn = null } = cardProgress.find(({ cardId }) => cardId === card.id) ?? {};
        return { card, progress, earnedOn };
    });

    return [...collection].sort(
        (left, right) =>
            Number(isEarned(right)) - Number(isEarned(left)) ||
            getDepth(left, collection) - getDepth(right, collection) ||
            getPriority(right) - getPriority(left)
    );
}

/** "6 of 24" */
export function formatEarnedCount(collection: readonly CollectionCard[]): string {
    return `${collection.filter(isEarned).length} of ${collection.length}`;
}
