import { beforeEach, describe, expect, test } from 'vitest';

import { offsetPosition } from '../src/domain/index.ts';
import { hideHomeRun } from '../src/services/status.service.ts';
import { AUSTIN, createAccount, createBallpark, createPendingHomeRun, createPins, createPlayer } from './support/factories.ts';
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

const addHomeRun = (overrides = {}) => createApprovedHomeRun(server, player, ballpark, overrides);
const fetchBallpark = async () => (await server.request().get(`/ballparks/${ballpark.id}`).expect(200)).body;

describe('GET /ballparks/:id', () => {
    test('lists the ten longest home runs and the landings of all', async () => {
        for (let distanceFt = 200; distanceFt < 212; distanceFt++) await addHomeRun({ distanceFt });
        const { longest, landings } = await fetchBallpark();
        expect(longest.map((homeRun) => homeRun.distanceFt)).toEqual([211, 210, 209, 208, 207, 206, 205, 204, 203, 202]);
        expect(landings).toHaveLength(12);
    });

    test('omits pending and hidden home runs', async () => {
        await createPendingHomeRun(server, player, ballpark);
        await runTransition(server, hideHomeRun, (await addHomeRun()).id);
        expect(await fetchBallpark()).toMatchObject({ longest: [], landings: [], suggestedPlate: null });
    });

    test('suggests the plate of the most used field of a complex', async () => {
        const eastPlate = offsetPosition(AUSTIN, { eastM: 80, northM: 0 });
        for (const plate of [AUSTIN, eastPlate, eastPlate]) await addHomeRun(createPins(plate, 220));
        expect((await fetchBallpark()).suggestedPlate).toEqual(eastPlate);
    });

    test('does not suggest a plate that was placed on the grid', async () => {
        await addHomeRun({ pinSource: 'grid' });
        expect((await fetchBallpark()).suggestedPlate).toBeNull();
    });

    test('shows a private ballpark to its owner only', async () => {
        const { id } = await createBallpark(server, { ownerAccountId: account.id });
        const viewers = [account, await createAccount(server), undefined];
        const responses = await Promise.all(viewers.map((viewer) => server.request(viewer).get(`/ballparks/${id}`)));
        expect(responses.map((response) => response.status)).toEqual([200, 404, 404]);
    });
});
