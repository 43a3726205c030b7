import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { DIVISIONS, GAME_TYPES, PAGE_SIZE, STATE_CODES } from '../../domain';
import type { LeaderboardEntry } from '../api';
import { defineStoredDocument } from '../storedDocument';
import type { LeaderboardFilters } from './leaderboardApi';

// About 70 KB of JSON. Android limits one storage entry to about 2 MB.
export const MAX_SNAPSHOT_ENTRY_COUNT = 4 * PAGE_SIZE;

export interface LeaderboardSnapshot {
    filters: LeaderboardFilters;
    entries: LeaderboardEntry[];
    /** Epoch milliseconds. */
    fetchedAt: number;
}

const entrySchema = z.object({
    id: z.string(),
    playerId: z.string(),
    displayName: z.string(),
    rank: z.number(),
    distanceFt: z.number(),
    date: z.string(),
    division: z.enum(DIVISIONS),
    gameType: z.enum(GAME_TYPES),
    verified: z.boolean(),
    ballpark: z.object({ id: z.string(), name: z.string(), city: z.string(), state: z.enum(STATE_CODES) }),
});

const filtersSchema = z.object({
    division: z.enum(DIVISIONS),
    game: z.enum(GAME_TYPES),
    sort: z.enum(['longest', 'recent']),
    state: z.enum(STATE_CODES).optional(),
});

/** The leaderboard that was viewed last. It restores the filters on start and is shown when a request cannot connect. */
export const leaderboardSnapshotDocument = defineStoredDocument<LeaderboardSnapshot | null>({
    key: 'leaderboardSnapshot',
    version: 1,
    schema: z.object({ filters: filtersSchema, entries: z.array(entrySchema), fetchedAt: z.number() }).nullable(),
});

const leaderboardSnapshotSlice = createSlice({
    name: 'leaderboardSnapshot',
    initialState: null as LeaderboardSnapshot | null,
    reducers: {
        leaderboardViewed: (_snapshot, { payload }: PayloadAction<LeaderboardSnapshot>) => ({
            ...payload,
            entries: payload.entries.slice(0, MAX_SNAPSHOT_ENTRY_COUNT),
        }),
    },
    selectors: {
        selectLeaderboardSnapshot: (snapshot) => snapshot,
    },
});

export const leaderboardSnapshotReducer = leaderboardSnapshotSlice.reducer;
export const { leaderboardViewed } = leaderboardSnapshotSlice.actions;
export const { selectLeaderboardSnapshot } = leaderboardSnapshotSlice.selectors;
