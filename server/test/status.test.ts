import { beforeEach, describe, expect, test } from 'vitest';

import {
    approveHomeRun,
    deleteAccountPlayers,
    deleteHomeRun,
    deletePlayer,
    hideAccountPlayers,
    hideHomeRun,
    hidePlayer,
    rejectHomeRun,
    restoreHomeRun,
    restorePlayer,
} from '../src/services/status.service.ts';
import { createAccount, createBallpark, createPendingHomeRun, createPlayer } from './support/factories.ts';
import { createApprovedHomeRun, runTransition } from './support/homeRuns.ts';
import { listAllItems } from './support/pagination.ts';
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

const fetchPublicIds = async () => (await listAllItems(server, '/leaderboard')).map((item) => item.id);
const rejectWithReason = (transaction, id) => rejectHomeRun(transaction, id, 'Pins are on the wrong field');

describe('approveHomeRun', () => {
    test('does not publish a name that changed after the first approval', async () => {
        await createApprovedHomeRun(server, player, ballpark);
        await server.db.updateTable('players').set({ displayName: 'Samuel R.' }).execute();
        await createApprovedHomeRun(server, player, ballpark);
        expect((await listAllItems(server, '/leaderboard')).map((item) => item.displayName)).toEqual(['Sam R.', 'Sam R.']);
    });

    test('makes a private ballpark public', async () => {
        const field = await createBallpark(server, { ownerAccountId: account.id });
        await createApprovedHomeRun(server, player, field);
        const response = await server.request().get(`/ballparks/${field.id}`);
        expect(response.status).toBe(200);
    });

    test("does not publish a hidden player's home run", async () => {
        await runTransition(server, hidePlayer, player.id);
        await createApprovedHomeRun(server, player, ballpark);
        expect(await fetchPublicIds()).toEqual([]);
    });

    test('succeeds once when two transactions approve at the same time', async () => {
        const { id } = await createPendingHomeRun(server, player, ballpark);
        const results = await Promise.allSettled([1, 2].map(() => runTransition(server, approveHomeRun, id)));
        expect(results.map((result) => result.status).sort()).toEqual(['fulfilled', 'rejected']);
    });

    test("leaves no count behind when the caller's transaction rolls back", async () => {
        const { id } = await createPendingHomeRun(server, player, ballpark);
        const transaction = await server.db.startTransaction().execute();
        await approveHomeRun(transaction, id);
        await transaction.rollback().execute();
        expect(await server.db.selectFrom('distanceCounts').selectAll().execute()).toEqual([]);
    });
});

describe('invalid transitions', () => {
    test.each([
        ['approve a rejected', rejectWithReason, approveHomeRun, 'invalid_status_transition'],
        ['reject an approved', approveHomeRun, rejectWithReason, 'invalid_status_transition'],
        ['hide a rejected', rejectWithReason, hideHomeRun, 'invalid_status_transition'],
        ['restore a rejected', rejectWithReason, restoreHomeRun, 'invalid_status_transition'],
        ['approve a deleted', deleteHomeRun, approveHomeRun, 'not_found'],
    ])('refuses to %s home run', async (_name, firstTransition, secondTransition, code) => {
        const { id } = await createPendingHomeRun(server, player, ballpark);
        await runTransition(server, firstTransition, id);
        await expect(runTransition(server, secondTransition, id)).rejects.toMatchObject({ code });
    });

    test('refuses to restore a deleted player', async () => {
        await runTransition(server, deletePlayer, player.id);
        await expect(runTransition(server, restorePlayer, player.id)).rejects.toMatchObject({ code: 'player_not_found' });
    });
});

describe('restorePlayer', () => {
    test('keeps an individually hidden home run hidden', async () => {
        const visibleHomeRun = await createApprovedHomeRun(server, player, ballpark);
        const hiddenHomeRun = await createApprovedHomeRun(server, player, ballpark);
        await runTransition(server, hideHomeRun, hiddenHomeRun.id);
        await runTransition(server, hidePlayer, player.id);
        await runTransition(server, restorePlayer, player.id);
        expect(await fetchPublicIds()).toEqual([visibleHomeRun.id]);
    });
});

describe('account transitions', () => {
    test.each([hideAccountPlayers, deleteAccountPlayers])("%o removes only that account's home runs", async (transition) => {
        await createApprovedHomeRun(server, player, ballpark);
        await createApprovedHomeRun(server, await createPlayer(server, account), ballpark);
        const otherHomeRun = await createApprovedHomeRun(server, await createPlayer(server, await createAccount(server)), ballpark);
        await runTransition(server, transition, account.id);
        expect(await fetchPublicIds()).toEqual([otherHomeRun.id]);
    });
});

describe('deletion', () => {
    test.each([
        ['home run', deleteHomeRun, 'id'],
        ['player', deletePlayer, 'playerId'],
        ['account', deleteAccountPlayers, 'accountId'],
    ])('enqueues the purge for a deleted %s', async (_name, transition, idField) => {
        const homeRun = await createApprovedHomeRun(server, player, ballpark);
        await runTransition(server, transition, homeRun[idField]);
        const { rows } = await server.context.pool.query('SELECT task_identifier FROM graphile_worker.jobs');
        expect(rows).toEqual([{ task_identifier: 'purgeDeleted' }]);
    });
});
