import { z } from 'zod';

import { MAX_BALLPARK_NAME_LENGTH, MAX_CITY_LENGTH } from '../domain/index.ts';
import {
    createPageSchema,
    createTextSchema,
    idempotencyHeadersSchema,
    idSchema,
    latitudeSchema,
    longitudeSchema,
    stateCodeSchema,
} from './common.schemas.ts';
import type { Operations } from './operation.ts';

export const ballparkSummarySchema = z
    .object({
        id: idSchema,
        name: z.string(),
        city: z.string().meta({ description: 'Empty when unknown' }),
        state: stateCodeSchema,
    })
    .meta({ id: 'BallparkSummary' });

export const ballparkSchema = z
    .object({
        ...ballparkSummarySchema.shape,
        lat: latitudeSchema,
        lng: longitudeSchema,
        timeZone: z.string().meta({ description: 'IANA zone in which dates at this ballpark are judged' }),
    })
    .meta({ id: 'Ballpark' });

const ballparkResultSchema = z
    .object({ ...ballparkSchema.shape, distanceM: z.int().nullable().meta({ description: 'From `lat`, `lng` when given' }) })
    .meta({ id: 'BallparkResult' });

const ballparkQuerySchema = z
    .object({
        q: createTextSchema(100).optional(),
        lat: z.coerce.number().min(-90).max(90).optional(),
        lng: z.coerce.number().min(-180).max(180).optional(),
    })
    .refine(({ lat, lng }) => (lat === undefined) === (lng === undefined), 'lat and lng must be given together')
    .refine(({ q, lat }) => q !== undefined || lat !== undefined, 'q, or lat and lng, is required');

const ballparkInputSchema = z
    .object({
        name: createTextSchema(MAX_BALLPARK_NAME_LENGTH),
        city: createTextSchema(MAX_CITY_LENGTH),
        state: stateCodeSchema,
        lat: latitudeSchema,
        lng: longitudeSchema,
    })
    .meta({ id: 'BallparkInput' });

export type Ballpark = z.infer<typeof ballparkSchema>;
export type BallparkResult = z.infer<typeof ballparkResultSchema>;
export type BallparkQuery = z.infer<typeof ballparkQuerySchema>;
export type BallparkInput = z.infer<typeof ballparkInputSchema>;

export const ballparkOperations = {
    searchBallparks: {
        method: 'get',
        path: '/ballparks',
        summary: 'Search ballparks by text, by position, or by both',
        tags: ['ballparks'],
        access: 'optional',
        query: ballparkQuerySchema,
        response: createPageSchema(ballparkResultSchema),
    },
    createBallpark: {
        method: 'post',
        path: '/ballparks',
        summary: 'Add a field, private to the account until a home run there is approved',
        tags: ['ballparks'],
        access: 'member',
        headers: idempotencyHeadersSchema,
        body: ballparkInputSchema,
        response: ballparkSchema,
        status: 201,
    },
} satisfies Operations;
