export const CARD_METRICS = ['careerHR', 'statesPlayed', 'multiHRDay', 'longestFt'] as const;
export type CardMetric = (typeof CARD_METRICS)[number];

export const CARD_TIERS = ['bronze', 'silver', 'gold', 'diamond'] as const;
export type CardTier = (typeof CARD_TIERS)[number];

export interface CardDefinition {
    /** Stored in `earned_cards.card_id`, so it must never change. */
    id: string;
    title: string;
    requirement: string;
    metric: CardMetric;
    threshold: number;
    tier: CardTier;
}

const REQUIREMENT_FORMATTERS: Record<CardMetric, (threshold: number) => string> = {
    careerHR: (count) => (count === 1 ? 'Hit your first home run.' : `Hit ${count} career home runs.`),
    statesPlayed: (count) => `Hit home runs in ${count} different states.`,
    multiHRDay: (count) => `Hit 2 or more home runs ${count === 1 ? 'in one day' : `on ${count} different days`}.`,
    longestFt: (distanceFt) => `Hit a home run of ${distanceFt} feet or more.`,
};

function defineCard(metric: CardMetric, threshold: number, tier: CardTier, title: string): CardDefinition {
    return { id: `${metric}-${threshold}`, title, requirement: REQUIREMENT_FORMATTERS[metric](threshold), metric, threshold, tier };
}

export const CARD_DEFINITIONS: readonly CardDefinition[] = [
    defineCard('careerHR', 1, 'bronze', 'First Big Fly'),
    defineCard('careerHR', 3, 'bronze', 'Three Deep'),
    defineCard('careerHR', 5, 'bronze', 'High Five'),
    defineCard('careerHR', 10, 'silver', 'Double Digits'),
    defineCard('careerHR', 15, 'silver', 'Power Hitter'),
    defineCard('careerHR', 25, 'gold', 'Slugger'),
    defineCard('careerHR', 50, 'gold', 'Nifty Fifty'),
    defineCard('careerHR', 100, 'diamond', 'Century Club'),
    defineCard('statesPlayed', 2, 'bronze', 'State Line'),
    defineCard('statesPlayed', 3, 'silver', 'Road Trip'),
    defineCard('statesPlayed', 5, 'gold', 'Barnstormer'),
    defineCard('statesPlayed', 10, 'diamond', 'Coast to Coast'),
    defineCard('multiHRDay', 1, 'silver', 'Multi-Homer Day'),
    defineCard('multiHRDay', 3, 'silver', 'Hot Bat'),
    defineCard('multiHRDay', 5, 'gold', 'On Fire'),
    defineCard('multiHRDay', 10, 'diamond', 'Unstoppable'),
    defineCard('longestFt', 125, 'bronze', '125 Ft Club'),
    defineCard('longestFt', 150, 'bronze', '150 Ft Club'),
    defineCard('longestFt', 175, 'bronze', '175 Ft Club'),
    defineCard('longestFt', 200, 'silver', '200 Ft Club'),
    defineCard('longestFt', 225, 'silver', '225 Ft Club'),
    defineCard('longestFt', 250, 'gold', '250 Ft Club'),
    defineCard('longestFt', 300, 'gold', '300 Ft Club'),
    defineCard('longestFt', 350, 'diamond', '350 Ft Club'),
];
