import { rename, rm, writeFile } from 'node:fs/promises';

import { expect, test } from 'vitest';

import { createJpeg, createVideo } from '../support/mediaFixtures.ts';
import { getExpectedFileNames, useDeployment } from './support/deployment.ts';
import { POLL_OPTIONS } from './support/serverProcess.ts';

const deployment = useDeployment();

/** Puts a regular file in place of the media directory, because root ignores permission bits. */
async function disableStorage() {
    const directory = deployment.context.config.MEDIA_DIRECTORY;
    await rename(directory, `${directory}.moved`);
    await writeFile(directory, '');
    return async function restoreStorage() {
        await rm(directory);
        await rename(`${directory}.moved`, directory);
    };
}

test('while the storage is unwritable, uploads get 503 and other requests succeed', async () => {
    const [first, second] = deployment.servers;
    const { body } = await deployment.postMedia(first, await createJpeg()).expect(201);
    await disableStorage();

    await deployment
        .postMedia(first, await createJpeg())
        .expect(503)
        .expect('Retry-After', /^\d+$/);
    await deployment.postMedia(second, await createVideo()).expect(503);
    await deployment.postHomeRun(second, body.id).expect(201);
});

test('once the storage is writable again, a retry stores the upload once', async () => {
    const [first] = deployment.servers;
    const restoreStorage = await disableStorage();
    await deployment.postMedia(first, await createJpeg(), 'key').expect(503);
    await restoreStorage();

    const { body } = await deployment.postMedia(first, await createJpeg(), 'key').expect(201);
    await deployment.waitForJobs();
    expect(await deployment.listIds('media')).toEqual([body.id]);
    expect(await deployment.listStoredFiles()).toEqual(getExpectedFileNames([body.id]));
});

test('a purge that the storage refuses finishes once it is writable again', async () => {
    const [first] = deployment.servers;
    await deployment.submitHomeRun(first);
    const restoreStorage = await disableStorage();
    await first.request(deployment.account).delete('/account').expect(204);
    const failedJobQuery = 'SELECT FROM graphile_worker.jobs WHERE last_error IS NOT NULL';
    await expect.poll(async () => (await deployment.context.pool.query(failedJobQuery)).rowCount, POLL_OPTIONS).toBeGreaterThan(0);
    await restoreStorage();

    await deployment.waitForJobs();
    expect(await deployment.listIds('accounts')).toEqual([]);
    expect(await deployment.listStoredFiles()).toEqual([]);
});
