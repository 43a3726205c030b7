import { beforeEach, describe, expect, test } from 'vitest';

import { approveHomeRun, rejectHomeRun } from '../../src/services/status.service.ts';
import { AUSTIN, createAccount, createBallpark, createPins, createPlayer } from '../support/factories.ts';
import { runTransition } from '../support/homeRuns.ts';
import { createCheckIn, moveEast, useSubmissionFixture } from '../support/submissions.ts';
import { useTestServer } from '../support/testServer.ts';
import { createPhotoId, listFileNames } from '../support/uploads.ts';

const server = useTestServer();
const fixture = useSubmissionFixture(server);
let id;

const changes = {
    player: async () => ({ playerId: (await createPlayer(server, fixture.account)).id }),
    date: () => ({ date: '2026-06-05' }),
    ballpark: async () => ({ ballparkId: (await createBallpark(server)).id }),
    pins: () => createPins(AUSTIN, 230),
    gameType: () => ({ gameType: 'practice' }),
    media: async () => ({ mediaIds: [await createPhotoId(server, fixture.account)] }),
};

beforeEach(async () => {
    ({ id } = await fixture.submitHomeRun({ checkIn: createCheckIn() }));
});

async function editHomeRun(overrides) {
    return (await fixture.putHomeRun(id, overrides).expect(200)).body;
}

function rejectSubmission() {
    return runTransition(server, (transaction) => rejectHomeRun(transaction, id, 'Blurry photo'), id);
}

function listStoredFiles() {
    return listFileNames(server.context.config.MEDIA_DIRECTORY);
}

describe('editing', () => {
    test('measures again and increments the revision', async () => {
        expect(await editHomeRun(changes.pins())).toMatchObject({ distanceFt: 230, revision: 2 });
    });

    test('applies the submission rules', async () => {
        await fixture.putHomeRun(id, createPins(AUSTIN, 500)).expect(422);
    });

    test('deletes the media that it no longer lists', async () => {
        const { media } = await editHomeRun(await changes.media());
        await server.runJobs();
        expect(await listStoredFiles()).toEqual([`${media[0].id}.content`, `${media[0].id}.thumbnail`]);
    });

    test.each([
        ['approved', () => runTransition(server, approveHomeRun, id)],
        ['rejected', rejectSubmission],
    ])('is refused once the home run is %s', async (_status, decide) => {
        await decide();
        expect((await fixture.putHomeRun(id)).body.code).toBe('home_run_not_editable');
    });

    test("is refused for another account's home run", async () => {
        await server
            .request(await createAccount(server))
            .put(`/homeruns/${id}`)
            .send(fixture.input)
            .expect(404);
    });

    test.each([
        ['player', 'none'],
        ['date', 'none'],
        ['ballpark', 'none'],
        ['pins', 'none'],
        ['gameType', 'confirmed'],
        ['media', 'confirmed'],
    ])('the %s leaves the witness state %s', async (change, state) => {
        await fixture.confirmWitness(id);
        expect(await editHomeRun(await changes[change]())).toMatchObject({ witness: { state }, verified: state === 'confirmed' });
    });

    test('the pins voids an open witness link', async () => {
        const token = await fixture.requestWitnessToken(id);
        await editHomeRun(changes.pins());
        await fixture.postConfirmation(token).expect(410);
    });

    test.each([
        ['date', false],
        ['ballpark', false],
        ['player', true],
        ['pins', true],
    ])('the %s leaves checkedIn %s', async (change, checkedIn) => {
        expect(await editHomeRun(await changes[change]())).toMatchObject({ checkedIn });
    });

    test('home plate adds its displacement to the check-in distance', async () => {
        expect((await editHomeRun(createPins(moveEast(AUSTIN, 40), 220))).checkInDistanceM).toBeCloseTo(90);
    });

    test('home plate drops the check-in once its distance passes 300 m', async () => {
        await editHomeRun(createPins(moveEast(AUSTIN, 130), 220));
        expect(await editHomeRun(createPins(AUSTIN, 220))).toMatchObject({ checkedIn: false, checkInDistanceM: null });
    });
});

describe('replacing a rejected home run', () => {
    test('reuses its media and deletes it', async () => {
        await rejectSubmission();
        const replacement = await fixture.submitHomeRun({ replacesHomeRunId: id });
        await server.runJobs();
        const { body } = await server.request(fixture.account).get('/submissions');
        expect(body.items).toMatchObject([{ id: replacement.id, status: 'pending', media: [{ id: fixture.input.mediaIds[0] }] }]);
        expect(await listStoredFiles()).toHaveLength(2);
    });

    test('with a new photo keeps the check-in and the witness', async () => {
        await fixture.confirmWitness(id);
        await rejectSubmission();
        const replacement = await fixture.submitHomeRun({ replacesHomeRunId: id, ...(await changes.media()) });
        expect(replacement).toMatchObject({ verified: true, witness: { state: 'confirmed' } });
    });

    test('with new pins needs a new witness', async () => {
        await fixture.confirmWitness(id);
        await rejectSubmission();
        const replacement = await fixture.submitHomeRun({ replacesHomeRunId: id, ...changes.pins() });
        expect(replacement).toMatchObject({
            checkedIn: true,
            verified: false,
            witness: { state: 'none', remainingRequestCount: 3 },
        });
    });

    test('succeeds after its owner has deleted it', async () => {
        await rejectSubmission();
        await server.request(fixture.account).delete(`/homeruns/${id}`).expect(204);
        await fixture.postHomeRun({ replacesHomeRunId: id, ...(await changes.media()) }).expect(201);
    });

    test('is refused while it is pending', async () => {
        expect((await fixture.postHomeRun({ replacesHomeRunId: id })).body.code).toBe('home_run_not_editable');
    });
});

describe('deleting', () => {
    test('removes an approved home run and its files', async () => {
        await runTransition(server, approveHomeRun, id);
        await server.request(fixture.account).delete(`/homeruns/${id}`).expect(204);
        await server.request(fixture.account).get(`/submissions/${id}`).expect(404);
        await server.runJobs();
        expect(await listStoredFiles()).toEqual([]);
    });

    test("is refused for another account's home run", async () => {
        await server
            .request(await createAccount(server))
            .delete(`/homeruns/${id}`)
            .expect(404);
    });
});
