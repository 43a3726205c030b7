/** The stored files of a media row. A file and a row cannot be written in one transaction, so a delayed job reconciles them. */
import { stat } from 'node:fs/promises';

import type { AppContext } from '../../context.ts';
import { enqueueJob } from '../../jobs/job.ts';
import type { ConvertedMedia } from '../../media/formats.ts';
import type { MediaStorage } from '../../storage/mediaStorage.ts';

const MEDIA_VARIANTS = ['original', 'content', 'thumbnail'] as const;
type MediaVariant = (typeof MEDIA_VARIANTS)[number];

export const FILE_CLEANUP_JOB = 'deleteUnreferencedMediaFiles';
/** Longer than any write to the storage, so the job never runs between a write and the commit of its row. */
const FILE_CLEANUP_DELAY_S = 30 * 60;

/** The first two digits of the id spread the files over 256 directories. */
export function getStorageKey(mediaId: string, variant: MediaVariant): string {
    return `${mediaId.slice(0, 2)}/${mediaId}.${variant}`;
}

/** Idempotent. */
export async function deleteMediaFiles(storage: MediaStorage, mediaId: string): Promise<void> {
    for (const variant of MEDIA_VARIANTS) await storage.delete(getStorageKey(mediaId, variant));
}

/** Deletes the files that the current state of the row does not need. */
export async function deleteUnreferencedFiles({ db, storage }: AppContext, mediaId: string): Promise<void> {
    const media = await db
        .selectFrom('media')
        .select('status')
        .where('id', '=', mediaId)
        .where('deletedAt', 'is', null)
        .executeTakeFirst();
    if (!media || media.status === 'failed') await deleteMediaFiles(storage, mediaId);
    else if (media.status === 'ready') await storage.delete(getStorageKey(mediaId, 'original'));
}

function scheduleFileCleanup({ db }: AppContext, mediaId: string): Promise<void> {
    return enqueueJob(db, FILE_CLEANUP_JOB, { mediaId }, { delayS: FILE_CLEANUP_DELAY_S });
}

export async function storeOriginalFile(context: AppContext, mediaId: string, sourcePath: string): Promise<void> {
    await scheduleFileCleanup(context, mediaId);
    await context.storage.put(getStorageKey(mediaId, 'original'), sourcePath);
}

interface ReadyColumns extends Pick<ConvertedMedia, 'width' | 'height' | 'durationS'> {
    status: 'ready';
    bytes: number;
}

/** Returns the columns to write to the media row. */
export async function storeConvertedFiles(context: AppContext, mediaId: string, converted: ConvertedMedia): Promise<ReadyColumns> {
    const { contentPath, thumbnailPath, ...dimensions } = converted;
    await scheduleFileCleanup(context, mediaId);
    await context.storage.put(getStorageKey(mediaId, 'content'), contentPath);
    await context.storage.put(getStorageKey(mediaId, 'thumbnail'), thumbnailPath);
    return { status: 'ready', bytes: (await stat(contentPath)).size, ...dimensions };
}
