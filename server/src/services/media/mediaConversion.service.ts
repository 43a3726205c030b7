import { randomInt } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';

import type { Updateable } from 'kysely';

import type { AppContext } from '../../context.ts';
import type { Database } from '../../database/database.ts';
import type { Media } from '../../database/schema.generated.ts';
import { ApiError } from '../../errors.ts';
import { enqueueJob } from '../../jobs/job.ts';
import { convertHeic } from '../../media/heic.ts';
import { withTemporaryDirectory } from '../../media/temporaryDirectory.ts';
import { convertVideo } from '../../media/video.ts';
import type { MediaItem } from '../../schemas/media.schemas.ts';
import { deleteUnreferencedFiles, getStorageKey, storeConvertedFiles } from './mediaFiles.service.ts';

export const CONVERSION_JOB = 'convertMedia';

type MediaKind = MediaItem['kind'];

/** A queue converts one file at a time. Each kind has its own queues, so that photos do not wait behind videos. */
export function enqueueConversion(db: Database, mediaId: string, kind: MediaKind, queueCount: number): Promise<void> {
    const queueName = `${kind}Conversion${randomInt(queueCount)}`;
    return enqueueJob(db, CONVERSION_JOB, { mediaId }, { queueName, jobKey: `${CONVERSION_JOB}:${mediaId}` });
}

async function findUnconvertedKind(db: Database, mediaId: string): Promise<MediaKind | undefined> {
    const media = await db
        .selectFrom('media')
        .select('kind')
        .where('id', '=', mediaId)
        .where('status', '=', 'uploading')
        .where('deletedAt', 'is', null)
        .executeTakeFirst();
    return media?.kind;
}

async function recordOutcome(db: Database, mediaId: string, outcome: Updateable<Media>): Promise<void> {
    await db.updateTable('media').set(outcome).where('id', '=', mediaId).where('status', '=', 'uploading').execute();
}

async function convertOriginal(
    context: AppContext,
    mediaId: string,
    kind: MediaKind,
    directory: string,
    signal: AbortSignal
): Promise<void> {
    const original = await context.storage.get(getStorageKey(mediaId, 'original'));
    if (!original) throw new ApiError('media_not_found', `The storage has no original file for media ${mediaId}`);
    const inputPath = path.join(directory, 'original');
    await pipeline(original.stream, createWriteStream(inputPath));
    const converted = await (kind === 'video' ? convertVideo : convertHeic)(inputPath, directory, signal);
    // The row may have been deleted, or converted by another worker, in the meantime.
    if (await findUnconvertedKind(context.db, mediaId)) {
        await recordOutcome(context.db, mediaId, await storeConvertedFiles(context, mediaId, converted));
    }
}

/** Idempotent. A fault of the file marks the upload as failed; any other error is thrown, so that the job is retried. */
export async function convertMedia(context: AppContext, mediaId: string, signal: AbortSignal): Promise<void> {
    const kind = await findUnconvertedKind(context.db, mediaId);
    try {
        if (kind) await withTemporaryDirectory((directory) => convertOriginal(context, mediaId, kind, directory, signal));
    } catch (error) {
        if (!(error instanceof ApiError) || error.status >= 500) throw error;
        context.logger.warn({ mediaId, failureCode: error.code }, 'Conversion failed');
        await recordOutcome(context.db, mediaId, { status: 'failed', failureCode: error.code });
    }
    await deleteUnreferencedFiles(context, mediaId);
}
