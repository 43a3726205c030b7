import { z } from 'zod';

import { MAX_NOTE_LENGTH, MAX_PHOTO_COUNT, REPORT_TARGET_TYPES } from '../domain/index.ts';
import { ballparkSchema } from './ballparks.schemas.ts';
import {
    createPageSchema,
    createTextSchema,
    cursorQuerySchema,
    idParamsSchema,
    idSchema,
    pinsShape,
    timestampSchema,
} from './common.schemas.ts';
import { homeRunSummarySchema } from './leaderboards.schemas.ts';
import { mediaItemSchema } from './media.schemas.ts';
import type { Operations } from './operation.ts';
import { reportReasonSchema } from './safety.schemas.ts';
import { pinSourceSchema, witnessStateSchema } from './submissions.schemas.ts';

const reviewCountsSchema = z.object({ homeRuns: z.int(), nameChanges: z.int(), reports: z.int() }).meta({ id: 'ReviewCounts' });

const reviewFlagSchema = z
    .object({
        code: z.enum([
            'longForDivision',
            'topTen',
            'pastPersonalBest',
            'possibleDuplicate',
            'divisionOverrideBelowAge',
            'gridPins',
            'newBallpark',
            'lateCheckIn',
            'instantWitness',
        ]),
        value: z.int().nullable().meta({
            description:
                'longForDivision: the threshold in feet; topTen: the rank; pastPersonalBest: feet past it; instantWitness: seconds',
        }),
    })
    .meta({ id: 'ReviewFlag' });

const reviewItemSchema = z
    .object({
        ...homeRunSummarySchema.shape,
        ...pinsShape,
        ballpark: ballparkSchema,
        revision: z.int(),
        pinSource: pinSourceSchema,
        media: z.array(mediaItemSchema),
        checkInDistanceM: z.number().nullable(),
        witnessState: witnessStateSchema,
        flags: z.array(reviewFlagSchema),
        submittedAt: timestampSchema,
    })
    .meta({ id: 'ReviewItem' });

const nameChangeSchema = z
    .object({
        playerId: idSchema,
        revision: z.int(),
        publicName: z.string(),
        requestedName: z.string(),
        requestedAt: timestampSchema,
    })
    .meta({ id: 'NameChange' });

const caseTargetTypeSchema = z.enum([...REPORT_TARGET_TYPES, 'removalRequest']).meta({ id: 'CaseTargetType' });

const reportCaseSchema = z
    .object({
        targetType: caseTargetTypeSchema,
        targetId: idSchema,
        revision: z.int(),
        isHidden: z.boolean(),
        openedAt: timestampSchema,
        reportCount: z.int(),
        reports: z.array(z.object({ reason: reportReasonSchema, note: z.string().nullable(), createdAt: timestampSchema })),
        player: z.object({ id: idSchema, displayName: z.string() }).nullable(),
        homeRun: z.object({ ...homeRunSummarySchema.shape, ...pinsShape }).nullable(),
        media: z.array(mediaItemSchema),
        removalRequest: z.object({ link: z.string(), description: z.string(), contact: z.string() }).nullable(),
    })
    .meta({ id: 'ReportCase', description: 'The open reports on one target, or one removal request' });

const decisionSchema = z.object({ revision: z.int32().meta({ description: 'The revision that the reviewer saw' }) });

export type ReviewCounts = z.infer<typeof reviewCountsSchema>;
export type ReviewFlag = z.infer<typeof reviewFlagSchema>;
export type ReviewItem = z.infer<typeof reviewItemSchema>;
export type NameChange = z.infer<typeof nameChangeSchema>;
export type ReportCase = z.infer<typeof reportCaseSchema>;

const PUBLIC_CONTENT_TAGS = ['leaderboards', 'profiles'];

export const reviewOperations = {
    listPendingHomeRuns: {
        method: 'get',
        path: '/review/homeruns',
        summary: "List pending home runs of other accounts' players, oldest first",
        tags: ['review'],
        access: 'reviewer',
        query: cursorQuerySchema,
        response: createPageSchema(reviewItemSchema).extend({ counts: reviewCountsSchema }),
    },
    approveHomeRun: {
        method: 'post',
        path: '/review/homeruns/:id/approve',
        summary: 'Approve a pending home run, optionally without some of its photos',
        tags: PUBLIC_CONTENT_TAGS,
        access: 'reviewer',
        params: idParamsSchema,
        body: decisionSchema.extend({ removedMediaIds: z.array(idSchema).max(MAX_PHOTO_COUNT).optional() }),
    },
    rejectHomeRun: {
        method: 'post',
        path: '/review/homeruns/:id/reject',
        summary: 'Reject a pending home run with a reason',
        tags: ['submissions'],
        access: 'reviewer',
        params: idParamsSchema,
        body: decisionSchema.extend({
            reason: createTextSchema(MAX_NOTE_LENGTH),
            suspendAccount: z.boolean().optional().meta({ description: 'Also suspend the account that submitted it' }),
        }),
    },
    listNameChanges: {
        method: 'get',
        path: '/review/name-changes',
        summary: 'List changes of public names, oldest first',
        tags: ['review'],
        access: 'reviewer',
        query: cursorQuerySchema,
        response: createPageSchema(nameChangeSchema).extend({ counts: reviewCountsSchema }),
    },
    decideNameChange: {
        method: 'post',
        path: '/review/name-changes/:id',
        summary: "Approve or reject a player's new public name",
        tags: PUBLIC_CONTENT_TAGS,
        access: 'reviewer',
        params: idParamsSchema,
        body: decisionSchema.extend({ action: z.enum(['approve', 'reject']) }),
    },
    listReportCases: {
        method: 'get',
        path: '/review/reports',
        summary: 'List removal requests, then reported targets, oldest first',
        tags: ['review'],
        access: 'reviewer',
        query: cursorQuerySchema,
        response: createPageSchema(reportCaseSchema).extend({ counts: reviewCountsSchema }),
    },
    resolveReportCase: {
        method: 'post',
        path: '/review/reports/:targetType/:id',
        summary: 'Hide the target, dismiss its reports, or suspend the account that owns it',
        tags: PUBLIC_CONTENT_TAGS,
        access: 'reviewer',
        params: idParamsSchema.extend({ targetType: caseTargetTypeSchema }),
        body: decisionSchema.extend({ action: z.enum(['hide', 'dismiss', 'suspend']) }),
    },
} satisfies Operations;
