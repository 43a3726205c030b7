import { execFileSync } from 'node:child_process';
import { randomInt } from 'node:crypto';
import path from 'node:path';

import { drawPictures } from '../../server/dev/seed/pictures';
import { ROOT_DIRECTORY } from './environment';

// Runs in the server's directory, which has sharp.
const SVG_TO_JPEG_SCRIPT = "process.stdin.pipe(require('sharp')().resize(960).jpeg()).pipe(process.stdout)";
const PICTURES = drawPictures();
let photoCount = 0;

/** A valid US number that no other test uses. The fake gateway sends nothing to it. */
export function createPhone(): string {
    return `+1312${randomInt(2_000_000, 10_000_000)}`;
}

/** A capitalized first name that no demo player or other test has. */
export function createUniqueName(prefix = 'Sam'): string {
    return prefix + Array.from({ length: 5 }, () => String.fromCharCode(randomInt(97, 123))).join('');
}

/** The demo data's next illustration, as a JPEG in the shape that both `setFiles` and a multipart request accept. */
export function createPhotoFile(): { name: string; mimeType: string; buffer: Buffer } {
    const input = PICTURES[photoCount++ % PICTURES.length];
    const buffer = execFileSync(process.execPath, ['--eval', SVG_TO_JPEG_SCRIPT], {
        cwd: path.join(ROOT_DIRECTORY, 'server'),
        input,
    });
    return { name: 'swing.jpg', mimeType: 'image/jpeg', buffer };
}
