import { randomBytes, randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';

import { expect, test } from 'vitest';

import { withTemporaryDirectory } from '../../src/media/temporaryDirectory.ts';
import type { ByteRange, MediaStorage } from '../../src/storage/mediaStorage.ts';

export function putBytes(storage: MediaStorage, bytes: Buffer, key = `ab/${randomUUID()}.content`) {
    return withTemporaryDirectory(async (directory) => {
        const sourcePath = path.join(directory, 'source');
        await writeFile(sourcePath, bytes);
        await storage.put(key, sourcePath);
        return key;
    });
}

/** Declares the tests that every driver passes. `getUnavailableStorage` returns a driver whose store cannot be used. */
export function testStorageContract(
    getStorage: () => MediaStorage,
    getUnavailableStorage: () => MediaStorage | Promise<MediaStorage>
) {
    async function readBytes(key: string, range?: ByteRange) {
        const { stream, byteCount } = await getStorage().get(key, range);
        const bytes = await buffer(stream);
        expect(byteCount).toBe(bytes.length);
        return bytes;
    }

    test('get returns the bytes of put', async () => {
        const bytes = randomBytes(12 * 1024 * 1024);
        expect((await readBytes(await putBytes(getStorage(), bytes))).equals(bytes)).toBe(true);
    });

    test('get returns an inclusive range', async () => {
        const key = await putBytes(getStorage(), Buffer.from('0123456789'));
        expect(String(await readBytes(key, { start: 2, end: 4 }))).toBe('234');
    });

    test('put replaces an existing key', async () => {
        const key = await putBytes(getStorage(), Buffer.from('first value'));
        await putBytes(getStorage(), Buffer.from('second'), key);
        expect(String(await readBytes(key))).toBe('second');
    });

    test.each([undefined, { start: 0, end: 1 }])('get of a missing key with the range %j returns undefined', async (range) => {
        expect(await getStorage().get('ab/missing', range)).toBeUndefined();
    });

    test('delete removes only its key', async () => {
        const key = await putBytes(getStorage(), Buffer.from('deleted'));
        const otherKey = await putBytes(getStorage(), Buffer.from('kept'));
        await getStorage().delete(key);
        expect([await getStorage().get(key), String(await readBytes(otherKey))]).toEqual([undefined, 'kept']);
    });

    test('delete of a missing key succeeds', async () => {
        await expect(getStorage().delete('cd/missing')).resolves.toBeUndefined();
    });

    test.each([
        ['put', (storage) => putBytes(storage, Buffer.from('value'))],
        ['get', (storage) => storage.get('ab/key')],
        ['delete', (storage) => storage.delete('ab/key')],
    ])('%s on an unavailable store gives 503', async (_name, runOperation) => {
        await expect(runOperation(await getUnavailableStorage())).rejects.toMatchObject({ status: 503 });
    });
}
