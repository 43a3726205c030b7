import { z } from 'zod';

import { MAX_VIDEO_DURATION_S } from '../domain/index.ts';
import { ApiError } from '../errors.ts';
import { runDecoder } from './runDecoder.ts';

const TIMEOUT_MS = 30_000;
const VIDEO_CODECS = ['h264', 'hevc', 'av1', 'vp9', 'mpeg4'];
const AUDIO_CODEC_PATTERN = /^(aac|alac|mp3|opus|ac3|eac3|amr_nb|amr_wb|pcm_\w+)$/;
const HDR_TRANSFER_FUNCTIONS = ['arib-std-b67', 'smpte2084'];
const MAX_FRAME_PIXELS = 8192 * 4320;

/** A camera that stops at the limit records a few frames past it. */
export const MAX_ACCEPTED_DURATION_S = MAX_VIDEO_DURATION_S + 1;

/** Restricts ffmpeg to one local MP4 or MOV file, so that an upload cannot make it open a playlist or a URL. */
export function getInputArguments(inputPath: string): string[] {
    return [
        '-loglevel',
        'error',
        '-protocol_whitelist',
        'file',
        '-f',
        'mov',
        '-max_pixels',
        `${MAX_FRAME_PIXELS}`,
        '-i',
        inputPath,
    ];
}

const probeOutputSchema = z.object({
    format: z.object({ duration: z.coerce.number().catch(0) }),
    streams: z.array(
        z.object({
            index: z.int(),
            codec_type: z.string().optional(),
            codec_name: z.string().default('unknown'),
            width: z.int().default(0),
            height: z.int().default(0),
            color_transfer: z.string().default('unknown'),
        })
    ),
});

export interface VideoInfo {
    videoStreamIndex: number;
    audioStreamIndex: number | undefined;
    width: number;
    height: number;
    durationS: number;
    isHdr: boolean;
}

/** Validates a video without decoding it. */
export async function probeVideo(inputPath: string): Promise<VideoInfo> {
    const entries = 'format=duration:stream=index,codec_type,codec_name,width,height,color_transfer';
    // Counting packets reads the whole file, which is how ffprobe notices that it is truncated.
    const args = [...getInputArguments(inputPath), '-count_packets', '-show_entries', entries, '-print_format', 'json'];
    const { stdout, stderr } = await runDecoder('ffprobe', args, { timeoutMs: TIMEOUT_MS });
    if (stderr.includes('partial file')) throw new ApiError('media_corrupt', 'file is a truncated video');

    const { format, streams } = probeOutputSchema.parse(JSON.parse(stdout));
    const video = streams.find((stream) => stream.codec_type === 'video' && VIDEO_CODECS.includes(stream.codec_name));
    const audio = streams.find((stream) => stream.codec_type === 'audio' && AUDIO_CODEC_PATTERN.test(stream.codec_name));
    if (!video) {
        throw new ApiError('media_type_unsupported', `file has no video stream with one of the codecs ${VIDEO_CODECS.join(', ')}`);
    }
    if (video.width === 0 || format.duration <= 0) throw new ApiError('media_corrupt', 'file has no decodable video frames');
    if (format.duration > MAX_ACCEPTED_DURATION_S) {
        throw new ApiError('video_too_long', `file has a duration of ${format.duration} s; the limit is ${MAX_VIDEO_DURATION_S} s`);
    }
    return {
        videoStreamIndex: video.index,
        audioStreamIndex: audio?.index,
        width: video.width,
        height: video.height,
        durationS: format.duration,
        isHdr: HDR_TRANSFER_FUNCTIONS.includes(video.color_transfer),
    };
}
