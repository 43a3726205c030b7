import { beforeEach, describe, expect, test } from 'vitest';

import { MIN_COUNT_FOR_PERCENTILE } from '../src/domain/index.ts';
import { getTopPercent } from '../src/services/leaderboards/ranks.service.ts';
import { deleteHomeRun, hideHomeRun, hidePlayer } from '../src/services/status.service.ts';
import { createAccount, createBallpark, createPendingHomeRun, createPins, createPlayer } from './support/factories.ts';
import { insertPhotoRow, createApprovedHomeRun, runTransition } from './support/homeRuns.ts';
import { useTestServer } from './support/testServer.ts';

const server = useTestServer();
let player;
let ballpark;

beforeEach(async () => {
    player = await createPlayer(server, await createAccount(server));
    ballpark = await createBallpark(server);
});

const addHomeRun = (overrides = {}) => createApprovedHomeRun(server, player, ballpark, overrides);
const requestDetail = ({ id }) => server.request().get(`/homeruns/${id}`);

describe('GET /homeruns/:id', () => {
    test('returns the pins, the media and the share link', async () => {
        const homeRun = await addHomeRun();
        const photo = await insertPhotoRow(server, homeRun);
        expect((await requestDetail(homeRun)).body).toMatchObject({
            ...createPins(ballpark, 220),
            media: [{ id: photo.id, kind: 'photo' }],
            shareUrl: `https://bigfly.test/h/${homeRun.id}`,
        });
    });

    test('omits a hidden photo', async () => {
        const homeRun = await addHomeRun();
        await insertPhotoRow(server, homeRun, { hiddenAt: new Date() });
        expect((await requestDetail(homeRun)).body.media).toEqual([]);
    });

    test('ranks nationally and in the state of the ballpark', async () => {
        await addHomeRun({ distanceFt: 250, state: 'OK' });
        await addHomeRun({ state: 'OK' });
        await addHomeRun({ date: '2026-05-01' });
        expect((await requestDetail(await addHomeRun())).body).toMatchObject({ rank: 4, stateRank: 2 });
    });

    test('has a percentile from the twentieth home run of the leaderboard on', async () => {
        const longest = await addHomeRun({ distanceFt: 300 });
        for (let count = 1; count < MIN_COUNT_FOR_PERCENTILE - 1; count++) await addHomeRun();
        expect((await requestDetail(longest)).body.topPercent).toBeNull();
        await addHomeRun({ state: 'OK' });
        expect((await requestDetail(longest)).body.topPercent).toBe(5);
    });

    test('answers 404 for a pending home run', async () => {
        expect((await requestDetail(await createPendingHomeRun(server, player, ballpark))).status).toBe(404);
    });

    test.each([
        [hideHomeRun, 'id'],
        [deleteHomeRun, 'id'],
        [hidePlayer, 'playerId'],
    ])('answers 404 after %o', async (transition, idField) => {
        const homeRun = await addHomeRun();
        await runTransition(server, transition, homeRun[idField]);
        expect((await requestDetail(homeRun)).status).toBe(404);
    });
});

describe('getTopPercent', () => {
    test.each([
        [1, 100_000, 1],
        [7, 100, 7],
        [11, 1_000, 2],
        [20, 20, 100],
    ])('gives rank %d of %d the top %d percent', (rank, homeRunCount, expected) => {
        expect(getTopPercent(rank, homeRunCount)).toBe(expected);
    });
});
