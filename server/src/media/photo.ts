import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import sharp, { type Metadata, type OutputInfo } from 'sharp';

import { MAX_PHOTO_PIXELS } from '../domain/index.ts';
import { ApiError } from '../errors.ts';
import { Semaphore } from '../utils/Semaphore.ts';
import type { ConvertedMedia } from './formats.ts';

const MAX_CONTENT_EDGE_PX = 2048;
const MAX_THUMBNAIL_EDGE_PX = 640;
const JPEG_QUALITY = 82;
const TIMEOUT_S = 30;

// sharp shares libuv's four threads with file reads and response compression, so it gets only two of them.
const decodeSemaphore = new Semaphore(2);

// Each file is read once, and the cache would keep descriptors of deleted originals open.
sharp.cache(false);

function throwCorruptError(cause: unknown): never {
    throw new ApiError('media_corrupt', 'file cannot be decoded as an image', { cause });
}

/** Reads only the header, so an image with too many pixels is refused before it is decoded. */
export async function probePhoto(input: string | Buffer): Promise<Metadata> {
    const metadata = await sharp(input, { limitInputPixels: false }).metadata().catch(throwCorruptError);
    if (metadata.width * metadata.height > MAX_PHOTO_PIXELS) {
        const size = `${metadata.width}x${metadata.height}`;
        throw new ApiError('photo_too_many_pixels', `file has ${size} pixels; the limit is ${MAX_PHOTO_PIXELS}`);
    }
    return metadata;
}

/** sharp converts to sRGB and writes no metadata by default. */
function encodeJpeg(input: string | Buffer, maxEdgePx: number): Promise<{ data: Buffer; info: OutputInfo }> {
    // `failOn: 'error'` accepts the decoder warnings that intact photos of some phones produce.
    return sharp(input, { limitInputPixels: MAX_PHOTO_PIXELS, failOn: 'error' })
        .timeout({ seconds: TIMEOUT_S })
        .autoOrient()
        .resize(maxEdgePx, maxEdgePx, { fit: 'inside', withoutEnlargement: true })
        .flatten({ background: 'white' })
        .jpeg({ quality: JPEG_QUALITY })
        .toBuffer({ resolveWithObject: true })
        .catch(throwCorruptError);
}

/** Writes an upright JPEG and its thumbnail to `outputDirectory`. */
export async function convertPhoto(input: string | Buffer, outputDirectory: string): Promise<ConvertedMedia> {
    await probePhoto(input);
    const content = await decodeSemaphore.run(() => encodeJpeg(input, MAX_CONTENT_EDGE_PX));
    const thumbnail = await decodeSemaphore.run(() => encodeJpeg(content.data, MAX_THUMBNAIL_EDGE_PX));
    const contentPath = path.join(outputDirectory, 'content.jpg');
    const thumbnailPath = path.join(outputDirectory, 'thumbnail.jpg');
    await writeFile(contentPath, content.data);
    await writeFile(thumbnailPath, thumbnail.data);
    return { contentPath, thumbnailPath, width: content.info.width, height: content.info.height, durationS: null };
}
