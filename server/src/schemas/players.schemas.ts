import { z } from 'zod';

import { isValidName, MAX_NAME_LENGTH } from '../domain/index.ts';
import {
    createPageSchema,
    createTextSchema,
    divisionSchema,
    idempotencyHeadersSchema,
    idParamsSchema,
    idSchema,
    stateCodeSchema,
} from './common.schemas.ts';
import type { Operations } from './operation.ts';

const nameSchema = createTextSchema(MAX_NAME_LENGTH).refine(
    isValidName,
    'must contain a letter, and only letters, spaces, periods, commas, apostrophes and hyphens'
);

const playerFieldsSchema = z.object({
    firstName: nameSchema,
    lastName: nameSchema,
    birthYear: z.int(),
    bornAfterMay1: z.boolean(),
    divisionOverride: z.union([divisionSchema, z.null()]),
    homeState: stateCodeSchema,
});

const playerInputSchema = playerFieldsSchema
    .partial({ bornAfterMay1: true, divisionOverride: true })
    .extend({ consentConfirmed: z.literal(true) })
    .meta({ id: 'PlayerInput' });

const playerUpdateSchema = playerFieldsSchema.partial().meta({ id: 'PlayerUpdate' });

const ownPlayerSchema = playerFieldsSchema
    .extend({
        id: idSchema,
        division: divisionSchema,
        displayName: z.string(),
        publicName: z.string().nullable().meta({ description: 'The reviewed name that others see; null before any approval' }),
        isNameChangePending: z.boolean(),
        isHidden: z.boolean(),
        homeRunCount: z.int().meta({ description: 'Public home runs; the public profile exists while this is above 0' }),
        pendingCount: z.int(),
        cardCount: z.int(),
        longestFt: z.int().nullable(),
    })
    .meta({ id: 'OwnPlayer' });

export type PlayerInput = z.infer<typeof playerInputSchema>;
export type PlayerUpdate = z.infer<typeof playerUpdateSchema>;
export type OwnPlayer = z.infer<typeof ownPlayerSchema>;

export const playerOperations = {
    listPlayers: {
        method: 'get',
        path: '/players',
        summary: "List the account's players",
        tags: ['players'],
        access: 'member',
        response: createPageSchema(ownPlayerSchema),
    },
    createPlayer: {
        method: 'post',
        path: '/players',
        summary: 'Add a player',
        tags: ['players'],
        access: 'member',
        headers: idempotencyHeadersSchema,
        body: playerInputSchema,
        response: ownPlayerSchema,
        status: 201,
    },
    updatePlayer: {
        method: 'patch',
        path: '/players/:id',
        summary: 'Edit a player; a changed public name waits for review',
        tags: ['players', 'submissions', 'profiles'],
        access: 'member',
        params: idParamsSchema,
        body: playerUpdateSchema,
        response: ownPlayerSchema,
    },
    deletePlayer: {
        method: 'delete',
        path: '/players/:id',
        summary: 'Delete a player with all home runs',
        tags: ['players', 'submissions', 'leaderboards', 'profiles'],
        access: 'member',
        params: idParamsSchema,
    },
} satisfies Operations;
