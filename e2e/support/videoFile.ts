import { execFileSync } from 'node:child_process';

const VIDEO_SOURCE = 'testsrc=duration=1:size=320x240:rate=10';

/** A one-second MP4 in the shape that `setFiles` accepts. It is fragmented, because ffmpeg cannot seek in a pipe. */
export function createVideoFile(): { name: string; mimeType: string; buffer: Buffer } {
    const outputOptions = ['-pix_fmt', 'yuv420p', '-movflags', 'frag_keyframe+empty_moov', '-f', 'mp4', '-'];
    const buffer = execFileSync('ffmpeg', ['-v', 'error', '-f', 'lavfi', '-i', VIDEO_SOURCE, ...outputOptions]);
    return { name: 'swing.mp4', mimeType: 'video/mp4', buffer };
}
