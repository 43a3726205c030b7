import { z } from 'zod';

import { ballparkSchema, ballparkSummarySchema } from './ballparks.schemas.ts';
import {
    createPageSchema,
    cursorQuerySchema,
    dateSchema,
    divisionSchema,
    gameTypeSchema,
    idParamsSchema,
    idSchema,
    pinsShape,
    positionSchema,
    stateCodeSchema,
} from './common.schemas.ts';
import { mediaItemSchema } from './media.schemas.ts';
import type { Operations } from './operation.ts';

export const homeRunSummarySchema = z
    .object({
        id: idSchema,
        playerId: idSchema,
        displayName: z.string(),
        distanceFt: z.int(),
        date: dateSchema,
        division: divisionSchema,
        gameType: gameTypeSchema,
        verified: z.boolean(),
        ballpark: ballparkSummarySchema,
    })
    .meta({ id: 'HomeRunSummary' });

const leaderboardEntrySchema = z.object({ ...homeRunSummarySchema.shape, rank: z.int() }).meta({ id: 'LeaderboardEntry' });

const homeRunDetailSchema = z
    .object({
        ...homeRunSummarySchema.shape,
        ...pinsShape,
        state: stateCodeSchema,
        rank: z.int().meta({ description: 'National, within division and game type' }),
        stateRank: z.int(),
        topPercent: z.int().nullable().meta({ description: '1 to 100; null while the leaderboard is too small' }),
        media: z.array(mediaItemSchema),
        shareUrl: z.string(),
    })
    .meta({ id: 'HomeRunDetail' });

const ballparkDetailSchema = z
    .object({
        ...ballparkSchema.shape,
        suggestedPlate: z.union([positionSchema, z.null()]),
        longest: z.array(homeRunSummarySchema).meta({ description: 'The ten longest home runs' }),
        landings: z
            .array(z.object({ id: idSchema, playerId: idSchema, distanceFt: z.int(), ...pinsShape }).meta({ id: 'Landing' }))
            .meta({ description: 'Pins of the 100 longest home runs' }),
    })
    .meta({ id: 'BallparkDetail' });

const distanceCountSchema = z.object({ distanceFt: z.int(), count: z.int() });

const nationalQuerySchema = z.object({ division: divisionSchema.default('12U'), game: gameTypeSchema.default('game') });

const leaderboardQuerySchema = nationalQuerySchema.extend({
    state: stateCodeSchema.optional(),
    sort: z.enum(['longest', 'recent']).default('longest'),
    ...cursorQuerySchema.shape,
});

export type HomeRunSummary = z.infer<typeof homeRunSummarySchema>;
export type LeaderboardEntry = z.infer<typeof leaderboardEntrySchema>;
export type DistanceCount = z.infer<typeof distanceCountSchema>;
export type NationalLeaderboardQuery = z.infer<typeof nationalQuerySchema>;
export type LeaderboardQuery = z.infer<typeof leaderboardQuerySchema>;
export type HomeRunDetail = z.infer<typeof homeRunDetailSchema>;
export type BallparkDetail = z.infer<typeof ballparkDetailSchema>;

export const leaderboardOperations = {
    getLeaderboard: {
        method: 'get',
        path: '/leaderboard',
        summary: 'Get a page of a leaderboard',
        tags: ['leaderboards'],
        access: 'public',
        query: leaderboardQuerySchema,
        response: createPageSchema(leaderboardEntrySchema).meta({ id: 'LeaderboardPage' }),
    },
    getDistanceDistribution: {
        method: 'get',
        path: '/leaderboard/distribution',
        summary: 'Count the home runs of a national leaderboard by distance, longest first',
        tags: ['leaderboards'],
        access: 'public',
        query: nationalQuerySchema,
        response: z.object({ items: z.array(distanceCountSchema) }),
    },
    getHomeRun: {
        method: 'get',
        path: '/homeruns/:id',
        summary: 'Get a public home run',
        tags: ['leaderboards'],
        access: 'public',
        params: idParamsSchema,
        response: homeRunDetailSchema,
    },
    getBallpark: {
        method: 'get',
        path: '/ballparks/:id',
        summary: 'Get a ballpark with its longest home runs',
        tags: ['leaderboards'],
        access: 'optional',
        params: idParamsSchema,
        response: ballparkDetailSchema,
    },
} satisfies Operations;
