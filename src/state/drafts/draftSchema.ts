import { z } from 'zod';

import { GAME_TYPES, PIN_SOURCES, STATE_CODES } from '../../domain';

export const DRAFT_STEPS = ['player', 'ballpark', 'pins', 'media', 'checkIn', 'witness', 'review'] as const;

const positionSchema = z.object({ lat: z.number(), lng: z.number() });
const fixSchema = positionSchema.extend({ accuracyM: z.number(), capturedAt: z.string() });

const ballparkSchema = positionSchema.extend({
    /** While `isLocal`, the idempotency key of the request that will create the ballpark. */
    id: z.string(),
    isLocal: z.boolean(),
    name: z.string(),
    city: z.string(),
    state: z.enum(STATE_CODES),
    timeZone: z.string(),
});

const uploadStateSchema = z.discriminatedUnion('status', [
    z.object({ status: z.literal('compressing') }),
    z.object({ status: z.literal('uploading'), failureCount: z.int() }),
    z.object({ status: z.literal('processing'), mediaId: z.string() }),
    z.object({ status: z.literal('ready'), mediaId: z.string() }),
    z.object({ status: z.literal('failed'), code: z.string() }),
]);

const mediaSchema = z.object({
    /** Also the idempotency key of `POST /media`. The server frees the key of a failed or expired upload. */
    id: z.string(),
    kind: z.enum(['photo', 'video']),
    /** Null for an item of a stored home run, which exists only on the server. */
    file: z.object({ name: z.string(), mimeType: z.string(), bytes: z.number() }).nullable(),
    upload: uploadStateSchema,
});

const sendStateSchema = z.discriminatedUnion('status', [
    z.object({ status: z.literal('editing') }),
    z.object({ status: z.literal('queued') }),
    /** No response, or a status that a later attempt may not get. */
    z.object({ status: z.literal('failed'), code: z.string() }),
    /** A 4xx: the draft must change before it is sent again. */
    z.object({ status: z.literal('refused'), code: z.string() }),
]);

/** The stored facts of the home run that the draft edits or replaces, on which its witness and check-in depend. */
const originalSchema = z.object({
    playerId: z.string(),
    date: z.string(),
    ballparkId: z.string(),
    plate: positionSchema,
    landing: positionSchema,
    checkInDistanceM: z.number().nullable(),
    hasWitness: z.boolean(),
});

/** Version 1 of the persisted format. An incompatible change needs a new version and a migration from this one. */
export const draftSchema = z.object({
    /** Also the idempotency key of `POST /homeruns`. */
    id: z.string(),
    accountId: z.string(),
    /** Null until the user changes the draft. Such a draft holds nothing of theirs and is not listed. */
    editedAt: z.string().nullable(),
    step: z.enum(DRAFT_STEPS),
    playerId: z.string().nullable(),
    date: z.iso.date(),
    gameType: z.enum(GAME_TYPES),
    ballpark: ballparkSchema.nullable(),
    plate: positionSchema.nullable(),
    landing: positionSchema.nullable(),
    pinSource: z.enum(PIN_SOURCES),
    media: z.array(mediaSchema),
    checkIn: fixSchema.nullable(),
    /** As typed; empty for no witness. */
    witnessPhone: z.string(),
    /** Set once the home run exists on the server, so that sending is a `PUT`. */
    homeRunId: z.string().nullable(),
    original: originalSchema.nullable(),
    replacesHomeRunId: z.string().nullable(),
    /** Each distinct body, as JSON, that may have reached the server under `id`. */
    attemptedBodies: z.array(z.string()),
    send: sendStateSchema,
});

/** What an account's drafts share, and what outlives them. */
export const draftContextSchema = z.object({
    recentBallparks: z.array(ballparkSchema),
    /** Fixes for later check-ins, newest first. */
    fieldFixes: z.array(fixSchema),
    /** Newest first. The server keeps only a hash of the number, so the composer is reopened from here. */
    witnesses: z.array(z.object({ homeRunId: z.string(), phone: z.string() })),
});

export type Draft = z.infer<typeof draftSchema>;
export type DraftStep = Draft['step'];
export type DraftBallpark = z.infer<typeof ballparkSchema>;
export type DraftMedia = z.infer<typeof mediaSchema>;
export type UploadState = z.infer<typeof uploadStateSchema>;
export type DraftContext = z.infer<typeof draftContextSchema>;

export const EMPTY_DRAFT_CONTEXT: DraftContext = { recentBallparks: [], fieldFixes: [], witnesses: [] };
