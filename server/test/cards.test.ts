import { beforeEach, describe, expect, test } from 'vitest';

import { getPlayerTotals } from '../src/services/players/playerStats.service.ts';
import { deleteHomeRun, hideHomeRun, restoreHomeRun } from '../src/services/status.service.ts';
import { createAccount, createBallpark, createPlayer } from './support/factories.ts';
import { createApprovedHomeRun, runTransition } from './support/homeRuns.ts';
import { useTestServer } from './support/testServer.ts';

const server = useTestServer();
let account;
let player;
let ballpark;

beforeEach(async () => {
    account = await createAccount(server);
    player = await createPlayer(server, account);
    ballpark = await createBallpark(server);
});

/** 110 ft is below every distance card. */
const addHomeRun = (overrides = {}) => createApprovedHomeRun(server, player, ballpark, { distanceFt: 110, ...overrides });
const backdateCards = () => server.db.updateTable('earnedCards').set({ earnedAt: '2026-06-08T02:00:00Z' }).execute();

async function fetchCard(cardId: string) {
    const { body } = await server.request().get(`/players/${player.id}`).expect(200);
    return body.cards.find((card) => card.cardId === cardId);
}

async function fetchReveals(viewer = account) {
    return (await server.request(viewer).get('/card-reveals').expect(200)).body.items;
}

async function markRevealed(viewer, items) {
    await server.request(viewer).post('/card-reveals').send({ items }).expect(204);
}

describe('cards', () => {
    test.each([
        ['multiHRDay-1', { date: '2026-06-06' }],
        ['statesPlayed-2', { date: '2026-06-07', state: 'OK' }],
        ['longestFt-125', { date: '2026-06-07', distanceFt: 125, gameType: 'practice' }],
    ])('earns %s with a second home run of %o', async (cardId, overrides) => {
        await addHomeRun();
        await addHomeRun(overrides);
        expect((await fetchReveals()).map((reveal) => reveal.cardId)).toEqual(['careerHR-1', cardId]);
    });

    test('reports the progress of a locked card', async () => {
        await addHomeRun();
        await addHomeRun();
        expect(await fetchCard('careerHR-3')).toEqual({ cardId: 'careerHR-3', earnedOn: null, progress: 2 });
    });

    test('counts three home runs on one date as one multi-home-run day', async () => {
        for (let index = 0; index < 3; index++) await addHomeRun();
        expect((await fetchCard('multiHRDay-3')).progress).toBe(1);
    });

    test('keeps the earned date when the source is deleted and the threshold still holds', async () => {
        const source = await addHomeRun({ distanceFt: 130 });
        await backdateCards();
        await addHomeRun({ distanceFt: 140 });
        await runTransition(server, deleteHomeRun, source.id);
        expect((await fetchCard('longestFt-125')).earnedOn).toBe('2026-06-07');
    });

    test('shows a card as locked while its home run is hidden', async () => {
        await addHomeRun();
        await runTransition(server, hideHomeRun, (await addHomeRun({ distanceFt: 130 })).id);
        expect(await fetchCard('longestFt-125')).toEqual({ cardId: 'longestFt-125', earnedOn: null, progress: 110 });
    });

    test('restores a card with its earned date', async () => {
        const { id } = await addHomeRun();
        await backdateCards();
        await runTransition(server, hideHomeRun, id);
        await runTransition(server, restoreHomeRun, id);
        expect((await fetchCard('careerHR-1')).earnedOn).toBe('2026-06-07');
    });

    test('counts only publicly shown cards in the totals', async () => {
        await addHomeRun({ distanceFt: 130 });
        await runTransition(server, hideHomeRun, (await addHomeRun({ distanceFt: 300 })).id);
        const totals = await getPlayerTotals(server.db, [player.id]);
        expect(totals.get(player.id)).toEqual({ homeRunCount: 1, longestFt: 130, cardCount: 2 });
    });
});

describe('card reveals', () => {
    test('lists a new card for its owner only', async () => {
        await addHomeRun();
        expect(await fetchReveals()).toEqual([{ playerId: player.id, cardId: 'careerHR-1', displayName: 'Sam R.' }]);
        expect(await fetchReveals(await createAccount(server))).toEqual([]);
    });

    test('removes only the cards that were marked', async () => {
        await addHomeRun({ distanceFt: 130 });
        await markRevealed(account, [{ playerId: player.id, cardId: 'careerHR-1' }]);
        expect((await fetchReveals()).map((reveal) => reveal.cardId)).toEqual(['longestFt-125']);
    });

    test("ignores another account's marks", async () => {
        await addHomeRun();
        await markRevealed(await createAccount(server), await fetchReveals());
        expect(await fetchReveals()).toHaveLength(1);
    });

    test('withholds a card while its home run is hidden', async () => {
        await addHomeRun();
        await runTransition(server, hideHomeRun, (await addHomeRun({ distanceFt: 130 })).id);
        expect((await fetchReveals()).map((reveal) => reveal.cardId)).toEqual(['careerHR-1']);
    });

    test('does not reveal a restored card again', async () => {
        const { id } = await addHomeRun();
        await markRevealed(account, await fetchReveals());
        await runTransition(server, hideHomeRun, id);
        await runTransition(server, restoreHomeRun, id);
        expect(await fetchReveals()).toEqual([]);
    });

    test('reveals a revoked card that is earned again', async () => {
        const { id } = await addHomeRun();
        await markRevealed(account, await fetchReveals());
        await runTransition(server, deleteHomeRun, id);
        await addHomeRun();
        expect(await fetchReveals()).toHaveLength(1);
    });
});
