import { finished } from 'node:stream/promises';

import type { AppContext } from '../context.ts';
import { trackActiveUpload } from '../media/activeUploads.ts';
import { assertContentLengthWithinLimit, receiveFile } from '../media/receiveFile.ts';
import { mediaOperations } from '../schemas/media.schemas.ts';
import { getViewableMedia } from '../services/media/mediaAccess.service.ts';
import { createUpload, findUploadByKey, getUpload } from '../services/media/uploads.service.ts';
import type { ApiRouter } from './apiRouter.ts';
import { sendMediaFile } from './sendMediaFile.ts';

export function registerMediaRoutes(api: ApiRouter, context: AppContext): void {
    api.handle(mediaOperations.uploadMedia, async ({ account, headers, request, response }) => {
        assertContentLengthWithinLimit(request);
        const owner = { accountId: account.id, idempotencyKey: headers['idempotency-key'] };
        const existingUpload = await findUploadByKey(context.db, owner);
        if (!existingUpload) {
            const receive = (outputPath: string) => receiveFile(request, response, outputPath);
            return trackActiveUpload(account.id, () => createUpload(context, owner, receive));
        }
        // A phone can report a response that precedes the end of its request as a network error, and would retry forever.
        await Promise.allSettled([finished(request.resume())]);
        return existingUpload;
    });
    api.handle(mediaOperations.getUpload, ({ account, params }) => getUpload(context, account.id, params.id));
    api.handle(mediaOperations.getMediaContent, async ({ account, params, ...exchange }) =>
        sendMediaFile(context.storage, exchange, await getViewableMedia(context, params.id, account), 'content')
    );
    api.handle(mediaOperations.getMediaThumbnail, async ({ account, params, ...exchange }) =>
        sendMediaFile(context.storage, exchange, await getViewableMedia(context, params.id, account), 'thumbnail')
    );
}
