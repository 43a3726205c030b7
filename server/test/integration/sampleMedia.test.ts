import { readdirSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';
import { beforeAll, describe, expect, test } from 'vitest';
import { z } from 'zod';

import { parseEnvironment, resolveUserPath } from '../../src/config/config.ts';
import { createAccount } from '../support/factories.ts';
import { inspectFile, runFfprobe } from '../support/mediaFixtures.ts';
import { useTestServer } from '../support/testServer.ts';
import { downloadMedia, uploadAndConvert } from '../support/uploads.ts';

const { SAMPLE_DATA_DIRECTORY } = parseEnvironment(z.object({ SAMPLE_DATA_DIRECTORY: z.string() }), process.env);
const MEDIA_DIRECTORY = path.join(resolveUserPath(SAMPLE_DATA_DIRECTORY), 'media');
const FILE_NAMES = readdirSync(MEDIA_DIRECTORY).filter((name) => !name.endsWith('.txt'));

const LOCATION_PATTERN = /GPS|Location/;
const PERSONAL_TAG_PATTERN = /^(Make|Model|Software|Artist|Comment|UserComment|DateTimeOriginal|CreationDate|Android\w+)$/;

const server = useTestServer({ keepData: true });

async function readTags(bytes) {
    const [tags] = await inspectFile(bytes, 'exiftool', ['-json', '-n', '-extractEmbedded']);
    return tags;
}

function getDisplayedAspectRatio({ ImageWidth, ImageHeight, Orientation, Rotation }) {
    const isSideways = Orientation >= 5 || Rotation % 180 === 90;
    return isSideways ? ImageHeight / ImageWidth : ImageWidth / ImageHeight;
}

describe.each(FILE_NAMES)('%s', (fileName) => {
    let originalTags, content, thumbnail;

    beforeAll(async () => {
        const original = await readFile(path.join(MEDIA_DIRECTORY, fileName));
        const account = await createAccount(server);
        const id = await uploadAndConvert(server, account, original);
        originalTags = await readTags(original);
        content = await downloadMedia(server, account, id);
        thumbnail = await downloadMedia(server, account, id, 'thumbnail');
    });

    test('is upright without a rotation tag', async () => {
        const { ImageWidth, ImageHeight, Orientation, Rotation = 0 } = await readTags(content);
        expect(ImageWidth / ImageHeight).toBeCloseTo(getDisplayedAspectRatio(originalTags), 1);
        expect([Orientation, Rotation]).toEqual([undefined, 0]);
    });

    test('has an upright thumbnail', async () => {
        const { width, height } = await sharp(thumbnail).metadata();
        expect(width / height).toBeCloseTo(getDisplayedAspectRatio(originalTags), 1);
    });

    test('shows no location or device to exiftool', async () => {
        const tagNames = Object.keys({ ...(await readTags(content)), ...(await readTags(thumbnail)) });
        expect(Object.keys(originalTags).some((name) => LOCATION_PATTERN.test(name))).toBe(fileName.includes('gps'));
        expect(tagNames.filter((name) => LOCATION_PATTERN.test(name) || PERSONAL_TAG_PATTERN.test(name))).toEqual([]);
    });

    test('shows no location or data track to ffprobe', async () => {
        const { format, streams } = await runFfprobe(content);
        expect(JSON.stringify([format, ...streams].map(({ tags }) => tags))).not.toMatch(/location|gps/i);
        expect(streams.filter((stream) => !['video', 'audio'].includes(stream.codec_type))).toEqual([]);
    });
});
