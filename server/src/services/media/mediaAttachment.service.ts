import { sql } from 'kysely';

import type { DatabaseTransaction } from '../../database/database.ts';
import { MAX_PHOTO_COUNT } from '../../domain/index.ts';
import { ApiError } from '../../errors.ts';
import { enqueueJob, PURGE_JOB } from '../../jobs/job.ts';

interface Attachment {
    accountId: string;
    homeRunId: string;
    /** In display order. */
    mediaIds: string[];
    /** The home run being edited or replaced, whose media may be used again. */
    previousHomeRunId: string | undefined;
}

async function lockAttachableMedia(
    transaction: DatabaseTransaction,
    { accountId, mediaIds, previousHomeRunId }: Attachment
): Promise<void> {
    const rows = await transaction
        .selectFrom('media')
        .select(['id', 'kind', 'status', 'homeRunId'])
        .where('id', 'in', mediaIds)
        .where('accountId', '=', accountId)
        .where('deletedAt', 'is', null)
        .where(({ not, exists, selectFrom }) =>
            not(
                exists(
                    selectFrom('homeRuns')
                        .whereRef('homeRuns.id', '=', 'media.homeRunId')
                        .where('homeRuns.deletedAt', 'is not', null)
                )
            )
        )
        .forNoKeyUpdate()
        .execute();
    for (const mediaId of mediaIds) {
        const media = rows.find((row) => row.id === mediaId);
        if (!media) throw new ApiError('media_not_found', `mediaIds has ${mediaId}, which is not an upload of the account`);
        if (media.status !== 'ready')
            throw new ApiError('media_not_ready', `mediaIds has ${mediaId}, whose status is ${media.status}`);
        if (media.homeRunId !== null && media.homeRunId !== previousHomeRunId) {
            throw new ApiError('media_already_attached', `mediaIds has ${mediaId}, which belongs to another home run`);
        }
    }
    const hasDuplicate = rows.length < mediaIds.length;
    if (hasDuplicate || (rows.length > 1 && rows.some((row) => row.kind === 'video'))) {
        throw new ApiError('media_count_invalid', `mediaIds must be up to ${MAX_PHOTO_COUNT} distinct photos or one video`);
    }
}

/** Makes `mediaIds` the media of the home run, and deletes the items that it no longer lists. */
export async function setHomeRunMedia(transaction: DatabaseTransaction, attachment: Attachment): Promise<void> {
    const { homeRunId, mediaIds } = attachment;
    await lockAttachableMedia(transaction, attachment);
    await transaction
        .updateTable('media')
        .set({ homeRunId, position: sql`array_position(${mediaIds}::uuid[], id) - 1` })
        .where('id', 'in', mediaIds)
        .execute();
    const { numUpdatedRows } = await transaction
        .updateTable('media')
        .set({ deletedAt: sql`now()` })
        .where('homeRunId', '=', homeRunId)
        .where('id', 'not in', mediaIds)
        .where('deletedAt', 'is', null)
        .executeTakeFirstOrThrow();
    if (numUpdatedRows > 0) await enqueueJob(transaction, PURGE_JOB);
}
