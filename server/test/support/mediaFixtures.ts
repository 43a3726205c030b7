import { execFile } from 'node:child_process';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

import sharp from 'sharp';

import { withTemporaryDirectory } from '../../src/media/temporaryDirectory.ts';

const runCommand = promisify(execFile);

export const CAMERA_NAME = 'Fixture Camera';
export const LOCATION_TAG = '+30.2700-097.7500/';

/** The left half is red and the right half is blue, which shows the direction of a rotation. */
export function createImage(width = 64, height = 32) {
    const rightHalf = { create: { width: width / 2, height, channels: 3, background: 'blue' } } as const;
    return sharp({ create: { width, height, channels: 3, background: 'red' } }).composite([{ input: rightHalf, gravity: 'east' }]);
}

export function createJpeg() {
    return createImage().jpeg().toBuffer();
}

export function createLocatedImage(format: 'jpeg' | 'png' | 'webp') {
    const exif = { IFD0: { Make: CAMERA_NAME }, IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '30/1 16/1 12/1' } };
    return createImage().withExif(exif).toFormat(format).toBuffer();
}

/** 64x32 pixels of red, encoded with libheif. The tests cannot generate it, because prebuilt sharp has no HEVC encoder. */
export function readHeic() {
    return readFile(new URL('./red.heic', import.meta.url));
}

/** A 64x32 video with sound. `outputArguments` override the defaults. */
export function createVideo({ durationS = 0.5, size = '64x32', frameRate = 10, extension = 'mp4', outputArguments = [] } = {}) {
    return withTemporaryDirectory(async (directory) => {
        const outputPath = path.join(directory, `video.${extension}`);
        await runCommand('ffmpeg', [
            ...['-f', 'lavfi', '-i', `testsrc=size=${size}:rate=${frameRate}`, '-f', 'lavfi', '-i', 'sine=sample_rate=8000'],
            ...['-t', `${durationS}`, '-c:v', 'libx264', '-preset', 'ultrafast', '-pix_fmt', 'yuv420p'],
            ...['-metadata', `location=${LOCATION_TAG}`, ...outputArguments, outputPath],
        ]);
        return readFile(outputPath);
    });
}

/** Sets the display matrix of the first track to a quarter turn clockwise, as a phone that is held upright does. */
export function rotateVideo(video: Buffer) {
    const matrixOffset = video.indexOf('tkhd') + 44;
    const rotatedVideo = Buffer.from(video);
    [0, 0x10000, 0, -0x10000, 0].forEach((value, index) => rotatedVideo.writeInt32BE(value, matrixOffset + 4 * index));
    return rotatedVideo;
}

/** Runs `command` with the path of a temporary copy of `bytes` as its last argument, and parses its JSON output. */
export function inspectFile(bytes: Buffer, command: string, commandArguments: string[]) {
    return withTemporaryDirectory(async (directory) => {
        const filePath = path.join(directory, 'file');
        await writeFile(filePath, bytes);
        return JSON.parse((await runCommand(command, [...commandArguments, filePath])).stdout);
    });
}

export function runFfprobe(bytes: Buffer) {
    return inspectFile(bytes, 'ffprobe', ['-show_format', '-show_streams', '-print_format', 'json']);
}

export async function getDominantChannel(image: Buffer, left: number, top: number) {
    const [red, green, blue] = await sharp(image).extract({ left, top, width: 1, height: 1 }).raw().toBuffer();
    return red > green && red > blue ? 'red' : green > blue ? 'green' : 'blue';
}
