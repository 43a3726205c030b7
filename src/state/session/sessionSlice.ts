import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Account } from '../api/api.generated';

export interface SessionState {
    /** Persisted in the secure store only. */
    token: string | null;
    hasExpired: boolean;
}

const initialState: SessionState = { token: null, hasExpired: false };

const sessionSlice = createSlice({
    name: 'session',
    initialState,
    reducers: {
        sessionStarted: (_state, action: PayloadAction<{ token: string; account: Account }>) => ({
            token: action.payload.token,
            hasExpired: false,
        }),
        /** Every slice that holds private data resets on this action. */
        sessionEnded: (_state, action: PayloadAction<{ reason: 'signedOut' | 'expired' }>) => ({
            token: null,
            hasExpired: action.payload.reason === 'expired',
        }),
    },
    selectors: {
        selectToken: (state) => state.token,
        selectHasSessionExpired: (state) => state.hasExpired,
    },
});

export const sessionReducer = sessionSlice.reducer;
export const { sessionStarted, sessionEnded } = sessionSlice.actions;
export const { selectToken, selectHasSessionExpired } = sessionSlice.selectors;
