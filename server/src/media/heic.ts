import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import type { ConvertedMedia } from './formats.ts';
import { convertPhoto, probePhoto } from './photo.ts';
import { runDecoder } from './runDecoder.ts';

const DECODER_PATH = fileURLToPath(new URL('../../bin/decodeHeic.js', import.meta.url));
const TIMEOUT_MS = 5 * 60 * 1000;

const JPEG_MARKER_BYTES = 2;
const JPEG_APP2_MARKER = 0xffe2;
const MAX_SEGMENT_LENGTH = 0xffff;
/** The identifier of an ICC segment, followed by "chunk 1 of 1". */
const ICC_SEGMENT_PREFIX = Buffer.from('ICC_PROFILE\0\x01\x01', 'latin1');

/** heic-convert drops the color profile. Without it, an iPhone's Display P3 pixels are read as sRGB and look dull. */
function embedIccProfile(jpeg: Buffer, profile: Buffer): Buffer {
    const header = Buffer.alloc(4);
    const segmentLength = header.length - JPEG_MARKER_BYTES + ICC_SEGMENT_PREFIX.length + profile.length;
    if (segmentLength > MAX_SEGMENT_LENGTH) return jpeg;
    header.writeUInt16BE(JPEG_APP2_MARKER);
    header.writeUInt16BE(segmentLength, JPEG_MARKER_BYTES);
    return Buffer.concat([
        jpeg.subarray(0, JPEG_MARKER_BYTES),
        header,
        ICC_SEGMENT_PREFIX,
        profile,
        jpeg.subarray(JPEG_MARKER_BYTES),
    ]);
}

/** Prebuilt sharp reads the header of a HEIC file but has no HEVC decoder. */
export async function convertHeic(inputPath: string, outputDirectory: string, signal: AbortSignal): Promise<ConvertedMedia> {
    const { icc } = await probePhoto(inputPath);
    const decodedPath = path.join(outputDirectory, 'decoded.jpg');
    await runDecoder(process.execPath, [DECODER_PATH, inputPath, decodedPath], {
        timeoutMs: TIMEOUT_MS,
        isLowPriority: true,
        signal,
    });
    const jpeg = await readFile(decodedPath);
    return convertPhoto(icc ? embedIccProfile(jpeg, icc) : jpeg, outputDirectory);
}
