import { beforeEach, expect, test } from 'vitest';

import { PAGE_SIZE } from '../../src/domain/index.ts';
import { createAccount, createBallpark, createPendingHomeRun, createPlayer } from '../support/factories.ts';
import { useTestServer } from '../support/testServer.ts';

const REJECTED = { status: 'rejected', rejectReason: 'Blurry photo' };

const server = useTestServer();
let account, player, ballpark;

beforeEach(async () => {
    account = await createAccount(server);
    player = await createPlayer(server, account);
    ballpark = await createBallpark(server);
});

function createHomeRun(overrides = {}, homeRunPlayer = player) {
    return createPendingHomeRun(server, homeRunPlayer, ballpark, overrides);
}

async function listSubmissions(query = {}) {
    return (await server.request(account).get('/submissions').query(query).expect(200)).body;
}

test('the newest submission is first', async () => {
    const newer = await createHomeRun({ submittedAt: '2026-06-08T00:00:00Z' });
    const older = await createHomeRun({ submittedAt: '2026-06-07T00:00:00Z' });
    expect((await listSubmissions()).items).toMatchObject([{ id: newer.id }, { id: older.id }]);
});

test('a rejected home run has its reason', async () => {
    await createHomeRun(REJECTED);
    expect((await listSubmissions()).items).toMatchObject([REJECTED]);
});

test("deleted home runs and other accounts' home runs are left out", async () => {
    await createHomeRun({ deletedAt: new Date() });
    await createHomeRun({}, await createPlayer(server, await createAccount(server)));
    expect((await listSubmissions()).items).toEqual([]);
});

test('playerId filters the list', async () => {
    const { id } = await createHomeRun();
    await createHomeRun({}, await createPlayer(server, account));
    expect((await listSubmissions({ playerId: player.id })).items).toMatchObject([{ id }]);
});

test('pages cover submissions of the same instant exactly once', async () => {
    const homeRuns = await Promise.all(
        Array.from({ length: PAGE_SIZE + 5 }, () => createHomeRun({ submittedAt: '2026-06-07T00:00:00Z' }))
    );
    const firstPage = await listSubmissions();
    const secondPage = await listSubmissions({ cursor: firstPage.nextCursor });
    expect([...firstPage.items, ...secondPage.items].map(({ id }) => id).sort()).toEqual(homeRuns.map(({ id }) => id).sort());
    expect(secondPage.nextCursor).toBeNull();
});

test.each([
    ['a shorter one', { distanceFt: 219 }, true],
    ['an equal one', { distanceFt: 220 }, false],
    ['a longer one that was rejected', { distanceFt: 300, ...REJECTED }, true],
])('beside %s, isPersonalBest is as expected', async (_name, otherColumns, isPersonalBest) => {
    await createHomeRun(otherColumns);
    const { id } = await createHomeRun({ distanceFt: 220 });
    expect((await listSubmissions()).items.find((item) => item.id === id)).toMatchObject({ isPersonalBest });
});
