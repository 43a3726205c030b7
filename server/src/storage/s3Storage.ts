import { open } from 'node:fs/promises';
import type { Readable } from 'node:stream';

import { DeleteObjectCommand, GetObjectCommand, NoSuchKey, PutObjectCommand, S3Client } from '@aws-sdk/client-s3';

import { createStorageError, type MediaStorage } from './mediaStorage.ts';

const CONNECTION_TIMEOUT_MS = 3_000;
const DEFAULT_IDLE_TIMEOUT_MS = 15_000;
const MAX_ATTEMPT_COUNT = 2;
/** Each download holds a socket for as long as its client reads; the default of 50 would queue the others. */
const AGENT_OPTIONS = { maxSockets: 1024 };

interface S3StorageOptions {
    endpoint: string;
    region: string;
    bucket: string;
    accessKeyId: string;
    secretAccessKey: string;
    /** How long a request may transfer no byte. */
    idleTimeoutMs?: number;
}

function createClient({ endpoint, region, accessKeyId, secretAccessKey, idleTimeoutMs }: S3StorageOptions): S3Client {
    return new S3Client({
        endpoint,
        region,
        // Explicit values keep the SDK from querying an instance metadata service.
        credentials: { accessKeyId, secretAccessKey },
        defaultsMode: 'standard',
        // Path-style addresses without checksum trailers are what S3-compatible stores have in common.
        forcePathStyle: true,
        requestChecksumCalculation: 'WHEN_REQUIRED',
        responseChecksumValidation: 'WHEN_REQUIRED',
        maxAttempts: MAX_ATTEMPT_COUNT,
        requestHandler: {
            connectionTimeout: CONNECTION_TIMEOUT_MS,
            socketTimeout: idleTimeoutMs ?? DEFAULT_IDLE_TIMEOUT_MS,
            httpAgent: AGENT_OPTIONS,
            httpsAgent: AGENT_OPTIONS,
        },
    });
}

export function createS3Storage(options: S3StorageOptions): MediaStorage {
    const client = createClient(options);
    const { bucket } = options;
    return {
        // One streamed request is atomic, whereas a crash during a multipart upload leaves its parts in the bucket.
        async put(key, sourcePath) {
            const file = await open(sourcePath);
            try {
                const { size } = await file.stat();
                await client.send(
                    new PutObjectCommand({ Bucket: bucket, Key: key, Body: file.createReadStream(), ContentLength: size })
                );
            } catch (error) {
                throw createStorageError(error);
            } finally {
                await file.close();
            }
        },

        async get(key, range) {
            try {
                const rangeHeader = range && `bytes=${range.start}-${range.end}`;
                const object = await client.send(new GetObjectCommand({ Bucket: bucket, Key: key, Range: rangeHeader }));
                return { stream: object.Body as Readable, byteCount: Number(object.ContentLength) };
            } catch (error) {
                if (error instanceof NoSuchKey) return undefined;
                throw createStorageError(error);
            }
        },

        async delete(key) {
            try {
                await client.send(new DeleteObjectCommand({ Bucket: bucket, Key: key }));
            } catch (error) {
                throw createStorageError(error);
            }
        },
    };
}
