import { once } from 'node:events';
import { mkdir, readdir } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { beforeEach, describe, expect, test, vi } from 'vitest';

import { expireUnattachedUploads } from '../../src/services/media/uploads.service.ts';
import { purgeDeleted } from '../../src/services/safety/purge.service.ts';
import { createStorageError } from '../../src/storage/mediaStorage.ts';
import { createAccount } from '../support/factories.ts';
import { createJpeg, createVideo } from '../support/mediaFixtures.ts';
import { startUpload } from '../support/partialUpload.ts';
import { useSubmissionFixture } from '../support/submissions.ts';
import { useTestServer } from '../support/testServer.ts';
import { postMedia, useFileListing } from '../support/uploads.ts';

const DAY_MS = 24 * 60 * 60 * 1000;
const POLL_OPTIONS = { timeout: 20_000 };

const listFiles = useFileListing();
const server = useTestServer();
let account;

beforeEach(async () => {
    account = await createAccount(server);
});

async function postPhoto(idempotencyKey = 'key', owner = account) {
    return postMedia(server, owner, await createJpeg()).set('Idempotency-Key', idempotencyKey);
}

function getUpload(id, owner = account) {
    return server.request(owner).get(`/media/${id}`);
}

/** Calls `hook` before each write of a file whose key ends with `variant`. */
function interceptWrites(variant, hook) {
    const { storage } = server.context;
    async function put(key, sourcePath) {
        if (key.endsWith(variant)) await hook();
        await storage.put(key, sourcePath);
    }
    server.context.storage = { ...storage, put };
}

function failOnce() {
    return vi.fn().mockRejectedValueOnce(createStorageError(new Error('Disk full')));
}

async function deleteAccount() {
    await server.request(account).delete('/account').expect(204);
}

describe('Idempotency-Key', () => {
    test('a repeat returns the first upload', async () => {
        expect((await postPhoto()).body).toEqual((await postPhoto()).body);
    });

    test('concurrent repeats store one upload', async () => {
        const responses = await Promise.all(Array.from({ length: 8 }, () => postPhoto()));
        const { id } = responses[0].body;
        expect(responses.map(({ body }) => body.id)).toEqual(Array(8).fill(id));
        expect(await listFiles()).toEqual([`${id}.content`, `${id}.thumbnail`]);
    });

    test('is scoped to the account', async () => {
        const otherResponse = await postPhoto('key', await createAccount(server));
        expect((await postPhoto()).body.id).not.toBe(otherResponse.body.id);
    });

    test('can be used again after the conversion has failed', async () => {
        await postPhoto();
        await server.db.updateTable('media').set({ status: 'failed' }).execute();
        expect((await postPhoto()).body.status).toBe('ready');
    });
});

test("another account's upload is not found", async () => {
    await getUpload((await postPhoto()).body.id, await createAccount(server)).expect(404);
});

describe('no file remains', () => {
    test('after the client aborts', async () => {
        const upload = startUpload(server.httpServer.address().port, account, Buffer.concat([await createJpeg()], 100_000));
        await expect.poll(listFiles, POLL_OPTIONS).toEqual(['original']);
        upload.abort();
        await expect.poll(listFiles, POLL_OPTIONS).toEqual([]);
    });

    test('after the client aborts before the server reads the body', async () => {
        const requestEvent = once(server.httpServer, 'request');
        const upload = startUpload(server.httpServer.address().port, account, await createJpeg());
        const [, response] = await requestEvent;
        upload.abort();
        await expect.poll(() => response.writableEnded, POLL_OPTIONS).toBe(true);
        expect(await readdir(tmpdir())).toEqual([path.basename(server.context.config.MEDIA_DIRECTORY)]);
    });

    test('after the storage fails between two files', async () => {
        interceptWrites('thumbnail', failOnce());
        expect((await postPhoto()).status).toBe(503);
        await server.runJobs();
        expect(await listFiles()).toEqual([]);
    });

    test('after the account is deleted during an upload', async () => {
        interceptWrites('content', deleteAccount);
        expect((await postPhoto()).status).toBe(401);
        expect(await listFiles()).toEqual([]);
    });

    test('after the account is purged during a conversion', async () => {
        await postMedia(server, account, await createVideo()).expect(201);
        interceptWrites('content', () => deleteAccount().then(() => purgeDeleted(server.context)));
        await server.runJobs();
        expect(await listFiles()).toEqual([]);
    });

    test('in the temporary directory of a process that crashed', async () => {
        const name = `bigfly-upload-${Date.now() - DAY_MS}-abcdef`;
        await mkdir(path.join(tmpdir(), name));
        await postPhoto();
        expect(await readdir(tmpdir())).not.toContain(name);
    });
});

test('a conversion is retried after the storage fails', async () => {
    const { body } = await postMedia(server, account, await createVideo()).expect(201);
    interceptWrites('content', failOnce());
    await server.runJobs();
    expect((await getUpload(body.id)).body.status).toBe('uploading');
    await server.runJobs();
    expect((await getUpload(body.id)).body.status).toBe('ready');
});

describe('expiry', () => {
    const fixture = useSubmissionFixture(server);

    async function expireAfter(dayCount) {
        server.advanceTime(dayCount * DAY_MS);
        await expireUnattachedUploads(server.context);
        await server.runJobs();
    }

    test('an unattached upload is kept for 7 days', async () => {
        await expireAfter(6.9);
        await getUpload(fixture.input.mediaIds[0], fixture.account).expect(200);
    });

    test('an unattached upload is removed after 7 days', async () => {
        await expireAfter(7.1);
        await getUpload(fixture.input.mediaIds[0], fixture.account).expect(404);
        expect(await listFiles()).toEqual([]);
    });

    test('an attached upload does not expire', async () => {
        await fixture.submitHomeRun();
        await expireAfter(7.1);
        expect(await listFiles()).toHaveLength(2);
    });
});
