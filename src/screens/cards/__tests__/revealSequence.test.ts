import { createRevealSequence } from '../revealSequence';

function createReveal(playerId: string, cardId: string) {
    return { playerId, cardId, displayName: 'Sam R.' };
}

test('ends on the highest tier', () => {
    const reveals = ['longestFt-250', 'careerHR-1', 'longestFt-200'].map((cardId) => createReveal('sam', cardId));

    expect(createRevealSequence(reveals).map(({ card }) => card.tier)).toEqual(['bronze', 'silver', 'gold']);
});

test("keeps each player's cards together", () => {
    const reveals = [createReveal('sam', 'longestFt-250'), createReveal('ava', 'careerHR-1'), createReveal('sam', 'careerHR-1')];

    expect(createRevealSequence(reveals).map(({ playerId }) => playerId)).toEqual(['sam', 'sam', 'ava']);
});

test('skips a card id that this app version does not define', () => {
    expect(createRevealSequence([createReveal('sam', 'grandSlam-1')])).toEqual([]);
});
