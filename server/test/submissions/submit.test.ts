import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { consumeRateLimit } from '../../src/services/rateLimits.service.ts';
import { approveHomeRun, deleteHomeRun, hidePlayer } from '../../src/services/status.service.ts';
import { SUBMISSION_LIMIT } from '../../src/services/submissions/submissions.service.ts';
import { AUSTIN, createAccount, createBallpark, createPins, createPlayer } from '../support/factories.ts';
import { runTransition } from '../support/homeRuns.ts';
import { createVideo } from '../support/mediaFixtures.ts';
import { moveEast, useSubmissionFixture } from '../support/submissions.ts';
import { useTestServer } from '../support/testServer.ts';
import { createPhotoId, postMedia, uploadAndConvert } from '../support/uploads.ts';

const server = useTestServer();
const fixture = useSubmissionFixture(server);

async function getErrorCode(overrides) {
    return (await fixture.postHomeRun(overrides)).body.code;
}

function listHomeRuns() {
    return server.db.selectFrom('homeRuns').selectAll().execute();
}

test('a submission is pending, with the distance between its pins', async () => {
    expect(await fixture.submitHomeRun(createPins(AUSTIN, 328))).toMatchObject({
        status: 'pending',
        distanceFt: 328,
        revision: 1,
        displayName: 'Sam R.',
        pinSource: 'satellite',
        checkedIn: false,
        witness: { state: 'none', remainingRequestCount: 3, url: null },
    });
});

test("the state is the ballpark's, not the player's", async () => {
    const player = await createPlayer(server, fixture.account, { homeState: 'OK' });
    expect((await fixture.submitHomeRun({ playerId: player.id })).state).toBe('TX');
});

test.each([
    ['the season of the date', {}, '2024-12-31', '10U'],
    ['a birthday after May 1', { bornAfterMay1: true }, '2026-06-06', '11U'],
    ['an override', { divisionOverride: '14U' }, '2026-06-06', '14U'],
])('the division follows %s', async (_rule, playerColumns, date, division) => {
    const player = await createPlayer(server, fixture.account, playerColumns);
    expect((await fixture.submitHomeRun({ playerId: player.id, date })).division).toBe(division);
});

test.each([
    [99.4, 'distance_out_of_range'],
    [99.6, undefined],
    [450.4, undefined],
    [450.6, 'distance_out_of_range'],
])('pins %d ft apart give the error %s', async (distanceFt, code) => {
    expect(await getErrorCode(createPins(AUSTIN, distanceFt))).toBe(code);
});

test.each([
    [249, undefined],
    [251, 'plate_too_far'],
])('home plate %i m from the ballpark gives the error %s', async (offsetM, code) => {
    expect(await getErrorCode(createPins(moveEast(AUSTIN, offsetM), 220))).toBe(code);
});

test.each([
    ['2026-06-07', 'date_in_future'],
    ['2017-12-31', 'date_too_old'],
    ['2026-02-30', 'invalid_request'],
])('the date %s gives %s while it is June 6 at the ballpark and June 7 in UTC', async (date, code) => {
    expect(await getErrorCode({ date })).toBe(code);
});

test("another account's player is not found", async () => {
    const player = await createPlayer(server, await createAccount(server));
    expect(await getErrorCode({ playerId: player.id })).toBe('player_not_found');
});

test("another account's private field is not found", async () => {
    const ballpark = await createBallpark(server, { ownerAccountId: (await createAccount(server)).id });
    expect(await getErrorCode({ ballparkId: ballpark.id })).toBe('ballpark_not_found');
});

test('a home run of a hidden player is not public after approval', async () => {
    await runTransition(server, hidePlayer, fixture.player.id);
    await runTransition(server, approveHomeRun, (await fixture.submitHomeRun()).id);
    expect(await listHomeRuns()).toMatchObject([{ isPlayerHidden: true, isPublic: false }]);
});

test('submissions past the daily limit get 429', async () => {
    await consumeRateLimit(server.context, SUBMISSION_LIMIT, fixture.account.id, SUBMISSION_LIMIT.points);
    await fixture.postHomeRun().expect(429);
});

describe('media', () => {
    test('photos keep the order of mediaIds', async () => {
        const mediaIds = (await Promise.all([1, 2, 3, 4].map(() => createPhotoId(server, fixture.account)))).reverse();
        expect((await fixture.submitHomeRun({ mediaIds })).media.map(({ id }) => id)).toEqual(mediaIds);
    });

    test('a video has its duration', async () => {
        const videoId = await uploadAndConvert(server, fixture.account, await createVideo({ durationS: 2 }));
        const { media } = await fixture.submitHomeRun({ mediaIds: [videoId] });
        expect(media).toEqual([{ id: videoId, kind: 'video', width: 64, height: 32, durationS: expect.closeTo(2, 0) }]);
    });

    test('a video cannot be combined with a photo', async () => {
        const videoId = await uploadAndConvert(server, fixture.account, await createVideo());
        expect(await getErrorCode({ mediaIds: [videoId, ...fixture.input.mediaIds] })).toBe('media_count_invalid');
    });

    test('a photo cannot be listed twice', async () => {
        expect(await getErrorCode({ mediaIds: [...fixture.input.mediaIds, ...fixture.input.mediaIds] })).toBe(
            'media_count_invalid'
        );
    });

    test('a video must have been converted', async () => {
        const { body } = await postMedia(server, fixture.account, await createVideo());
        expect(await getErrorCode({ mediaIds: [body.id] })).toBe('media_not_ready');
    });

    test("another account's upload is not found", async () => {
        expect(await getErrorCode({ mediaIds: [await createPhotoId(server, await createAccount(server))] })).toBe(
            'media_not_found'
        );
    });

    test('a photo belongs to one home run', async () => {
        await fixture.submitHomeRun();
        expect(await getErrorCode({})).toBe('media_already_attached');
    });

    test('a photo of a deleted home run is not found', async () => {
        await runTransition(server, deleteHomeRun, (await fixture.submitHomeRun()).id);
        expect(await getErrorCode({})).toBe('media_not_found');
    });

    test('a refused item leaves no home run', async () => {
        await fixture.postHomeRun({ mediaIds: [randomUUID()] }).expect(404);
        expect(await listHomeRuns()).toEqual([]);
    });
});

describe('Idempotency-Key', () => {
    function postWithKey(overrides = {}) {
        return fixture.postHomeRun(overrides).set('Idempotency-Key', 'key');
    }

    test('concurrent repeats give one home run', async () => {
        const responses = await Promise.all(Array.from({ length: 20 }, () => postWithKey().expect(201)));
        const [homeRun, ...duplicates] = await listHomeRuns();
        expect(duplicates).toEqual([]);
        expect(responses.map(({ body }) => body.id)).toEqual(Array(20).fill(homeRun.id));
    });

    test('a replay returns the stored submission', async () => {
        const { body } = await postWithKey();
        await runTransition(server, approveHomeRun, body.id);
        const replay = await postWithKey(createPins(AUSTIN, 300)).expect(201);
        expect(replay.body).toMatchObject({ id: body.id, distanceFt: 220, status: 'approved' });
    });

    test('a replay succeeds past the daily limit', async () => {
        await postWithKey();
        await consumeRateLimit(server.context, SUBMISSION_LIMIT, fixture.account.id, SUBMISSION_LIMIT.points - 1);
        await postWithKey().expect(201);
    });

    test('a refused request does not use up the key', async () => {
        await postWithKey(createPins(AUSTIN, 50)).expect(422);
        await postWithKey().expect(201);
    });
});
