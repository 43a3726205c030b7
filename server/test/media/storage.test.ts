import { once } from 'node:events';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { describe, expect, onTestFinished, test } from 'vitest';

import { createDiskStorage } from '../../src/storage/diskStorage.ts';
import { createS3Storage } from '../../src/storage/s3Storage.ts';
import { putBytes, testStorageContract } from '../support/storageContract.ts';
import { useFileListing } from '../support/uploads.ts';

const listFiles = useFileListing();

describe('the disk driver', () => {
    const getStorage = () => createDiskStorage(path.join(tmpdir(), 'storage'));
    // A path below a regular file is unusable for root too.
    testStorageContract(getStorage, () => createDiskStorage(fileURLToPath(import.meta.url)));

    test('delete removes the partial file of an interrupted put', async () => {
        await putBytes(getStorage(), Buffer.from('value'), 'ab/interrupted.partial');
        await getStorage().delete('ab/interrupted');
        expect(await listFiles()).not.toContain('interrupted.partial');
    });
});

test.each([
    ['put', (storage) => putBytes(storage, Buffer.from('value'))],
    ['get', (storage) => storage.get('ab/key')],
    ['delete', (storage) => storage.delete('ab/key')],
])('%s of the S3 driver gives 503 when the store never responds', async (_name, runOperation) => {
    const unresponsiveServer = createServer(() => {}).listen(0, '127.0.0.1');
    onTestFinished(() => unresponsiveServer.close().closeAllConnections());
    await once(unresponsiveServer, 'listening');
    const endpoint = `http://127.0.0.1:${unresponsiveServer.address().port}`;
    const options = {
        endpoint,
        region: 'us-east-1',
        bucket: 'media',
        accessKeyId: 'key',
        secretAccessKey: 'secret',
        idleTimeoutMs: 100,
    };
    await expect(runOperation(createS3Storage(options))).rejects.toMatchObject({ status: 503 });
});
