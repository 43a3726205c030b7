import { describe, expect, test } from 'vitest';

import { ApiError } from '../src/errors.ts';
import * as status from '../src/services/status.service.ts';
import { createAccount, createBallpark, createPendingHomeRun, createPlayer } from './support/factories.ts';
import { createApprovedHomeRun, runTransition } from './support/homeRuns.ts';
import { listAllItems } from './support/pagination.ts';
import { computeCardIds, computeRanks } from './support/recomputation.ts';
import { useTestServer } from './support/testServer.ts';

const PLAYER_COUNT = 6;
const HOME_RUNS_PER_PLAYER = 10;

const server = useTestServer();

/** Each player, in an account of its own, has the same distances in another order, so all contend for the same count rows. */
async function createContendingPlayers() {
    const ballpark = await createBallpark(server);
    return Promise.all(
        Array.from({ length: PLAYER_COUNT }, async (_, playerIndex) => {
            const player = await createPlayer(server, await createAccount(server));
            const homeRuns = [];
            for (let index = 0; index < HOME_RUNS_PER_PLAYER; index++) {
                const offset = ((playerIndex % 2 ? HOME_RUNS_PER_PLAYER - index : index) + playerIndex) % HOME_RUNS_PER_PLAYER;
                const fields = { distanceFt: 195 + offset, state: offset % 2 ? 'AZ' : 'WY', date: `2026-06-0${1 + (index % 2)}` };
                homeRuns.push(await (index < 7 ? createApprovedHomeRun : createPendingHomeRun)(server, player, ballpark, fields));
            }
            return { ...player, homeRuns };
        })
    );
}

function listTransitions({ id, accountId, homeRuns }, playerIndex: number) {
    return [
        [status.hidePlayer, id],
        [status.approveHomeRun, homeRuns[7].id],
        [status.hideHomeRun, homeRuns[0].id],
        [status.restorePlayer, id],
        [status.deleteHomeRun, homeRuns[1].id],
        [status.hideAccountPlayers, accountId],
        [status.approveHomeRun, homeRuns[8].id],
        [status.deleteHomeRun, homeRuns[8].id],
        [status.restoreHomeRun, homeRuns[0].id],
        [playerIndex === 0 ? status.deleteAccountPlayers : status.restorePlayer, playerIndex === 0 ? accountId : id],
        [status.approveHomeRun, homeRuns[9].id],
    ];
}

/** Starts every transition at once, interleaving the players, and returns the errors other than refused transitions. */
async function runContendingTransitions(players) {
    const lists = players.map(listTransitions);
    const interleaved = lists[0].flatMap((_, index) => lists.map((list) => list[index]));
    const results = await Promise.allSettled(interleaved.map(([transition, id]) => runTransition(server, transition, id)));
    return results.filter((result) => result.status === 'rejected' && !(result.reason instanceof ApiError));
}

const loadPublicHomeRuns = () => server.db.selectFrom('homeRuns').selectAll().where('isPublic', '=', true).execute();

describe('concurrent status transitions', () => {
    test('do not deadlock', async () => {
        expect(await runContendingTransitions(await createContendingPlayers())).toEqual([]);
    });

    test('leave ranks equal to a recomputation', async () => {
        await runContendingTransitions(await createContendingPlayers());
        const items = await listAllItems(server, '/leaderboard', { query: { sort: 'recent' } });
        expect(items.length).toBeGreaterThan(0);
        expect(items.map(({ id, rank }) => [id, rank])).toEqual(computeRanks(await loadPublicHomeRuns(), 'recent'));
    });

    test('leave shown cards equal to a recomputation', async () => {
        const players = await createContendingPlayers();
        await runContendingTransitions(players);
        const homeRuns = await loadPublicHomeRuns();
        for (const player of players) {
            const { body } = await server.request().get(`/players/${player.id}`);
            const shownIds = (body.cards ?? []).filter((card) => card.earnedOn).map((card) => card.cardId);
            expect(shownIds).toEqual(computeCardIds(homeRuns.filter((homeRun) => homeRun.playerId === player.id)));
        }
    });
});
