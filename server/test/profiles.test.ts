import { beforeEach, describe, expect, test } from 'vitest';

import { PAGE_SIZE } from '../src/domain/index.ts';
import { hideHomeRun, hidePlayer } from '../src/services/status.service.ts';
import { createAccount, createBallpark, createPendingHomeRun, createPlayer } from './support/factories.ts';
import { insertPhotoRow, createApprovedHomeRun, runTransition } from './support/homeRuns.ts';
import { useTestServer } from './support/testServer.ts';

const server = useTestServer();
let player;
let ballpark;

beforeEach(async () => {
    server.setTime('2026-08-01T12:00:00Z');
    player = await createPlayer(server, await createAccount(server));
    ballpark = await createBallpark(server);
});

const addHomeRun = (overrides = {}) => createApprovedHomeRun(server, player, ballpark, overrides);
const fetchProfile = async () => (await server.request().get(`/players/${player.id}`).expect(200)).body;

describe('GET /players/:id', () => {
    test('summarizes the public home runs', async () => {
        await addHomeRun({ distanceFt: 200 });
        const longest = await addHomeRun({ distanceFt: 240, gameType: 'practice' });
        await runTransition(server, hideHomeRun, (await addHomeRun({ distanceFt: 300 })).id);
        expect(await fetchProfile()).toMatchObject({
            displayName: 'Sam R.',
            division: '12U',
            state: 'TX',
            homeRunCount: 2,
            longestFt: 240,
            longestHomeRunId: longest.id,
        });
    });

    test('shows the reviewed name while a name change waits', async () => {
        await addHomeRun();
        await server.db.updateTable('players').set({ displayName: 'Samuel R.' }).execute();
        expect((await fetchProfile()).displayName).toBe('Sam R.');
    });

    test('ranks the longest game home run of the current division', async () => {
        const otherPlayer = await createPlayer(server, await createAccount(server));
        await createApprovedHomeRun(server, otherPlayer, ballpark, { distanceFt: 230, state: 'OK' });
        await addHomeRun({ distanceFt: 200 });
        await addHomeRun({ distanceFt: 220 });
        await addHomeRun({ distanceFt: 260, gameType: 'practice' });
        await addHomeRun({ distanceFt: 270, division: '13U', date: '2026-07-01' });
        expect((await fetchProfile()).nationalRank).toEqual({ rank: 2, division: '12U' });
    });

    test('falls back to the latest division that has a game home run', async () => {
        await addHomeRun({ division: '11U', date: '2025-06-01', distanceFt: 180 });
        await addHomeRun({ division: '10U', date: '2024-06-01', distanceFt: 200 });
        await addHomeRun({ gameType: 'practice' });
        expect((await fetchProfile()).nationalRank).toEqual({ rank: 1, division: '11U' });
    });

    test('has no national rank with practice home runs only', async () => {
        await addHomeRun({ gameType: 'practice' });
        expect((await fetchProfile()).nationalRank).toBeNull();
    });

    test('lists visible media as highlights, longest home run first', async () => {
        const shorterPhoto = await insertPhotoRow(server, await addHomeRun({ distanceFt: 200 }));
        const longerPhoto = await insertPhotoRow(server, await addHomeRun({ distanceFt: 240 }));
        await insertPhotoRow(server, await addHomeRun(), { hiddenAt: new Date() });
        await insertPhotoRow(server, await createPendingHomeRun(server, player, ballpark));
        expect((await fetchProfile()).highlights).toMatchObject(
            [longerPhoto, shorterPhoto].map(({ id, homeRunId }) => ({ id, homeRunId }))
        );
    });
});

describe('GET /players/:id/homeruns', () => {
    test('continues the first page of the profile, most recent first', async () => {
        const oldest = await addHomeRun({ date: '2026-01-01' });
        for (let index = 0; index < PAGE_SIZE; index++) await addHomeRun();
        const { homeRuns } = await fetchProfile();
        const { body } = await server.request().get(`/players/${player.id}/homeruns`).query({ cursor: homeRuns.nextCursor });
        expect(body).toMatchObject({ items: [{ id: oldest.id }], nextCursor: null });
    });
});

describe.each(['', '/homeruns'])('visibility of /players/:id%s', (suffix) => {
    const fetchErrorCode = async () => (await server.request().get(`/players/${player.id}${suffix}`).expect(404)).body.code;

    test('is absent before the first approval', async () => {
        await createPendingHomeRun(server, player, ballpark);
        expect(await fetchErrorCode()).toBe('player_not_found');
    });

    test('is absent while the only home run is hidden', async () => {
        await runTransition(server, hideHomeRun, (await addHomeRun()).id);
        expect(await fetchErrorCode()).toBe('player_not_found');
    });

    test('is absent while the player is hidden', async () => {
        await addHomeRun();
        await runTransition(server, hidePlayer, player.id);
        expect(await fetchErrorCode()).toBe('player_not_found');
    });
});
