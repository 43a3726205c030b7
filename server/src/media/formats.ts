import { fileTypeFromBuffer } from 'file-type';

import { MAX_PHOTO_BYTES, MAX_VIDEO_BYTES } from '../domain/index.ts';
import { ApiError } from '../errors.ts';

/** How a file is decoded: `image` by sharp during the request, `heic` and `video` in a job. */
export type MediaFormat = 'image' | 'heic' | 'video';

/** The number of leading bytes that file-type recommends for detection. */
export const FORMAT_HEADER_BYTES = 4100;

const FORMATS_BY_MIME_TYPE: Record<string, MediaFormat> = {
    'image/jpeg': 'image',
    'image/png': 'image',
    'image/apng': 'image',
    'image/webp': 'image',
    'image/heic': 'heic',
    'image/heif': 'heic',
    'video/mp4': 'video',
    'video/x-m4v': 'video',
    'video/quicktime': 'video',
};

export async function detectFormat(header: Uint8Array): Promise<MediaFormat> {
    const mimeType = (await fileTypeFromBuffer(header))?.mime ?? 'unknown';
    const format = FORMATS_BY_MIME_TYPE[mimeType];
    if (!format) {
        throw new ApiError('media_type_unsupported', `file has type ${mimeType}; expected JPEG, PNG, WebP, HEIC, MP4 or MOV`);
    }
    return format;
}

export function assertSizeWithinLimit(format: MediaFormat, byteCount: number): void {
    if (format !== 'video' && byteCount > MAX_PHOTO_BYTES) {
        throw new ApiError('photo_too_large', `file exceeds the limit of ${MAX_PHOTO_BYTES} bytes for a photo`);
    }
    if (byteCount > MAX_VIDEO_BYTES) {
        throw new ApiError('video_too_large', `file exceeds the limit of ${MAX_VIDEO_BYTES} bytes for a video`);
    }
}

/** Local files that are ready to be stored and served. */
export interface ConvertedMedia {
    contentPath: string;
    thumbnailPath: string;
    width: number;
    height: number;
    durationS: number | null;
}
