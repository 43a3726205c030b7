import { z } from 'zod';

import { MAX_NOTE_LENGTH, REPORT_REASONS, REPORT_TARGET_TYPES } from '../domain/index.ts';
import { createPageSchema, createTextSchema, idParamsSchema, idSchema } from './common.schemas.ts';
import type { Operations } from './operation.ts';

export const reportReasonSchema = z.enum(REPORT_REASONS).meta({ id: 'ReportReason' });

const reportInputSchema = z
    .object({
        targetType: z.enum(REPORT_TARGET_TYPES).meta({ id: 'ReportTargetType' }),
        targetId: idSchema,
        reason: reportReasonSchema,
        note: createTextSchema(MAX_NOTE_LENGTH, 0).optional(),
    })
    .meta({ id: 'ReportInput' });

const blockedPlayerSchema = z.object({ playerId: idSchema, displayName: z.string() }).meta({ id: 'BlockedPlayer' });

export type ReportInput = z.infer<typeof reportInputSchema>;
export type BlockedPlayer = z.infer<typeof blockedPlayerSchema>;

export const safetyOperations = {
    createReport: {
        method: 'post',
        path: '/reports',
        summary: 'Report a home run, a media item or a player',
        tags: ['reports'],
        access: 'member',
        body: reportInputSchema,
    },
    listBlockedPlayers: {
        method: 'get',
        path: '/blocks',
        summary: 'List the players that the account has blocked',
        tags: ['blocks'],
        access: 'member',
        response: createPageSchema(blockedPlayerSchema),
    },
    blockPlayer: {
        method: 'put',
        path: '/blocks/:id',
        summary: 'Block a player for this account',
        tags: ['blocks'],
        access: 'member',
        params: idParamsSchema,
    },
    unblockPlayer: {
        method: 'delete',
        path: '/blocks/:id',
        summary: 'Unblock a player',
        tags: ['blocks'],
        access: 'member',
        params: idParamsSchema,
    },
} satisfies Operations;
