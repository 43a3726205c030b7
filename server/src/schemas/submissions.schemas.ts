import { z } from 'zod';

import { HOME_RUN_STATUSES, MAX_PHOTO_COUNT, PIN_SOURCES } from '../domain/index.ts';
import { ballparkSchema } from './ballparks.schemas.ts';
import {
    createPageSchema,
    cursorQuerySchema,
    dateSchema,
    divisionSchema,
    gameTypeSchema,
    idempotencyHeadersSchema,
    idParamsSchema,
    idSchema,
    phoneInputSchema,
    pinsShape,
    positionSchema,
    stateCodeSchema,
    timestampSchema,
} from './common.schemas.ts';
import { mediaItemSchema } from './media.schemas.ts';
import type { Operations } from './operation.ts';

export const pinSourceSchema = z.enum(PIN_SOURCES).meta({ id: 'PinSource' });
export const witnessStateSchema = z.enum(['none', 'sent', 'confirmed', 'expired']).meta({ id: 'WitnessState' });

const checkInSchema = z
    .object({ ...positionSchema.shape, accuracyM: z.number().min(0), capturedAt: timestampSchema })
    .meta({ id: 'CheckIn' });

const homeRunInputSchema = z
    .object({
        playerId: idSchema,
        ballparkId: idSchema,
        date: dateSchema,
        gameType: gameTypeSchema,
        ...pinsShape,
        mediaIds: z.array(idSchema).min(1).max(MAX_PHOTO_COUNT),
        pinSource: pinSourceSchema.optional(),
        checkIn: checkInSchema.optional(),
    })
    .meta({ id: 'HomeRunInput' });

const newHomeRunSchema = z
    .object({
        ...homeRunInputSchema.shape,
        replacesHomeRunId: idSchema.optional().meta({ description: 'A rejected home run to delete; its media may be reused' }),
    })
    .meta({ id: 'NewHomeRun' });

const submissionSchema = z
    .object({
        id: idSchema,
        playerId: idSchema,
        displayName: z.string(),
        ballpark: ballparkSchema,
        date: dateSchema,
        gameType: gameTypeSchema,
        ...pinsShape,
        pinSource: pinSourceSchema,
        distanceFt: z.int(),
        division: divisionSchema,
        state: stateCodeSchema,
        status: z.enum(HOME_RUN_STATUSES).meta({ id: 'HomeRunStatus' }),
        rejectReason: z.string().nullable(),
        revision: z.int(),
        checkedIn: z.boolean(),
        checkInDistanceM: z.number().nullable(),
        verified: z.boolean(),
        witness: z.object({
            state: witnessStateSchema,
            remainingRequestCount: z.int(),
            url: z.string().nullable().meta({ description: 'The open link, while `state` is `sent`' }),
        }),
        media: z.array(mediaItemSchema),
        isPersonalBest: z.boolean().meta({ description: "Longer than each of the player's other approved or pending home runs" }),
        submittedAt: timestampSchema,
    })
    .meta({ id: 'Submission' });

const witnessRequestSchema = z
    .object({ token: z.string(), url: z.string(), expiresAt: timestampSchema })
    .meta({ id: 'WitnessRequest' });

export type CheckIn = z.infer<typeof checkInSchema>;
export type HomeRunInput = z.infer<typeof homeRunInputSchema>;
export type NewHomeRun = z.infer<typeof newHomeRunSchema>;
export type Submission = z.infer<typeof submissionSchema>;
export type WitnessRequest = z.infer<typeof witnessRequestSchema>;

export const submissionOperations = {
    createHomeRun: {
        method: 'post',
        path: '/homeruns',
        summary: 'Submit a home run for review',
        tags: ['submissions', 'players'],
        access: 'member',
        headers: idempotencyHeadersSchema,
        body: newHomeRunSchema,
        response: submissionSchema,
        status: 201,
    },
    updateHomeRun: {
        method: 'put',
        path: '/homeruns/:id',
        summary: 'Edit a pending home run',
        tags: ['submissions', 'players'],
        access: 'member',
        params: idParamsSchema,
        body: homeRunInputSchema,
        response: submissionSchema,
    },
    deleteHomeRun: {
        method: 'delete',
        path: '/homeruns/:id',
        summary: 'Delete a home run',
        tags: ['submissions', 'players', 'leaderboards', 'profiles'],
        access: 'member',
        params: idParamsSchema,
    },
    listSubmissions: {
        method: 'get',
        path: '/submissions',
        summary: "List the account's home runs in every status, newest first",
        tags: ['submissions'],
        access: 'member',
        query: cursorQuerySchema.extend({ playerId: idSchema.optional() }),
        response: createPageSchema(submissionSchema),
    },
    getSubmission: {
        method: 'get',
        path: '/submissions/:id',
        summary: "Get one of the account's home runs",
        tags: ['submissions'],
        access: 'member',
        params: idParamsSchema,
        response: submissionSchema,
    },
    addCheckIn: {
        method: 'post',
        path: '/homeruns/:id/check-in',
        summary: 'Add a check-in to a pending or approved home run',
        tags: ['submissions', 'leaderboards', 'profiles'],
        access: 'member',
        params: idParamsSchema,
        body: checkInSchema,
        response: submissionSchema,
    },
    requestWitness: {
        method: 'post',
        path: '/homeruns/:id/witness-requests',
        summary: 'Create a witness link, or return the open link of the same number',
        tags: ['submissions'],
        access: 'member',
        params: idParamsSchema,
        body: z.object({ phone: phoneInputSchema }),
        response: witnessRequestSchema,
        status: 201,
    },
} satisfies Operations;
