import { copyFile, mkdir, open, rename, rm, stat } from 'node:fs/promises';
import path from 'node:path';

import { createStorageError, type MediaStorage } from './mediaStorage.ts';

/** The name is fixed, so that `delete` also removes what a crash during `put` left. */
function getPartialPath(filePath: string): string {
    return `${filePath}.partial`;
}

async function flushToDisk(fileOrDirectoryPath: string): Promise<void> {
    const handle = await open(fileOrDirectoryPath, 'r');
    await handle.sync().finally(() => handle.close());
}

async function copyAtomically(sourcePath: string, filePath: string): Promise<void> {
    const partialPath = getPartialPath(filePath);
    await mkdir(path.dirname(filePath), { recursive: true });
    await copyFile(sourcePath, partialPath);
    await flushToDisk(partialPath);
    await rename(partialPath, filePath);
    await flushToDisk(path.dirname(filePath));
}

export function createDiskStorage(directory: string): MediaStorage {
    return {
        async put(key, sourcePath) {
            try {
                await copyAtomically(sourcePath, path.join(directory, key));
            } catch (error) {
                throw createStorageError(error);
            }
        },

        async get(key, range) {
            try {
                const filePath = path.join(directory, key);
                const byteCount = range ? range.end - range.start + 1 : (await stat(filePath)).size;
                return { stream: (await open(filePath)).createReadStream(range), byteCount };
            } catch (error) {
                if ((error as NodeJS.ErrnoException).code === 'ENOENT') return undefined;
                throw createStorageError(error);
            }
        },

        async delete(key) {
            try {
                const filePath = path.join(directory, key);
                await rm(getPartialPath(filePath), { force: true });
                await rm(filePath, { force: true });
            } catch (error) {
                throw createStorageError(error);
            }
        },
    };
}
