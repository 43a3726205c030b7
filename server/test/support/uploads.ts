import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { afterAll, beforeAll, vi } from 'vitest';

import { storePhoto } from '../../src/services/media/uploads.service.ts';
import { createJpeg } from './mediaFixtures.ts';
import type { TestServer } from './testServer.ts';

/** The name and the type are wrong on purpose: the server must not use them. */
export function postMedia(server: TestServer, account: { token: string }, bytes: Buffer) {
    return server.request(account).post('/media').attach('file', bytes, { filename: 'file.txt', contentType: 'text/plain' });
}

export async function downloadMedia(
    server: TestServer,
    account: { token: string },
    mediaId: string,
    variant = 'content'
): Promise<Buffer> {
    return (await server.request(account).get(`/media/${mediaId}/${variant}`).responseType('blob').expect(200)).body;
}

/** Uploads `bytes`, runs the conversion and returns the id. */
export async function uploadAndConvert(server: TestServer, account: { token: string }, bytes: Buffer): Promise<string> {
    const { body } = await postMedia(server, account, bytes).expect(201);
    await server.runJobs();
    return body.id;
}

export async function createPhotoId(server: TestServer, account: { id: string }) {
    return (await storePhoto(server.context, { accountId: account.id }, await createJpeg())).id;
}

export async function listFileNames(directory: string) {
    const entries = await readdir(directory, { recursive: true, withFileTypes: true });
    return entries
        .filter((entry) => entry.isFile())
        .map((entry) => entry.name)
        .sort();
}

/**
 * Gives the calling file its own temporary directory, which then also holds the test server's MEDIA_DIRECTORY.
 * Returns a function that lists every stored and temporary file.
 */
export function useFileListing() {
    beforeAll(async () => {
        vi.stubEnv('TMPDIR', await mkdtemp(path.join(tmpdir(), 'bigfly-test-')));
    });
    afterAll(async () => {
        await rm(tmpdir(), { recursive: true, force: true });
        vi.unstubAllEnvs();
    });
    return () => listFileNames(tmpdir());
}
