import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';

import { DIVISIONS, STATE_CODES } from '../../domain';
import { api, type OwnPlayer } from '../api';
import { sessionEnded } from '../session/sessionSlice';
import { defineStoredDocument } from '../storedDocument';

const playerSchema = z.object({
    id: z.string(),
    firstName: z.string(),
    lastName: z.string(),
    birthYear: z.number(),
    bornAfterMay1: z.boolean(),
    divisionOverride: z.enum(DIVISIONS).nullable(),
    homeState: z.enum(STATE_CODES),
    division: z.enum(DIVISIONS),
    displayName: z.string(),
    publicName: z.string().nullable(),
    isNameChangePending: z.boolean(),
    isHidden: z.boolean(),
    homeRunCount: z.number(),
    pendingCount: z.number(),
    cardCount: z.number(),
    longestFt: z.number().nullable(),
});

/** Cached so that a draft can be started without a connection. Null until the first load. */
export const playersDocument = defineStoredDocument<OwnPlayer[] | null>({
    key: 'players',
    version: 1,
    schema: z.array(playerSchema).nullable(),
});

const { listPlayers, createPlayer, updatePlayer, deletePlayer } = api.endpoints;

// Applying each mutation's result shows the change at once, and keeps it when the refetch fails.
const playersSlice = createSlice({
    name: 'players',
    initialState: null as OwnPlayer[] | null,
    reducers: {},
    extraReducers: (builder) =>
        builder
            .addCase(sessionEnded, () => null)
            .addMatcher(listPlayers.matchFulfilled, (_players, action) => action.payload.items)
            .addMatcher(createPlayer.matchFulfilled, (players, { payload }) => [
                ...(players ?? []).filter(({ id }) => id !== payload.id),
                payload,
            ])
            .addMatcher(
                updatePlayer.matchFulfilled,
                (players, { payload }) => players && players.map((player) => (player.id === payload.id ? payload : player))
            )
            .addMatcher(
                deletePlayer.matchFulfilled,
                (players, { meta }) => players && players.filter(({ id }) => id !== meta.arg.originalArgs.id)
            ),
    selectors: {
        selectPlayers: (players) => players,
    },
});

export const playersReducer = playersSlice.reducer;
export const { selectPlayers } = playersSlice.selectors;
