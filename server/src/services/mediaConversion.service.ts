import { createWriteStream } from 'node:fs';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';

import type { Updateable } from 'kysely';

import type { AppContext } from '../context.ts';
import type { Database } from '../database/database.ts';
import type { Media } from '../database/schema.generated.ts';
import { ApiError } from '../errors.ts';
import { enqueueJob } from '../jobs/job.ts';
import { convertHeic } from '../media/heic.ts';
import { withTemporaryDirectory } from '../media/temporaryDirectory.ts';
import { convertVideo } from '../media/video.ts';
import type { MediaItem } from '../schemas/media.schemas.ts';
import { deleteUnreferencedFiles, getStorageKey, storeConvertedFiles } from './mediaFiles.service.ts';

export const CONVERSION_JOB = 'convertMedia';

type MediaKind = MediaItem['kind'];

/** One queue per kind converts one file at a time, and keeps photos from waiting behind videos. */
export function enqueueConversion(db: Database, mediaId: string, kind: MediaKind): Promise<void> {
    return enqueueJob(db, CONVERSION_JOB, { mediaId }, { queueName: `${kind}Conversion`, jobKey: `${CONVERSION_JOB}:${mediaId}` });
}

/** Returns the columns of the outcome. Throws when a retry can succeed. */
async function convertOriginal(
    context: AppContext,
    mediaId: string,
    kind: MediaKind,
    directory: string
): Promise<Updateable<Media>> {
    const original = await context.storage.get(getStorageKey(mediaId, 'original'));
    if (!original) return { status: 'failed', failureCode: 'media_not_found' };
    const inputPath = path.join(directory, 'original');
    await pipeline(original.stream, createWriteStream(inputPath));
    try {
        const convert = kind === 'video' ? convertVideo : convertHeic;
        return await storeConvertedFiles(context, mediaId, await convert(inputPath, directory));
    } catch (error) {
        if (!(error instanceof ApiError) || error.status >= 500) throw error;
        context.logger.warn({ mediaId, code: error.code }, 'Conversion failed');
        return { status: 'failed', failureCode: error.code };
    }
}

/** Idempotent. The row may be deleted at any time during the conversion. */
export async function convertMedia(context: AppContext, mediaId: string): Promise<void> {
    const media = await context.db
        .selectFrom('media')
        .select('kind')
        .where('id', '=', mediaId)
        .where('status', '=', 'uploading')
        .where('deletedAt', 'is', null)
        .executeTakeFirst();
    if (media) {
        const outcome = await withTemporaryDirectory((directory) => convertOriginal(context, mediaId, media.kind, directory));
        await context.db.updateTable('media').set(outcome).where('id', '=', mediaId).where('status', '=', 'uploading').execute();
    }
    await deleteUnreferencedFiles(context, mediaId);
}
