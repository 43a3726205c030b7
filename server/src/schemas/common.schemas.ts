import { z } from 'zod';

import { DIVISIONS, GAME_TYPES, normalizeText, STATE_CODES } from '../domain/index.ts';
import { ERROR_STATUSES, type ErrorCode } from '../errors.ts';

const CONTROL_CHARACTER_PATTERN = /[\p{Cc}\p{Cs}]/u;

export const idSchema = z.uuid().toLowerCase();
export const dateSchema = z.iso.date();
export const timestampSchema = z.iso.datetime({ offset: true });
export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);
export const divisionSchema = z.enum(DIVISIONS).meta({ id: 'Division' });
export const gameTypeSchema = z.enum(GAME_TYPES).meta({ id: 'GameType' });
export const stateCodeSchema = z.enum(STATE_CODES).meta({ id: 'StateCode' });
export const phoneInputSchema = z.string().min(1).max(40).meta({ description: 'E.164, or a US number as people type it' });

export const positionSchema = z.object({ lat: latitudeSchema, lng: longitudeSchema }).meta({ id: 'Position' });

export const pinsShape = {
    plateLat: latitudeSchema,
    plateLng: longitudeSchema,
    landLat: latitudeSchema,
    landLng: longitudeSchema,
};

export const idParamsSchema = z.object({ id: idSchema });

export const cursorQuerySchema = z.object({
    cursor: z.string().min(1).max(400).optional().meta({ description: '`nextCursor` of the previous page' }),
});

export const idempotencyHeadersSchema = z.object({
    'idempotency-key': z
        .string()
        .min(1)
        .max(200)
        .optional()
        .meta({ description: 'A repeated key returns the resource that its first request created' }),
});

/** Text typed by a user, normalized to one line. PostgreSQL cannot store NUL, so control characters are rejected. */
export function createTextSchema(maxLength: number, minLength = 1): z.ZodString {
    return z
        .string()
        .overwrite(normalizeText)
        .min(minLength)
        .max(maxLength)
        .refine((text) => !CONTROL_CHARACTER_PATTERN.test(text), 'must not contain control characters');
}

export function createPageSchema<Item extends z.ZodType>(
    itemSchema: Item
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
    return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

export const errorCodeSchema = z.enum(Object.keys(ERROR_STATUSES) as ErrorCode[]).meta({ id: 'ErrorCode' });

export const problemSchema = z
    .object({
        type: z.string(),
        title: z.string(),
        status: z.int(),
        code: errorCodeSchema,
        detail: z.string(),
        retryAfterS: z.int().optional(),
    })
    .meta({ id: 'Problem', description: 'RFC 9457 problem details' });

export type Problem = z.infer<typeof problemSchema>;
