import { describe, expect, test, vi } from 'vitest';

import { createReviewer } from '../support/factories.ts';
import { createJpeg, createVideo } from '../support/mediaFixtures.ts';
import { startUpload } from '../support/partialUpload.ts';
import { getExpectedFileNames, useDeployment } from './support/deployment.ts';
import { POLL_OPTIONS } from './support/serverProcess.ts';

const deployment = useDeployment();

/** Sends `request` now, and resolves to its status or to the code of its connection error. */
function sendRequest(request) {
    return request.then(
        ({ status }) => status,
        ({ code }) => code
    );
}

async function expectOnlyUpload(mediaId) {
    await deployment.waitForJobs();
    expect(await deployment.listIds('media')).toEqual([mediaId]);
    expect(await deployment.listStoredFiles()).toEqual(getExpectedFileNames([mediaId]));
}

describe('when a process is killed', () => {
    test('while it receives an upload, a retry stores it once', async () => {
        const [first, second] = deployment.servers;
        const jpeg = Buffer.concat([await createJpeg()], 200_000);
        const upload = startUpload(first.port, deployment.account, jpeg.subarray(0, 100_000), {
            fileSize: jpeg.length,
            idempotencyKey: 'key',
        });
        await deployment.waitForUploadStart();
        await first.kill();

        expect(await upload.outcome).toHaveProperty('error');
        await expectOnlyUpload((await deployment.postMedia(second, jpeg, 'key').expect(201)).body.id);
    });

    test('between the files and the row of an upload, those files are removed', async () => {
        const jpeg = await createJpeg();
        const pause = await deployment.pauseBefore('INSERT', 'media');
        const outcome = sendRequest(deployment.postMedia(deployment.servers[0], jpeg, 'key'));
        const remainingServer = await deployment.killPausedServer(pause);

        expect(await outcome).toBe('ECONNRESET');
        expect(await deployment.listStoredFiles()).toHaveLength(2);
        await expectOnlyUpload((await deployment.postMedia(remainingServer, jpeg, 'key').expect(201)).body.id);
    });

    test('during a conversion, the other process finishes it', async () => {
        const pause = await deployment.pauseBefore('UPDATE', 'media');
        const { body } = await deployment.postMedia(deployment.servers[0], await createVideo()).expect(201);
        const remainingServer = await deployment.killPausedServer(pause);

        await expectOnlyUpload(body.id);
        await remainingServer.request(deployment.account).get(`/media/${body.id}/content`).expect(200);
    });

    test('during an approval, a retry gives one ranked home run, one decision and one push', async () => {
        const [first] = deployment.servers;
        const reviewer = await createReviewer(deployment);
        await first.request(deployment.account).post('/devices').send({ token: 'device-token', platform: 'ios' }).expect(204);
        const { id, revision } = await deployment.submitHomeRun(first);
        const postApproval = (server) => server.request(reviewer).post(`/review/homeruns/${id}/approve`).send({ revision });
        const pause = await deployment.pauseBefore('INSERT', 'distance_counts');
        const outcome = sendRequest(postApproval(first));
        const remainingServer = await deployment.killPausedServer(pause);

        expect(await outcome).toBe('ECONNRESET');
        await postApproval(remainingServer).expect(204);
        await deployment.waitForJobs();
        expect((await remainingServer.request().get('/leaderboard?division=12U')).body.items).toMatchObject([{ id, rank: 1 }]);
        expect(await deployment.db.selectFrom('distanceCounts').select('homeRunCount').distinct().execute()).toEqual([
            { homeRunCount: 1 },
        ]);
        expect(await deployment.db.selectFrom('reviewDecisions').selectAll().execute()).toHaveLength(1);
        expect(deployment.gatewayRequests).toHaveLength(1);
    });

    test('during a purge, the other process finishes it', async () => {
        const [first] = deployment.servers;
        await deployment.submitHomeRun(first);
        const pause = await deployment.pauseBefore('DELETE', 'media');
        await first.request(deployment.account).delete('/account').expect(204);
        await deployment.killPausedServer(pause);

        await deployment.waitForJobs();
        expect(await deployment.listIds('accounts')).toEqual([]);
        expect(await deployment.listStoredFiles()).toEqual([]);
    });
});

test('a process that is stopped during an upload finishes it and exits with status 0', async () => {
    const [first] = deployment.servers;
    const upload = startUpload(first.port, deployment.account, Buffer.concat([await createJpeg()], 100_000));
    await deployment.waitForUploadStart();
    const exitCode = first.stop();
    await vi.waitFor(() => expect(first.request().get('/health/live')).rejects.toThrow('ECONNREFUSED'), POLL_OPTIONS);
    upload.finish(Buffer.alloc(0));

    expect(await upload.outcome).toMatchObject({ status: 201 });
    expect(await exitCode).toBe(0);
});
