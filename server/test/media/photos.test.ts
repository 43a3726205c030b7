import { randomBytes } from 'node:crypto';

import sharp from 'sharp';
import { beforeEach, describe, expect, test } from 'vitest';

import { createAccount } from '../support/factories.ts';
import { CAMERA_NAME, createImage, createLocatedImage, getDominantChannel, readHeic } from '../support/mediaFixtures.ts';
import { useTestServer } from '../support/testServer.ts';
import { downloadMedia, postMedia, uploadAndConvert, useFileListing } from '../support/uploads.ts';

const listFiles = useFileListing();
const server = useTestServer();
let account;

beforeEach(async () => {
    account = await createAccount(server);
});

async function convertImage(bytes, variant = 'content') {
    return downloadMedia(server, account, await uploadAndConvert(server, account, bytes), variant);
}

describe.each(['jpeg', 'png', 'webp'] as const)('a %s upload', (format) => {
    test('is ready in the response', async () => {
        const { body } = await postMedia(server, account, await createLocatedImage(format)).expect(201);
        expect(body).toMatchObject({ kind: 'photo', status: 'ready', failureCode: null });
    });

    test.each(['content', 'thumbnail'])('has a JPEG without metadata as its %s', async (variant) => {
        const original = await createLocatedImage(format);
        expect(original.includes(CAMERA_NAME)).toBe(true);
        const metadata = await sharp(await convertImage(original, variant)).metadata();
        expect([metadata.format, metadata.exif, metadata.xmp, metadata.icc]).toEqual(['jpeg', undefined, undefined, undefined]);
    });
});

test('the EXIF orientation is applied to the pixels', async () => {
    const content = await convertImage(await createImage().withMetadata({ orientation: 6 }).jpeg().toBuffer());
    expect([await getDominantChannel(content, 16, 8), await getDominantChannel(content, 16, 56)]).toEqual(['red', 'blue']);
});

test.each([
    ['content', 2048],
    ['thumbnail', 640],
])('the %s of a large photo is %i pixels wide', async (variant, width) => {
    const image = await convertImage(await createImage(3000, 1500).jpeg().toBuffer(), variant);
    expect(await sharp(image).metadata()).toMatchObject({ width, height: width / 2 });
});

test('transparent pixels become white', async () => {
    const png = await sharp({ create: { width: 8, height: 8, channels: 4, background: '#0000' } })
        .png()
        .toBuffer();
    const pixels = await sharp(await convertImage(png))
        .raw()
        .toBuffer();
    expect(Math.min(...pixels)).toBe(255);
});

test('a PNG whose metadata fills the first network chunks is detected', async () => {
    const description = randomBytes(120_000).toString('hex');
    const png = await createImage().withXmp(`<x:xmpmeta xmlns:x="adobe:ns:meta/">${description}</x:xmpmeta>`).png().toBuffer();
    expect(png.indexOf('IDAT')).toBeGreaterThan(100_000);
    await postMedia(server, account, png).expect(201);
});

describe('a HEIC upload', () => {
    test('is not ready before its job has run', async () => {
        const { body } = await postMedia(server, account, await readHeic()).expect(201);
        expect(body).toMatchObject({ kind: 'photo', status: 'uploading' });
    });

    test('becomes a JPEG of the same picture', async () => {
        const content = await convertImage(await readHeic());
        expect(await sharp(content).metadata()).toMatchObject({ format: 'jpeg', width: 64, height: 32 });
        expect(await getDominantChannel(content, 8, 8)).toBe('red');
    });

    test('does not keep its original', async () => {
        const id = await uploadAndConvert(server, account, await readHeic());
        expect(await listFiles()).toEqual([`${id}.content`, `${id}.thumbnail`]);
    });
});
