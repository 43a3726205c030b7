import { z } from 'zod';

import { errorCodeSchema, idempotencyHeadersSchema, idParamsSchema, idSchema } from './common.schemas.ts';
import type { Operations } from './operation.ts';

const mediaKindSchema = z.enum(['photo', 'video']).meta({ id: 'MediaKind' });

/** A processed item. Its bytes are at `/media/{id}/content` and `/media/{id}/thumbnail`. */
export const mediaItemSchema = z
    .object({ id: idSchema, kind: mediaKindSchema, width: z.int(), height: z.int(), durationS: z.number().nullable() })
    .meta({ id: 'MediaItem' });

const uploadSchema = z
    .object({
        id: idSchema,
        kind: mediaKindSchema,
        status: z.enum(['uploading', 'ready', 'failed']).meta({ description: '`uploading` lasts until conversion ends' }),
        failureCode: z.union([errorCodeSchema, z.null()]),
    })
    .meta({ id: 'Upload' });

export type MediaItem = z.infer<typeof mediaItemSchema>;
export type Upload = z.infer<typeof uploadSchema>;

export const mediaOperations = {
    uploadMedia: {
        method: 'post',
        path: '/media',
        summary: 'Upload a photo or a video',
        tags: ['media'],
        access: 'member',
        headers: idempotencyHeadersSchema,
        isFileUpload: true,
        response: uploadSchema,
        status: 201,
    },
    getUpload: {
        method: 'get',
        path: '/media/:id',
        summary: "Get the status of one of the account's uploads",
        tags: ['media'],
        access: 'member',
        params: idParamsSchema,
        response: uploadSchema,
    },
    getMediaContent: {
        method: 'get',
        path: '/media/:id/content',
        summary: 'Get the JPEG or MP4, with Range support',
        tags: ['media'],
        access: 'optional',
        params: idParamsSchema,
        responseContentType: 'application/octet-stream',
    },
    getMediaThumbnail: {
        method: 'get',
        path: '/media/:id/thumbnail',
        summary: 'Get the thumbnail of a photo or the poster of a video',
        tags: ['media'],
        access: 'optional',
        params: idParamsSchema,
        responseContentType: 'image/jpeg',
    },
} satisfies Operations;
