import sharp from 'sharp';
import { beforeEach, describe, expect, test } from 'vitest';

import { MAX_PHOTO_BYTES, MAX_VIDEO_BYTES } from '../../src/domain/index.ts';
import { MAX_ACTIVE_UPLOAD_COUNT } from '../../src/media/activeUploads.ts';
import { UPLOAD_QUOTA, VIDEO_QUOTA } from '../../src/services/media/uploads.service.ts';
import { consumeRateLimit } from '../../src/services/rateLimits.service.ts';
import { createAccount } from '../support/factories.ts';
import { createImage, createJpeg, createVideo, readHeic } from '../support/mediaFixtures.ts';
import { startUpload } from '../support/partialUpload.ts';
import { useTestServer } from '../support/testServer.ts';
import { postMedia, useFileListing } from '../support/uploads.ts';

const POLL_OPTIONS = { timeout: 20_000 };

const listFiles = useFileListing();
const server = useTestServer();
let account;

beforeEach(async () => {
    account = await createAccount(server);
});

function padBytes(bytes, byteCount) {
    return Buffer.concat([bytes], byteCount);
}

function truncateBytes(bytes) {
    return bytes.subarray(0, bytes.length * 0.8);
}

/** Rewrites the size in the frame header, so that the test does not encode 100 megapixels. */
async function createOversizedJpeg() {
    const jpeg = await createJpeg();
    const heightOffset = jpeg.indexOf('ffc0', 0, 'hex') + 5;
    jpeg.writeUInt16BE(10_000, heightOffset);
    jpeg.writeUInt16BE(10_001, heightOffset + 2);
    return jpeg;
}

function createNoisyJpeg() {
    const noise = { type: 'gaussian', mean: 128, sigma: 30 } as const;
    return sharp({ create: { width: 256, height: 256, channels: 3, background: 'gray', noise } })
        .jpeg()
        .toBuffer();
}

test.each([
    ['an empty file', 400, 'media_missing', () => Buffer.alloc(0)],
    ['text', 415, 'media_type_unsupported', () => Buffer.from('not a photo')],
    ['a GIF', 415, 'media_type_unsupported', () => createImage().gif().toBuffer()],
    ['an SVG', 415, 'media_type_unsupported', () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
    ['an MP4 with only sound', 415, 'media_type_unsupported', () => createVideo({ outputArguments: ['-vn'] })],
    ['a truncated JPEG', 422, 'media_corrupt', async () => truncateBytes(await createNoisyJpeg())],
    ['a HEIC without its header boxes', 422, 'media_corrupt', async () => (await readHeic()).subarray(0, 60)],
    ['a video without an index', 422, 'media_corrupt', async () => (await createVideo()).subarray(0, 1000)],
    [
        'a truncated faststart video',
        422,
        'media_corrupt',
        async () => truncateBytes(await createVideo({ outputArguments: ['-movflags', 'faststart'] })),
    ],
    ['a video of 62 s', 422, 'video_too_long', () => createVideo({ durationS: 62 })],
    ['a photo of more than 100 megapixels', 413, 'photo_too_many_pixels', createOversizedJpeg],
    ['a photo one byte over the limit', 413, 'photo_too_large', async () => padBytes(await createJpeg(), MAX_PHOTO_BYTES + 1)],
])('%s gets %i %s and leaves no file', async (_name, status, code, createBytes) => {
    const upload = startUpload(server.httpServer.address().port, account, Buffer.alloc(0));
    upload.finish(await createBytes());
    expect(await upload.outcome).toMatchObject({ status, body: { code } });
    expect(await listFiles()).toEqual([]);
});

test('a photo of exactly the size limit is accepted', async () => {
    await postMedia(server, account, padBytes(await createJpeg(), MAX_PHOTO_BYTES)).expect(201);
});

describe('before the body has arrived', () => {
    async function getEarlyResponse(firstBytes, fileSize) {
        return (await startUpload(server.httpServer.address().port, account, padBytes(firstBytes, 8192), { fileSize }).outcome)
            .body;
    }

    test('an oversized video is refused', async () => {
        expect(await getEarlyResponse(await createVideo(), 2 * MAX_VIDEO_BYTES)).toMatchObject({ code: 'video_too_large' });
    });

    test('an oversized photo is refused', async () => {
        expect(await getEarlyResponse(await createJpeg(), 2 * MAX_PHOTO_BYTES)).toMatchObject({ code: 'photo_too_large' });
    });

    test('an unsupported type is refused', async () => {
        expect(await getEarlyResponse(Buffer.from('%PDF-1.7'), MAX_PHOTO_BYTES)).toMatchObject({ code: 'media_type_unsupported' });
    });

    test('an upload past the daily quota is refused with the time to wait', async () => {
        await consumeRateLimit(server.context, UPLOAD_QUOTA, account.id, UPLOAD_QUOTA.points);
        const problem = await getEarlyResponse(await createJpeg(), MAX_PHOTO_BYTES);
        expect(problem).toMatchObject({ code: 'upload_quota_exceeded', retryAfterS: expect.any(Number) });
    });
});

describe('with the most uploads in progress', () => {
    let uploads;

    beforeEach(async () => {
        const firstBytes = padBytes(await createJpeg(), 8192);
        const { port } = server.httpServer.address();
        uploads = Array.from({ length: MAX_ACTIVE_UPLOAD_COUNT }, () => startUpload(port, account, firstBytes));
        await expect.poll(listFiles, POLL_OPTIONS).toHaveLength(MAX_ACTIVE_UPLOAD_COUNT);
        return abortUploads;
    });

    async function abortUploads() {
        uploads.forEach((upload) => upload.abort());
        await expect.poll(listFiles, POLL_OPTIONS).not.toContain('original');
    }

    test('another upload of the account gets 429', async () => {
        await postMedia(server, account, await createJpeg()).expect(429);
    });

    test('another account can upload', async () => {
        await postMedia(server, await createAccount(server), await createJpeg()).expect(201);
    });

    test('the account can upload again after they are aborted', async () => {
        await abortUploads();
        await expect.poll(async () => (await postMedia(server, account, await createJpeg())).status, POLL_OPTIONS).toBe(201);
    });
});

test('the video quota refuses videos but not photos', async () => {
    await consumeRateLimit(server.context, VIDEO_QUOTA, account.id, VIDEO_QUOTA.points);
    await postMedia(server, account, await createVideo()).expect(429);
    await postMedia(server, account, await createJpeg()).expect(201);
});

test('a request without a file gets media_missing', async () => {
    const { body } = await server.request(account).post('/media').send({ file: 'photo.jpg' }).expect(400);
    expect(body.code).toBe('media_missing');
});

test('a request with two files is refused and leaves no file', async () => {
    const jpeg = await createJpeg();
    await postMedia(server, account, jpeg).attach('file', jpeg, 'second.jpg').expect(400);
    expect(await listFiles()).toEqual([]);
});

test('a multipart body without a boundary is a client error', async () => {
    await server.request(account).post('/media').set('Content-Type', 'multipart/form-data').send('text').expect(400);
});
