import { createCollection, formatEarnedCount, formatRemainder, getProgressRatio } from '../cardCollection';

const EARNED_ON = '2026-06-06';

function createCard(cardId: string, progress: number) {
    return createCollection([{ cardId, progress, earnedOn: null }]).filter(({ card }) => card.id === cardId)[0]!;
}

test('a player without progress has 24 locked cards', () => {
    expect(formatEarnedCount(createCollection([]))).toBe('0 of 24');
});

test('earned cards come first, from the highest tier down', () => {
    const collection = createCollection([
        { cardId: 'careerHR-1', progress: 1, earnedOn: EARNED_ON },
        { cardId: 'longestFt-300', progress: 304, earnedOn: EARNED_ON },
    ]);

    expect(collection.slice(0, 2).map(({ card }) => card.id)).toEqual(['longestFt-300', 'careerHR-1']);
});

test('the best earned card of each metric precedes the second best of any', () => {
    const cardIds = ['longestFt-250', 'longestFt-300', 'careerHR-1'];
    const collection = createCollection(cardIds.map((cardId) => ({ cardId, progress: 304, earnedOn: EARNED_ON })));

    expect(collection.slice(0, 3).map(({ card }) => card.id)).toEqual(['longestFt-300', 'careerHR-1', 'longestFt-250']);
});

test('the next locked cards are ordered by progress', () => {
    const collection = createCollection([
        { cardId: 'statesPlayed-2', progress: 1, earnedOn: null },
        { cardId: 'longestFt-125', progress: 110, earnedOn: null },
    ]);

    expect(collection.slice(0, 2).map(({ card }) => card.id)).toEqual(['longestFt-125', 'statesPlayed-2']);
});

test('ignores a card id that this app version does not define', () => {
    expect(formatEarnedCount(createCollection([{ cardId: 'grandSlam-1', progress: 1, earnedOn: EARNED_ON }]))).toBe('0 of 24');
});

test('progress past the threshold is capped at 1', () => {
    expect(getProgressRatio(createCard('careerHR-3', 7))).toBe(1);
});

test.each([
    ['careerHR-10', 7, '3 home runs to go'],
    ['statesPlayed-2', 1, '1 state to go'],
    ['longestFt-300', 271, '29 ft to go'],
])('the remainder of %s at %i is "%s"', (cardId, progress, expected) => {
    expect(formatRemainder(createCard(cardId, progress))).toBe(expected);
});
