import { randomUUID } from 'node:crypto';
import path from 'node:path';

import type { Insertable, SelectQueryBuilder } from 'kysely';

import type { AppContext } from '../../context.ts';
import type { Database } from '../../database/database.ts';
import type { DB, Media } from '../../database/schema.generated.ts';
import { UNATTACHED_MEDIA_TTL_DAYS } from '../../domain/index.ts';
import { ApiError, type ErrorCode } from '../../errors.ts';
import { enqueueJob, PURGE_JOB } from '../../jobs/job.ts';
import type { MediaFormat } from '../../media/formats.ts';
import { convertPhoto, probePhoto } from '../../media/photo.ts';
import { probeVideo } from '../../media/probeVideo.ts';
import { withTemporaryDirectory } from '../../media/temporaryDirectory.ts';
import type { Upload } from '../../schemas/media.schemas.ts';
import { lockAccount } from '../locks.service.ts';
import { consumeRateLimit, DAY_S, type RateLimit } from '../rateLimits.service.ts';
import { enqueueConversion } from './mediaConversion.service.ts';
import { deleteMediaFiles, storeConvertedFiles, storeOriginalFile } from './mediaFiles.service.ts';

/** Counts attempts, because a refused file also costs bandwidth and decoding. */
export const UPLOAD_QUOTA: RateLimit = { name: 'uploads', points: 300, durationS: DAY_S, errorCode: 'upload_quota_exceeded' };
export const VIDEO_QUOTA: RateLimit = { name: 'videos', points: 50, durationS: DAY_S, errorCode: 'upload_quota_exceeded' };

const UPLOAD_COLUMNS = ['id', 'kind', 'status', 'failureCode'] as const;

interface UploadOwner {
    accountId: string;
    idempotencyKey?: string;
}

function selectUploads(db: Database, accountId: string): SelectQueryBuilder<DB, 'media', Upload> {
    return db
        .selectFrom('media')
        .select(UPLOAD_COLUMNS)
        .where('accountId', '=', accountId)
        .where('deletedAt', 'is', null)
        .$narrowType<{ failureCode: ErrorCode | null }>();
}

export async function getUpload({ db }: AppContext, accountId: string, mediaId: string): Promise<Upload> {
    const upload = await selectUploads(db, accountId).where('id', '=', mediaId).executeTakeFirst();
    if (!upload) throw new ApiError('media_not_found', `The account has no upload with id ${mediaId}`);
    return upload;
}

export async function findUploadByKey(db: Database, { accountId, idempotencyKey }: UploadOwner): Promise<Upload | undefined> {
    if (idempotencyKey === undefined) return undefined;
    return selectUploads(db, accountId)
        .where('idempotencyKey', '=', idempotencyKey)
        .where('status', '<>', 'failed')
        .executeTakeFirst();
}

/** Inserts the row for files that are already stored. When a concurrent request with the same key won, returns its upload. */
async function insertUpload(
    context: AppContext,
    owner: UploadOwner,
    row: Omit<Insertable<Media>, 'accountId'> & { id: string }
): Promise<Upload> {
    const upload = await context.db.transaction().execute(async (transaction) => {
        // The lock serializes repeats of a key, and orders this insert with the deletion of the account.
        const account = await lockAccount(transaction, owner.accountId);
        if (!account || account.deletedAt) return undefined;
        const existingUpload = await findUploadByKey(transaction, owner);
        if (existingUpload) return existingUpload;

        if (row.status === 'uploading')
            await enqueueConversion(transaction, row.id, row.kind, context.config.CONVERSION_CONCURRENCY);
        return transaction
            .insertInto('media')
            .values({ ...row, ...owner, createdAt: context.getTime() })
            .returning(UPLOAD_COLUMNS)
            .$narrowType<{ failureCode: null }>()
            .executeTakeFirstOrThrow();
    });
    if (upload?.id !== row.id) await deleteMediaFiles(context.storage, row.id);
    if (!upload) throw new ApiError('unauthenticated', 'The account was deleted during the upload');
    return upload;
}

/** Stores a JPEG, PNG or WebP image, given as a path or as bytes, as a ready and unattached photo. No quota applies. */
export async function storePhoto(context: AppContext, owner: UploadOwner, input: string | Buffer): Promise<Upload> {
    const id = randomUUID();
    const columns = await withTemporaryDirectory(async (directory) =>
        storeConvertedFiles(context, id, await convertPhoto(input, directory))
    );
    return insertUpload(context, owner, { id, kind: 'photo', ...columns });
}

async function storeForConversion(
    context: AppContext,
    owner: UploadOwner,
    kind: Upload['kind'],
    inputPath: string
): Promise<Upload> {
    const id = randomUUID();
    await storeOriginalFile(context, id, inputPath);
    return insertUpload(context, owner, { id, kind, status: 'uploading', bytes: 0 });
}

/** `receiveFile` writes the uploaded bytes to the path that it is given. It is not called once the quota is used up. */
export async function createUpload(
    context: AppContext,
    owner: UploadOwner,
    receiveFile: (outputPath: string) => Promise<MediaFormat>
): Promise<Upload> {
    await consumeRateLimit(context, UPLOAD_QUOTA, owner.accountId);
    return withTemporaryDirectory(async (directory) => {
        const inputPath = path.join(directory, 'original');
        switch (await receiveFile(inputPath)) {
            case 'image':
                return storePhoto(context, owner, inputPath);
            case 'heic':
                await probePhoto(inputPath);
                return storeForConversion(context, owner, 'photo', inputPath);
            case 'video':
                await consumeRateLimit(context, VIDEO_QUOTA, owner.accountId);
                await probeVideo(inputPath);
                return storeForConversion(context, owner, 'video', inputPath);
        }
    });
}

/** Marks old uploads that no home run uses as deleted; the purge removes their files. */
export async function expireUnattachedUploads({ db, getTime }: AppContext): Promise<void> {
    const now = getTime();
    await db
        .updateTable('media')
        .set({ deletedAt: now })
        .where('homeRunId', 'is', null)
        .where('deletedAt', 'is', null)
        .where('createdAt', '<', new Date(now.getTime() - UNATTACHED_MEDIA_TTL_DAYS * DAY_S * 1000))
        .execute();
    await enqueueJob(db, PURGE_JOB);
}
