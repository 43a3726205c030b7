import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Submission } from '../api';
import { sessionEnded } from '../session/sessionSlice';
import { type Draft, type DraftContext, EMPTY_DRAFT_CONTEXT } from './draftSchema';
import type { StoredDrafts } from './draftStorage';

/** A draft that the server accepted since the app started. */
export interface Receipt {
    draft: Draft;
    submission: Submission;
}

interface DraftsState {
    /** The account whose drafts are loaded. */
    accountId: string | null;
    byId: Record<string, Draft>;
    context: DraftContext;
    unreadableCount: number;
    hasStorageError: boolean;
    /** 0 to 1 by media id. Kept apart from the drafts, so that progress causes no storage write. */
    progressByMediaId: Record<string, number>;
    receiptsByDraftId: Record<string, Receipt>;
    /** The draft whose send the user is watching. Only its acceptance may open the SMS composer. */
    attendedDraftId: string | null;
}

const initialState: DraftsState = {
    accountId: null,
    byId: {},
    context: EMPTY_DRAFT_CONTEXT,
    unreadableCount: 0,
    hasStorageError: false,
    progressByMediaId: {},
    receiptsByDraftId: {},
    attendedDraftId: null,
};

const selectListedDrafts = createSelector([(state: DraftsState) => state.byId], (byId) =>
    Object.values(byId)
        .filter((draft) => draft.editedAt !== null)
        .sort((first, second) => (second.editedAt ?? '').localeCompare(first.editedAt ?? ''))
);

const draftsSlice = createSlice({
    name: 'drafts',
    initialState,
    reducers: {
        draftsLoaded(_state, { payload }: PayloadAction<StoredDrafts & { accountId: string }>) {
            const { drafts, ...fields } = payload;
            return { ...initialState, ...fields, byId: Object.fromEntries(drafts.map((draft) => [draft.id, draft])) };
        },
        draftChanged(state, { payload: draft }: PayloadAction<Draft>) {
            state.byId[draft.id] = draft;
        },
        draftRemoved(state, { payload: draftId }: PayloadAction<string>) {
            delete state.byId[draftId];
        },
        draftAccepted(state, { payload: receipt }: PayloadAction<Receipt>) {
            delete state.byId[receipt.draft.id];
            state.receiptsByDraftId[receipt.draft.id] = receipt;
        },
        contextChanged(state, { payload: context }: PayloadAction<DraftContext>) {
            state.context = context;
        },
        storageErrorChanged(state, { payload: hasError }: PayloadAction<boolean>) {
            state.hasStorageError = hasError;
        },
        progressChanged(state, { payload }: PayloadAction<{ mediaId: string; fraction: number }>) {
            // Whole percents, so that most progress events change no state.
            state.progressByMediaId[payload.mediaId] = Math.round(Math.min(1, payload.fraction) * 100) / 100;
        },
        attendedDraftChanged(state, { payload: draftId }: PayloadAction<string | null>) {
            state.attendedDraftId = draftId;
        },
    },
    // Only the state in memory: the stored drafts are loaded again when the account signs back in.
    extraReducers: (builder) => builder.addCase(sessionEnded, () => initialState),
    selectors: {
        selectDraftsAccountId: (state) => state.accountId,
        /** Includes the drafts that the user has not changed. */
        selectDraftsById: (state) => state.byId,
        /** The drafts that the user has changed, most recent first. */
        selectDrafts: selectListedDrafts,
        selectDraft: (state, draftId: string): Draft | undefined => state.byId[draftId],
        selectDraftContext: (state) => state.context,
        selectUnreadableDraftCount: (state) => state.unreadableCount,
        selectHasStorageError: (state) => state.hasStorageError,
        selectProgress: (state, mediaId: string) => state.progressByMediaId[mediaId] ?? 0,
        selectReceipt: (state, draftId: string): Receipt | undefined => state.receiptsByDraftId[draftId],
        selectAttendedDraftId: (state) => state.attendedDraftId,
    },
});

export const draftsReducer = draftsSlice.reducer;

export const {
    attendedDraftChanged,
    contextChanged,
    draftAccepted,
    draftChanged,
    draftRemoved,
    draftsLoaded,
    progressChanged,
    storageErrorChanged,
} = draftsSlice.actions;

export const {
    selectAttendedDraftId,
    selectDraft,
    selectDraftContext,
    selectDrafts,
    selectDraftsAccountId,
    selectDraftsById,
    selectHasStorageError,
    selectProgress,
    selectReceipt,
    selectUnreadableDraftCount,
} = draftsSlice.selectors;
