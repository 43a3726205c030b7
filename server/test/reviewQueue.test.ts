import { beforeEach, describe, expect, test } from 'vitest';

import { createAccount, createBallpark, createPendingHomeRun, createPlayer, createReviewer } from './support/factories.ts';
import { createApprovedHomeRun } from './support/homeRuns.ts';
import { attachPhotos } from './support/moderation.ts';
import { listAllItems } from './support/pagination.ts';
import { useTestServer } from './support/testServer.ts';

const server = useTestServer();
let reviewer, owner, player, ballpark;

beforeEach(async () => {
    reviewer = await createReviewer(server);
    owner = await createAccount(server);
    player = await createPlayer(server, owner);
    ballpark = await createBallpark(server);
});

async function getQueue() {
    return (await server.request(reviewer).get('/review/homeruns').expect(200)).body;
}

function addPendingHomeRun(overrides = {}) {
    return createPendingHomeRun(server, player, ballpark, overrides);
}

async function findFlag(homeRun, code) {
    const item = (await getQueue()).items.find(({ id }) => id === homeRun.id);
    return item.flags.find((flag) => flag.code === code);
}

describe('the pending queue', () => {
    test('pages through every home run, oldest first', async () => {
        const expectedIds = [];
        for (let index = 0; index < 55; index++) {
            expectedIds.unshift((await addPendingHomeRun({ submittedAt: new Date(2026, 5, 30, 0, -index) })).id);
        }
        expect((await listAllItems(server, '/review/homeruns', { caller: reviewer })).map(({ id }) => id)).toEqual(expectedIds);
    });

    test('shows the name, ballpark and media that approval publishes', async () => {
        const mediaIds = await attachPhotos(server, await addPendingHomeRun());
        expect((await getQueue()).items).toMatchObject([
            { displayName: 'Sam R.', ballpark: { name: 'Riverside Park' }, media: [{ id: mediaIds[0] }], witnessState: 'none' },
        ]);
    });

    test('shows the public name while a change of name awaits its own review', async () => {
        await createApprovedHomeRun(server, player, ballpark);
        await server.request(owner).patch(`/players/${player.id}`).send({ firstName: 'Samuel' }).expect(200);
        await addPendingHomeRun();
        expect((await getQueue()).items).toMatchObject([{ displayName: 'Sam R.' }]);
    });

    test("neither lists nor counts the reviewer's own players", async () => {
        const { id } = await addPendingHomeRun();
        await createPendingHomeRun(server, await createPlayer(server, reviewer), ballpark);
        expect(await getQueue()).toMatchObject({ items: [{ id }], counts: { homeRuns: 1, nameChanges: 0, reports: 0 } });
    });

    test('takes as many queries for twenty home runs as for one', async () => {
        async function countQueries() {
            let queryCount = 0;
            server.context.pool.on('acquire', () => queryCount++);
            await getQueue();
            return queryCount;
        }
        await addPendingHomeRun();
        const expectedCount = await countQueries();
        await Promise.all(Array.from({ length: 19 }, () => addPendingHomeRun()));
        expect(await countQueries()).toBe(expectedCount);
    });
});

describe('flags', () => {
    async function fillTopTen() {
        const otherPlayer = await createPlayer(server, owner, { firstName: 'Max' });
        for (let index = 0; index < 10; index++)
            await createApprovedHomeRun(server, otherPlayer, ballpark, { distanceFt: 290 + index });
    }

    test('an ordinary home run has none', async () => {
        await fillTopTen();
        await addPendingHomeRun();
        expect((await getQueue()).items[0].flags).toEqual([]);
    });

    test.each([
        ['8U', 210, undefined],
        ['8U', 211, 210],
        ['14U', 375, undefined],
        ['14U', 376, 375],
    ])('longForDivision in %s at %i ft is %s', async (division, distanceFt, expectedValue) => {
        expect((await findFlag(await addPendingHomeRun({ division, distanceFt }), 'longForDivision'))?.value).toBe(expectedValue);
    });

    test('topTen gives the rank that it would take', async () => {
        await fillTopTen();
        const homeRun = await addPendingHomeRun({ distanceFt: 290, date: '2026-06-01' });
        expect(await findFlag(homeRun, 'topTen')).toMatchObject({ value: 10 });
    });

    test.each([
        [249, undefined],
        [250, 50],
    ])('pastPersonalBest at %i ft over a best of 200 ft is %s', async (distanceFt, expectedValue) => {
        await createApprovedHomeRun(server, player, ballpark, { distanceFt: 200 });
        expect((await findFlag(await addPendingHomeRun({ distanceFt }), 'pastPersonalBest'))?.value).toBe(expectedValue);
    });

    test.each([
        ['a similar distance on the same date', { distanceFt: 230 }, true],
        ['a different distance', { distanceFt: 231 }, false],
        ['another date', { date: '2026-06-07' }, false],
        ['a rejected home run', { status: 'rejected', rejectReason: 'Blurry' }, false],
    ])('possibleDuplicate for %s', async (_description, overrides, isExpected) => {
        await addPendingHomeRun(overrides);
        expect((await findFlag(await addPendingHomeRun(), 'possibleDuplicate')) !== undefined).toBe(isExpected);
    });

    test("possibleDuplicate finds the same name under a coach's account", async () => {
        await createPendingHomeRun(server, await createPlayer(server, await createAccount(server)), ballpark);
        expect(await findFlag(await addPendingHomeRun(), 'possibleDuplicate')).toBeDefined();
    });

    test.each([
        ['11U', true],
        ['13U', false],
    ])('divisionOverrideBelowAge for a 12U player in %s is %s', async (division, isExpected) => {
        expect((await findFlag(await addPendingHomeRun({ division }), 'divisionOverrideBelowAge')) !== undefined).toBe(isExpected);
    });

    test('gridPins marks pins placed without imagery', async () => {
        expect(await findFlag(await addPendingHomeRun({ pinSource: 'grid' }), 'gridPins')).toBeDefined();
    });

    test('newBallpark marks a field that approval would publish', async () => {
        ballpark = await createBallpark(server, { ownerAccountId: owner.id });
        expect(await findFlag(await addPendingHomeRun(), 'newBallpark')).toBeDefined();
    });

    test.each([
        ['2026-06-06T23:59:00-05:00', false],
        ['2026-06-07T00:01:00-05:00', true],
    ])('lateCheckIn for a check-in received at %s in Texas is %s', async (checkInReceivedAt, isExpected) => {
        const homeRun = await addPendingHomeRun({
            checkInAt: '2026-06-06T15:00:00-05:00',
            checkInReceivedAt,
            checkInDistanceM: 20,
        });
        expect((await findFlag(homeRun, 'lateCheckIn')) !== undefined).toBe(isExpected);
    });

    test.each([
        [15, 15],
        [16, undefined],
    ])('instantWitness after %i s is %s', async (delayS, expectedValue) => {
        const homeRun = await addPendingHomeRun();
        server.setTime(Date.now());
        const { body } = await server
            .request(owner)
            .post(`/homeruns/${homeRun.id}/witness-requests`)
            .send({ phone: '512-555-0142' });
        server.advanceTime(delayS * 1000);
        await server.request().post(`/witness/${body.token}/confirm`).expect(200);
        expect((await findFlag(homeRun, 'instantWitness'))?.value).toBe(expectedValue);
    });
});
