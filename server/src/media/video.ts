import path from 'node:path';

import type { ConvertedMedia } from './formats.ts';
import { convertPhoto } from './photo.ts';
import { getInputArguments, MAX_ACCEPTED_DURATION_S, probeVideo, type VideoInfo } from './probeVideo.ts';
import { runDecoder } from './runDecoder.ts';

const TIMEOUT_MS = 15 * 60 * 1000;
const MAX_EDGE_PX = 1280;
const MAX_FRAME_RATE = 60;
const THREAD_COUNT = 2;
/** The luminance of diffuse white in HDR video (ITU-R BT.2408), in cd/m². */
const HDR_REFERENCE_WHITE = 203;

const SCALE_FILTER = `scale=w='min(${MAX_EDGE_PX},iw)':h='min(${MAX_EDGE_PX},ih)':force_original_aspect_ratio=decrease:force_divisible_by=2`;
const SDR_FILTERS = [`${SCALE_FILTER}:out_color_matrix=bt709:out_range=tv`, 'format=yuv420p'];
const HDR_FILTERS = [
    SCALE_FILTER,
    `zscale=transfer=linear:npl=${HDR_REFERENCE_WHITE}`,
    'format=gbrpf32le',
    'zscale=primaries=bt709',
    'tonemap=mobius:desat=0',
    'zscale=transfer=bt709:matrix=bt709:range=tv',
    'format=yuv420p',
];

function getEncoderArguments({ videoStreamIndex, audioStreamIndex, isHdr }: VideoInfo): string[] {
    return [
        ['-map', `0:${videoStreamIndex}`],
        audioStreamIndex === undefined ? [] : ['-map', `0:${audioStreamIndex}`],
        ['-map_metadata', '-1', '-map_chapters', '-1', '-fflags', '+bitexact'],
        // The duration in the header is not trusted.
        ['-t', `${MAX_ACCEPTED_DURATION_S}`, '-fpsmax', `${MAX_FRAME_RATE}`],
        ['-vf', (isHdr ? HDR_FILTERS : SDR_FILTERS).join(',')],
        [
            '-c:v',
            'libx264',
            '-preset',
            'veryfast',
            '-crf',
            '23',
            '-maxrate',
            '5M',
            '-bufsize',
            '10M',
            '-threads',
            `${THREAD_COUNT}`,
        ],
        ['-colorspace', 'bt709', '-color_primaries', 'bt709', '-color_trc', 'bt709', '-color_range', 'tv'],
        ['-c:a', 'aac', '-b:a', '128k', '-ac', '2'],
        ['-movflags', '+faststart', '-abort_on', 'empty_output'],
    ].flat();
}

async function runFfmpeg(inputPath: string, outputArguments: string[], signal: AbortSignal): Promise<void> {
    const args = ['-nostdin', '-threads', `${THREAD_COUNT}`, ...getInputArguments(inputPath), ...outputArguments];
    await runDecoder('ffmpeg', args, { timeoutMs: TIMEOUT_MS, isLowPriority: true, signal });
}

/** Writes an upright, faststart H.264 file and its poster to `outputDirectory`. ffmpeg applies the rotation to the pixels. */
export async function convertVideo(inputPath: string, outputDirectory: string, signal: AbortSignal): Promise<ConvertedMedia> {
    const contentPath = path.join(outputDirectory, 'content.mp4');
    await runFfmpeg(inputPath, [...getEncoderArguments(await probeVideo(inputPath)), contentPath], signal);
    const { width, height, durationS } = await probeVideo(contentPath);

    // The thumbnail filter picks a representative frame of the first 30, which skips a black first frame.
    const framePath = path.join(outputDirectory, 'frame.png');
    await runFfmpeg(contentPath, ['-vf', 'thumbnail=30', '-frames:v', '1', '-update', '1', framePath], signal);
    const { thumbnailPath } = await convertPhoto(framePath, outputDirectory);
    return { contentPath, thumbnailPath, width, height, durationS };
}
