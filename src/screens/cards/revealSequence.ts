import { CARD_DEFINITIONS, CARD_TIERS, type CardDefinition } from '../../domain';
import type { CardReveal } from '../../state/api';

export interface RevealStep extends CardReveal {
    card: CardDefinition;
}

/** One player after another, each in ascending tier order. Skips card ids that this app version does not define. */
export function createRevealSequence(reveals: readonly CardReveal[]): RevealStep[] {
    const playerIds = [...new Set(reveals.map(({ playerId }) => playerId))];
    const steps = reveals.flatMap((reveal) => {
        const card = CARD_DEFINITIONS.find(({ id }) => id === reveal.cardId);
        return card ? [{ ...reveal, card }] : [];
    });

    return steps.sort(
        (left, right) =>
            playerIds.indexOf(left.playerId) - playerIds.indexOf(right.playerId) ||
            CARD_TIERS.indexOf(left.card.tier) - CARD_TIERS.indexOf(right.card.tier) ||
            left.card.threshold - right.card.threshold
    );
}
