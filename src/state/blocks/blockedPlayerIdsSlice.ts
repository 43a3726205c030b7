import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';

import { api } from '../api';
import { sessionEnded } from '../session/sessionSlice';
import { defineStoredDocument } from '../storedDocument';

/** Cached so that blocks apply from the first render and without a connection. */
export const blockedPlayerIdsDocument = defineStoredDocument<string[]>({
    key: 'blockedPlayerIds',
    version: 1,
    schema: z.array(z.string()),
});

const { listBlockedPlayers, blockPlayer, unblockPlayer } = api.endpoints;

const blockedPlayerIdsSlice = createSlice({
    name: 'blockedPlayerIds',
    initialState: [] as string[],
    reducers: {},
    extraReducers: (builder) =>
        builder
            .addCase(sessionEnded, () => [])
            .addMatcher(listBlockedPlayers.matchFulfilled, (_ids, { payload }) => payload.items.map(({ playerId }) => playerId))
            .addMatcher(blockPlayer.matchFulfilled, (ids, { meta }) => [...ids, meta.arg.originalArgs.id])
            .addMatcher(unblockPlayer.matchFulfilled, (ids, { meta }) => ids.filter((id) => id !== meta.arg.originalArgs.id)),
    selectors: {
        selectBlockedPlayerIds: (ids) => ids,
    },
});

export const blockedPlayerIdsReducer = blockedPlayerIdsSlice.reducer;
export const { selectBlockedPlayerIds } = blockedPlayerIdsSlice.selectors;
