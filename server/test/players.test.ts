import { beforeEach, describe, expect, test } from 'vitest';

import { MAX_PLAYER_COUNT } from '../src/domain/index.ts';
import { approveHomeRun } from '../src/services/status.service.ts';
import { createAccount, createBallpark, createPendingHomeRun, createPlayer } from './support/factories.ts';
import { useTestServer } from './support/testServer.ts';

const SAM = { firstName: 'Sam', lastName: 'Rivera', birthYear: 2014, homeState: 'TX', consentConfirmed: true };

const server = useTestServer();
let account;

beforeEach(async () => {
    server.setTime('2026-06-15T12:00:00Z');
    account = await createAccount(server);
});

function postPlayer(overrides = {}) {
    return server
        .request(account)
        .post('/players')
        .send({ ...SAM, ...overrides });
}

function patchPlayer(player, update) {
    return server.request(account).patch(`/players/${player.id}`).send(update);
}

async function listPlayers() {
    return (await server.request(account).get('/players')).body.items;
}

async function createPublicPlayer() {
    const player = await createPlayer(server, account);
    const homeRun = await createPendingHomeRun(server, player, await createBallpark(server), { distanceFt: 130 });
    await server.db.transaction().execute((transaction) => approveHomeRun(transaction, homeRun.id));
    return player;
}

describe('adding a player', () => {
    test.each([
        [{}, '12U'],
        [{ bornAfterMay1: true }, '11U'],
        [{ divisionOverride: '13U' }, '13U'],
    ])('with %j gives division %s', async (overrides, division) => {
        expect((await postPlayer(overrides)).body.division).toBe(division);
    });

    test('normalizes the spacing and accents of names', async () => {
        const { body } = await postPlayer({ firstName: '  Zoe\u0308 ', lastName: 'de  la Cruz' });
        expect(body).toMatchObject({ firstName: 'Zoë', lastName: 'de la Cruz', displayName: 'Zoë D.' });
    });

    test.each(['', '   ', '<b>', 'Sam\u0000', '555-0142', 'x'.repeat(41)])('rejects the first name %j', async (firstName) => {
        const { body } = await postPlayer({ firstName });
        expect(body).toMatchObject({ code: 'invalid_request', detail: expect.stringContaining('body.firstName') });
    });

    test('requires consent', async () => {
        expect((await postPlayer({ consentConfirmed: false })).status).toBe(400);
    });

    test("rejects an adult's birth year", async () => {
        expect((await postPlayer({ birthYear: 1985 })).body.code).toBe('birth_year_out_of_range');
    });

    test('creates one player for concurrent requests with one Idempotency-Key', async () => {
        await Promise.all(Array.from({ length: 5 }, () => postPlayer().set('Idempotency-Key', 'key').expect(201)));
        expect(await listPlayers()).toHaveLength(1);
    });

    test('is refused past the limit of an account', async () => {
        for (let index = 0; index < MAX_PLAYER_COUNT; index++) await createPlayer(server, account);
        expect((await postPlayer()).body.code).toBe('player_limit_reached');
    });
});

describe('listing players', () => {
    test("leaves out other accounts' players", async () => {
        await createPlayer(server, await createAccount(server));
        expect(await listPlayers()).toEqual([]);
    });

    test('totals public home runs separately from pending ones', async () => {
        await createPendingHomeRun(server, await createPublicPlayer(), await createBallpark(server), { distanceFt: 300 });
        expect(await listPlayers()).toMatchObject([{ homeRunCount: 1, pendingCount: 1, longestFt: 130, cardCount: 2 }]);
    });
});

describe('editing a player', () => {
    test('clears a division override with null', async () => {
        const player = await createPlayer(server, account, { divisionOverride: '14U' });
        expect((await patchPlayer(player, { divisionOverride: null })).body.division).toBe('12U');
    });

    test('accepts the unchanged birth year of a player who aged out', async () => {
        const player = await createPlayer(server, account, { birthYear: 2005 });
        expect((await patchPlayer(player, { birthYear: 2005, homeState: 'OK' })).body.homeState).toBe('OK');
    });

    test('keeps the public name until a new name is reviewed', async () => {
        const { body } = await patchPlayer(await createPublicPlayer(), { firstName: 'Samuel' });
        expect(body).toMatchObject({ displayName: 'Samuel R.', publicName: 'Sam R.', isNameChangePending: true });
    });

    test('requires no review when the initial stays the same', async () => {
        expect((await patchPlayer(await createPublicPlayer(), { lastName: 'Rivers' })).body.isNameChangePending).toBe(false);
    });

    test('withdraws the review when the name changes back', async () => {
        const player = await createPublicPlayer();
        await patchPlayer(player, { firstName: 'Samuel' });
        expect((await patchPlayer(player, { firstName: 'Sam' })).body.isNameChangePending).toBe(false);
    });

    test('increments the revision of pending home runs when the name changes', async () => {
        const player = await createPlayer(server, account);
        await createPendingHomeRun(server, player, await createBallpark(server));
        await patchPlayer(player, { firstName: 'Samuel' });
        expect(await server.db.selectFrom('homeRuns').select('revision').execute()).toEqual([{ revision: 2 }]);
    });
});

test('deleting a player removes it from the list', async () => {
    const player = await createPlayer(server, account);
    await server.request(account).delete(`/players/${player.id}`).expect(204);
    expect(await listPlayers()).toEqual([]);
});
