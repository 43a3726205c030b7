import { randomUUID } from 'node:crypto';

import { CreateBucketCommand, DeleteBucketCommand, DeleteObjectCommand, ListObjectsV2Command, S3Client } from '@aws-sdk/client-s3';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { z } from 'zod';

import { parseEnvironment } from '../../src/config/config.ts';
import { createS3Storage } from '../../src/storage/s3Storage.ts';
import { createAccount } from '../support/factories.ts';
import { createVideo, runFfprobe } from '../support/mediaFixtures.ts';
import { testStorageContract } from '../support/storageContract.ts';
import { useTestServer } from '../support/testServer.ts';
import { downloadMedia, uploadAndConvert } from '../support/uploads.ts';
import { findFreePort } from './support/ports.ts';

const environmentSchema = z.object({
    S3_TEST_ENDPOINT: z.url(),
    S3_TEST_ACCESS_KEY_ID: z.string().default('test-access-key'),
    S3_TEST_SECRET_ACCESS_KEY: z.string().default('test-secret-key'),
});
const environment = parseEnvironment(environmentSchema, process.env);

const bucket = `bigfly-test-${randomUUID()}`;
const credentials = { accessKeyId: environment.S3_TEST_ACCESS_KEY_ID, secretAccessKey: environment.S3_TEST_SECRET_ACCESS_KEY };
const location = { endpoint: environment.S3_TEST_ENDPOINT, region: 'us-east-1' };
const client = new S3Client({ ...location, credentials, forcePathStyle: true, defaultsMode: 'standard' });

async function listKeys(prefix = '') {
    const { Contents = [] } = await client.send(new ListObjectsV2Command({ Bucket: bucket, Prefix: prefix }));
    return Contents.map(({ Key }) => Key);
}

beforeAll(() => client.send(new CreateBucketCommand({ Bucket: bucket })));

afterAll(async () => {
    for (const key of await listKeys()) await client.send(new DeleteObjectCommand({ Bucket: bucket, Key: key }));
    await client.send(new DeleteBucketCommand({ Bucket: bucket }));
});

describe('the S3 driver', () => {
    const options = { ...location, ...credentials, bucket };
    const storage = createS3Storage(options);
    testStorageContract(
        () => storage,
        async () => createS3Storage({ ...options, endpoint: `http://127.0.0.1:${await findFreePort()}` })
    );
});

describe('a server with S3_BUCKET', () => {
    const server = useTestServer({
        environment: {
            S3_BUCKET: bucket,
            S3_ENDPOINT: location.endpoint,
            S3_ACCESS_KEY_ID: credentials.accessKeyId,
            S3_SECRET_ACCESS_KEY: credentials.secretAccessKey,
        },
    });

    test('converts and serves a video', async () => {
        const account = await createAccount(server);
        const id = await uploadAndConvert(server, account, await createVideo());
        expect((await runFfprobe(await downloadMedia(server, account, id))).streams[0].codec_name).toBe('h264');
    });

    test('keeps only the converted files', async () => {
        const id = await uploadAndConvert(server, await createAccount(server), await createVideo());
        const prefix = `${id.slice(0, 2)}/${id}`;
        expect(await listKeys(prefix)).toEqual([`${prefix}.content`, `${prefix}.thumbnail`]);
    });
});
