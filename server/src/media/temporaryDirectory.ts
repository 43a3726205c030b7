import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { ApiError } from '../errors.ts';

const DIRECTORY_NAME_PATTERN = /^bigfly-upload-(\d+)-/;
/** Longer than any upload or conversion, so an older directory belongs to a process that crashed. */
const MAX_DIRECTORY_AGE_MS = 2 * 60 * 60 * 1000;

export async function deleteStaleTemporaryDirectories(): Promise<void> {
    for (const name of await readdir(tmpdir())) {
        const createdAtMs = Number(DIRECTORY_NAME_PATTERN.exec(name)?.[1]);
        if (Date.now() - createdAtMs > MAX_DIRECTORY_AGE_MS) await rm(path.join(tmpdir(), name), { recursive: true, force: true });
    }
}

async function createTemporaryDirectory(): Promise<string> {
    try {
        // The scheduled cleanup runs on one worker and cannot reach the disks of other hosts.
        await deleteStaleTemporaryDirectories();
        return await mkdtemp(path.join(tmpdir(), `bigfly-upload-${Date.now()}-`));
    } catch (error) {
        throw new ApiError('service_unavailable', 'the temporary directory is not writable', { cause: error });
    }
}

/** Calls `callback` with a new private directory and removes it afterwards. */
export async function withTemporaryDirectory<Result>(callback: (directory: string) => Promise<Result>): Promise<Result> {
    const directory = await createTemporaryDirectory();
    try {
        return await callback(directory);
    } finally {
        await rm(directory, { recursive: true, force: true });
    }
}
