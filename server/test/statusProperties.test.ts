import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import * as status from '../src/services/status.service.ts';
import { createAccount, createBallpark, createPendingHomeRun, createPlayer } from './support/factories.ts';
import { runTransition } from './support/homeRuns.ts';
import { listAllItems } from './support/pagination.ts';
import { computeCardIds, computeRanks } from './support/recomputation.ts';
import { useTestServer } from './support/testServer.ts';

const SEED = 4_350;
const RUN_COUNT = 5;
const HOME_RUN_COUNT = 18;
const STEP_COUNT = 36;
const TIMEOUT_MS = 180_000;
/** Index of each player's account. */
const PLAYER_ACCOUNT_INDEXES = [0, 0, 1];

const LEADERBOARDS = [
    { game: 'game', sort: 'longest' },
    { game: 'game', sort: 'recent' },
    { game: 'game', sort: 'recent', state: 'TX' },
    { game: 'practice', sort: 'longest', state: 'OK' },
];

// Few values for each field, so that every level of the tie-break and many card thresholds are reached.
const homeRunArbitrary = fc.record({
    playerIndex: fc.constantFrom(0, 0, 1, 2),
    distanceFt: fc.constantFrom(149, 150, 150, 225),
    date: fc.constantFrom('2025-12-31', '2026-01-01', '2026-01-01', '2026-01-31'),
    state: fc.constantFrom('TX', 'TX', 'OK', 'LA'),
    gameType: fc.constantFrom('game', 'game', 'practice'),
    submittedAt: fc.constantFrom('2026-02-01T00:00:00.000Z', '2026-02-01T00:00:00.001Z'),
});

const hasStatus = (expected: string) => (homeRun) => homeRun.status === expected;
const isAnyHomeRun = () => true;

/** Each step picks a live home run that passes `accepts`, and applies `changes` to those that share its `idField`. */
const TRANSITIONS = {
    approveHomeRun: { weight: 24, idField: 'id', accepts: hasStatus('pending'), changes: { status: 'approved' } },
    hideHomeRun: { weight: 10, idField: 'id', accepts: hasStatus('approved'), changes: { status: 'hidden' } },
    restoreHomeRun: { weight: 6, idField: 'id', accepts: hasStatus('hidden'), changes: { status: 'approved' } },
    deleteHomeRun: { weight: 8, idField: 'id', accepts: isAnyHomeRun, changes: { isDeleted: true } },
    hidePlayer: { weight: 3, idField: 'playerId', accepts: isAnyHomeRun, changes: { isPlayerHidden: true } },
    restorePlayer: {
        weight: 10,
        idField: 'playerId',
        accepts: (homeRun) => homeRun.isPlayerHidden,
        changes: { isPlayerHidden: false },
    },
    deletePlayer: { weight: 1, idField: 'playerId', accepts: isAnyHomeRun, changes: { isDeleted: true } },
    hideAccountPlayers: { weight: 1, idField: 'accountId', accepts: isAnyHomeRun, changes: { isPlayerHidden: true } },
    deleteAccountPlayers: { weight: 1, idField: 'accountId', accepts: isAnyHomeRun, changes: { isDeleted: true } },
};

const stepArbitrary = fc.record({
    name: fc.oneof(...Object.entries(TRANSITIONS).map(([name, { weight }]) => ({ weight, arbitrary: fc.constant(name) }))),
    targetIndex: fc.nat(HOME_RUN_COUNT),
});

const server = useTestServer();

const isPublic = (homeRun) => homeRun.status === 'approved' && !homeRun.isPlayerHidden && !homeRun.isDeleted;
const isRetained = (homeRun) => homeRun.status !== 'pending' && !homeRun.isDeleted;

async function createScenario(homeRunFields) {
    await server.context.pool.query(
        'DELETE FROM home_runs; DELETE FROM players; DELETE FROM distance_counts; DELETE FROM tie_counts'
    );
    const ballpark = await createBallpark(server);
    const accounts = [await createAccount(server), await createAccount(server)];
    const players = await Promise.all(PLAYER_ACCOUNT_INDEXES.map((index) => createPlayer(server, accounts[index])));
    const homeRuns = await Promise.all(
        homeRunFields.map(({ playerIndex, ...fields }) => createPendingHomeRun(server, players[playerIndex], ballpark, fields))
    );
    return { players, homeRuns };
}

/** Applies one step to the database and to `homeRuns`. Returns false when no home run accepts it. */
async function applyStep(homeRuns, { name, targetIndex }) {
    const { idField, accepts, changes } = TRANSITIONS[name];
    const candidates = homeRuns.filter((homeRun) => !homeRun.isDeleted && accepts(homeRun));
    if (candidates.length === 0) return false;
    const id = candidates[targetIndex % candidates.length][idField];
    await runTransition(server, status[name], id);
    for (const homeRun of homeRuns) if (homeRun[idField] === id) Object.assign(homeRun, changes);
    return true;
}

async function expectRecomputedRanks(homeRuns) {
    for (const leaderboard of LEADERBOARDS) {
        const listed = homeRuns.filter(
            (homeRun) =>
                isPublic(homeRun) &&
                homeRun.gameType === leaderboard.game &&
                (!leaderboard.state || homeRun.state === leaderboard.state)
        );
        const items = await listAllItems(server, '/leaderboard', { query: leaderboard });
        expect(items.map(({ id, rank }) => [id, rank])).toEqual(computeRanks(listed, leaderboard.sort));
    }
}

/** Returns the player's stored `earnedAt` by card id, which the next step receives as `previousTimes`. */
async function expectRecomputedCards(player, homeRuns, previousTimes = {}) {
    const ownHomeRuns = homeRuns.filter((homeRun) => homeRun.playerId === player.id);
    const shownIds = computeCardIds(ownHomeRuns.filter(isPublic));
    const { body } = await server.request().get(`/players/${player.id}`);
    expect((body.cards ?? []).filter((card) => card.earnedOn).map((card) => card.cardId)).toEqual(shownIds);

    const retainedIds = computeCardIds(ownHomeRuns.filter(isRetained)).filter((cardId) => cardId in previousTimes);
    const rows = await server.db.selectFrom('earnedCards').selectAll().where('playerId', '=', player.id).execute();
    const storedTimes = Object.fromEntries(rows.map((row) => [row.cardId, row.earnedAt]));
    expect(storedTimes).toEqual({
        ...Object.fromEntries(shownIds.map((cardId) => [cardId, expect.any(Date)])),
        ...Object.fromEntries(retainedIds.map((cardId) => [cardId, previousTimes[cardId]])),
    });
    return storedTimes;
}

describe('random status transitions', { timeout: TIMEOUT_MS }, () => {
    test('keep ranks and cards equal to a plain recomputation after every step', async () => {
        const property = fc.asyncProperty(
            fc.array(homeRunArbitrary, { minLength: HOME_RUN_COUNT, maxLength: HOME_RUN_COUNT }),
            fc.array(stepArbitrary, { minLength: STEP_COUNT, maxLength: STEP_COUNT }),
            async (homeRunFields, steps) => {
                const { players, homeRuns } = await createScenario(homeRunFields);
                let earnedTimes = [];
                for (const step of steps) {
                    if (!(await applyStep(homeRuns, step))) continue;
                    await expectRecomputedRanks(homeRuns);
                    earnedTimes = await Promise.all(
                        players.map((player, index) => expectRecomputedCards(player, homeRuns, earnedTimes[index]))
                    );
                }
            }
        );
        await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT, unbiased: true, endOnFailure: true });
    });
});
