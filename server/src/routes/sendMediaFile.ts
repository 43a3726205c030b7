import { pipeline } from 'node:stream/promises';

import type { Request, Response } from 'express';

import { ApiError } from '../errors.ts';
import type { ViewableMedia } from '../services/media/mediaAccess.service.ts';
import { getStorageKey } from '../services/media/mediaFiles.service.ts';
import type { ByteRange, MediaStorage } from '../storage/mediaStorage.ts';

const UNSATISFIABLE_RANGE = -1;

/** RFC 9110 lets a server answer a malformed, outdated or multi-part range with the whole file. */
function getRequestedRange(request: Request, byteCount: number, etag: string): ByteRange | 'unsatisfiable' | undefined {
    if ((request.get('if-range') ?? etag) !== etag) return undefined;
    const ranges = request.range(byteCount, { combine: true });
    if (ranges === UNSATISFIABLE_RANGE) return 'unsatisfiable';
    return Array.isArray(ranges) && ranges.type === 'bytes' && ranges.length === 1 ? ranges[0] : undefined;
}

export async function sendMediaFile(
    storage: MediaStorage,
    { request, response }: { request: Request; response: Response },
    media: ViewableMedia,
    variant: 'content' | 'thumbnail'
): Promise<void> {
    // The bytes of an id never change. `no-cache` makes every cache repeat the visibility check before it reuses them.
    const etag = `"${media.id}-${variant}"`;
    response.set({ ETag: etag, 'Cache-Control': media.isPublic ? 'no-cache' : 'private, no-store' });
    if (request.fresh) {
        response.status(304).end();
        return;
    }

    const range = variant === 'content' ? getRequestedRange(request, media.bytes, etag) : undefined;
    if (range === 'unsatisfiable') {
        response.status(416).set('Content-Range', `bytes */${media.bytes}`).end();
        return;
    }
    const file = await storage.get(getStorageKey(media.id, variant), range);
    if (!file) throw new ApiError('media_not_found', `The storage has no ${variant} file for media ${media.id}`);

    response.type(variant === 'content' && media.kind === 'video' ? 'video/mp4' : 'image/jpeg');
    response.set({ 'Content-Length': file.byteCount, 'Accept-Ranges': variant === 'content' ? 'bytes' : 'none' });
    if (range) response.status(206).set('Content-Range', `bytes ${range.start}-${range.end}/${media.bytes}`);
    try {
        await pipeline(file.stream, response);
    } catch (error) {
        // A video player closes the connection whenever it seeks.
        if ((error as NodeJS.ErrnoException).code !== 'ERR_STREAM_PREMATURE_CLOSE') throw error;
    }
}
