import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';

import { expect, test } from 'vitest';

import { createJpeg, createVideo } from '../support/mediaFixtures.ts';
import { getExpectedFileNames, useDeployment } from './support/deployment.ts';
import { POLL_OPTIONS } from './support/serverProcess.ts';

const CLIENT_COUNT = 4;
const SUBMISSIONS_PER_CLIENT = 8;
const MAX_ATTEMPT_COUNT = 200;
const RETRY_DELAY_MS = 250;

const deployment = useDeployment();

/** Clients that upload a photo and submit a home run, retrying each 503 on the other process with the same key. */
function startLoad() {
    const statuses = new Set();
    const acknowledgedIds = { media: [], homeRuns: [] };

    async function sendUntilCreated(createRequest, clientIndex) {
        for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt++) {
            const { status, body } = await createRequest(deployment.servers[(clientIndex + attempt) % 2]);
            statuses.add(status);
            if (status === 201) return body.id;
            expect(body).toMatchObject({ code: 'service_unavailable' });
            await setTimeout(RETRY_DELAY_MS);
        }
        throw new Error(`The service did not resume within ${MAX_ATTEMPT_COUNT} attempts`);
    }

    async function runClient(clientIndex) {
        const jpeg = await createJpeg();
        for (let count = 0; count < SUBMISSIONS_PER_CLIENT; count++) {
            const idempotencyKey = randomUUID();
            const mediaId = await sendUntilCreated((server) => deployment.postMedia(server, jpeg, idempotencyKey), clientIndex);
            acknowledgedIds.media.push(mediaId);
            acknowledgedIds.homeRuns.push(await sendUntilCreated((server) => deployment.postHomeRun(server, mediaId), clientIndex));
        }
    }

    const results = Promise.allSettled(Array.from({ length: CLIENT_COUNT }, (_value, clientIndex) => runClient(clientIndex)));
    return { statuses, acknowledgedIds, results };
}

test.each(['fast', 'immediate'] as const)(
    'a restart of PostgreSQL in %s mode under load loses and duplicates no write',
    async (mode) => {
        const { statuses, acknowledgedIds, results } = startLoad();
        await expect
            .poll(() => acknowledgedIds.homeRuns.length, { ...POLL_OPTIONS, interval: 5 })
            .toBeGreaterThanOrEqual(CLIENT_COUNT);
        await deployment.cluster.stop(mode);
        await expect.poll(() => [...statuses], POLL_OPTIONS).toContain(503);
        await deployment.cluster.start();

        expect(await results).toEqual(Array(CLIENT_COUNT).fill({ status: 'fulfilled', value: undefined }));
        await deployment.waitForJobs();
        expect(await deployment.listIds('homeRuns')).toEqual(acknowledgedIds.homeRuns.sort());
        expect(await deployment.listIds('media')).toEqual(acknowledgedIds.media.sort());
        expect(await deployment.listStoredFiles()).toEqual(getExpectedFileNames(acknowledgedIds.media));
    }
);

test('without PostgreSQL, a process is live but not ready, and reads get 503', async () => {
    const [first] = deployment.servers;
    await deployment.cluster.stop('immediate');
    const responses = await Promise.all(
        ['/health/live', '/health/ready', '/leaderboard?division=12U'].map((path) => first.request().get(path))
    );
    expect(responses.map(({ status }) => status)).toEqual([200, 503, 503]);
});

test('a worker that loses PostgreSQL during a conversion finishes it after the restart', async () => {
    const [first, second] = deployment.servers;
    await second.kill();
    const pause = await deployment.pauseBefore('UPDATE', 'media');
    const { body } = await deployment.postMedia(first, await createVideo()).expect(201);
    await pause.waitForPausedServer();
    await deployment.cluster.stop('immediate');
    pause.resume();
    await deployment.cluster.start();

    await deployment.waitForJobs();
    await first.request(deployment.account).get(`/media/${body.id}/content`).expect(200);
});
