import { combineReducers } from '@reduxjs/toolkit';

import { api } from './api';
import { blockedPlayerIdsDocument, blockedPlayerIdsReducer } from './blocks/blockedPlayerIdsSlice';
import { configReducer } from './config/configSlice';
import { draftsReducer } from './drafts/draftsSlice';
import { leaderboardSnapshotDocument, leaderboardSnapshotReducer } from './leaderboard/leaderboardSnapshotSlice';
import { networkReducer } from './network/networkSlice';
import { playersDocument, playersReducer } from './players/playersSlice';
import { accountDocument, accountReducer } from './session/accountSlice';
import { sessionReducer } from './session/sessionSlice';
import type { StoredDocument } from './storedDocument';

export const rootReducer = combineReducers({
    api: api.reducer,
    account: accountReducer,
    blockedPlayerIds: blockedPlayerIdsReducer,
    config: configReducer,
    drafts: draftsReducer,
    leaderboardSnapshot: leaderboardSnapshotReducer,
    network: networkReducer,
    players: playersReducer,
    session: sessionReducer,
});

export type RootState = ReturnType<typeof rootReducer>;

/** Slices that are restored before the first render and saved on every change. */
export const persistedSlices: { [Name in keyof RootState]?: StoredDocument<RootState[Name]> } = {
    account: accountDocument,
    blockedPlayerIds: blockedPlayerIdsDocument,
    leaderboardSnapshot: leaderboardSnapshotDocument,
    players: playersDocument,
};
