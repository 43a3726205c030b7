import { execFileSync } from 'node:child_process';
import { randomInt } from 'node:crypto';

const PHOTO_SOURCE = 'color=0x829AB1:size=960x720,drawbox=y=400:color=0x468849:thickness=fill';

/** A valid US number that no other test uses. The fake gateway sends nothing to it. */
export function createPhone(): string {
    return `+1312${randomInt(2_000_000, 10_000_000)}`;
}

/** A capitalized first name that no demo player or other test has. */
export function createUniqueName(prefix = 'Sam'): string {
    return prefix + Array.from({ length: 5 }, () => String.fromCharCode(randomInt(97, 123))).join('');
}

/** A JPEG in the shape that both `setFiles` and a multipart request accept. */
export function createPhotoFile(): { name: string; mimeType: string; buffer: Buffer } {
    const buffer = execFileSync('ffmpeg', ['-v', 'error', '-f', 'lavfi', '-i', PHOTO_SOURCE, '-frames:v', '1', '-f', 'mjpeg', '-']);
    return { name: 'swing.jpg', mimeType: 'image/jpeg', buffer };
}
