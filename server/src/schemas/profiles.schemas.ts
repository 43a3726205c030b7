import { z } from 'zod';

import {
    createPageSchema,
    createTextSchema,
    cursorQuerySchema,
    dateSchema,
    divisionSchema,
    idParamsSchema,
    idSchema,
    stateCodeSchema,
} from './common.schemas.ts';
import { homeRunSummarySchema } from './leaderboards.schemas.ts';
import { mediaItemSchema } from './media.schemas.ts';
import type { Operations } from './operation.ts';

const cardProgressSchema = z
    .object({
        cardId: z.string(),
        earnedOn: dateSchema.nullable().meta({ description: 'Null while the card is locked' }),
        progress: z.int().meta({ description: "Current value of the card's metric" }),
    })
    .meta({ id: 'CardProgress' });

const homeRunPageSchema = createPageSchema(homeRunSummarySchema).meta({ id: 'HomeRunPage' });

const playerProfileSchema = z
    .object({
        id: idSchema,
        displayName: z.string(),
        division: divisionSchema,
        state: stateCodeSchema,
        homeRunCount: z.int(),
        longestFt: z.int(),
        longestHomeRunId: idSchema,
        nationalRank: z.object({ rank: z.int(), division: divisionSchema }).nullable(),
        cards: z.array(cardProgressSchema),
        highlights: z.array(z.object({ ...mediaItemSchema.shape, homeRunId: idSchema }).meta({ id: 'Highlight' })),
        homeRuns: homeRunPageSchema,
    })
    .meta({ id: 'PlayerProfile' });

const earnedCardKeySchema = z.object({ playerId: idSchema, cardId: createTextSchema(40) });
const cardRevealSchema = earnedCardKeySchema.extend({ displayName: z.string() }).meta({ id: 'CardReveal' });

export type CardProgress = z.infer<typeof cardProgressSchema>;
export type PlayerProfile = z.infer<typeof playerProfileSchema>;
export type CardReveal = z.infer<typeof cardRevealSchema>;

export const profileOperations = {
    getPlayerProfile: {
        method: 'get',
        path: '/players/:id',
        summary: 'Get a public profile with the first page of its home runs',
        tags: ['profiles'],
        access: 'public',
        params: idParamsSchema,
        response: playerProfileSchema,
    },
    listPlayerHomeRuns: {
        method: 'get',
        path: '/players/:id/homeruns',
        summary: "List a player's public home runs, most recent first",
        tags: ['profiles'],
        access: 'public',
        params: idParamsSchema,
        query: cursorQuerySchema,
        response: homeRunPageSchema,
    },
    listCardReveals: {
        method: 'get',
        path: '/card-reveals',
        summary: 'List the earned cards that the account has not seen',
        tags: ['cardReveals'],
        access: 'member',
        response: createPageSchema(cardRevealSchema),
    },
    markCardsRevealed: {
        method: 'post',
        path: '/card-reveals',
        summary: 'Record that the account has seen earned cards',
        tags: ['cardReveals'],
        access: 'member',
        body: z.object({ items: z.array(earnedCardKeySchema).min(1).max(100) }),
    },
} satisfies Operations;
