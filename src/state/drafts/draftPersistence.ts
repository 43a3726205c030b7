import { selectAccount } from '../session/accountSlice';
import type { AppThunk } from '../store';
import { type Draft, type DraftContext, EMPTY_DRAFT_CONTEXT } from './draftSchema';
import {
    contextChanged,
    draftChanged,
    draftRemoved,
    draftsLoaded,
    selectDraft,
    selectDraftContext,
    selectDraftsAccountId,
    selectHasStorageError,
    storageErrorChanged,
} from './draftsSlice';
import { eraseAccountDrafts, eraseDraft, readDrafts, writeDraft, writeDraftContext } from './draftStorage';

/** Resolves to whether `write` succeeded. After a failure the state stays in memory, and the screens show a warning. */
export function trackWrite(write: Promise<void>): AppThunk<Promise<boolean>> {
    return async (dispatch, getState) => {
        const hasError = await write.then(
            () => false,
            () => true
        );
        if (hasError !== selectHasStorageError(getState())) dispatch(storageErrorChanged(hasError));
        return !hasError;
    };
}

export function loadDrafts(accountId: string): AppThunk<Promise<void>> {
    return async (dispatch, getState, { adapters: { storage } }) => {
        const stored = await readDrafts(storage, accountId).catch(() => null);
        if (selectAccount(getState())?.id !== accountId) return;
        dispatch(draftsLoaded({ accountId, drafts: [], context: EMPTY_DRAFT_CONTEXT, unreadableCount: 0, ...stored }));
        if (!stored) dispatch(storageErrorChanged(true));
    };
}

/** Changes the state at once, and resolves to whether the change reached storage. */
export function saveDraft(draft: Draft): AppThunk<Promise<boolean>> {
    return (dispatch, _getState, { adapters: { storage } }) => {
        dispatch(draftChanged(draft));
        return dispatch(trackWrite(writeDraft(storage, draft)));
    };
}

/** Applies `getChanges` to the current draft. Does nothing once the draft is discarded, accepted or unloaded. */
export function updateDraft(draftId: string, getChanges: (draft: Draft) => Partial<Draft>): AppThunk<Promise<boolean>> {
    return async (dispatch, getState) => {
        const draft = selectDraft(getState(), draftId);
        return draft !== undefined && dispatch(saveDraft({ ...draft, ...getChanges(draft) }));
    };
}

export function updateDraftContext(getChanges: (context: DraftContext) => Partial<DraftContext>): AppThunk<Promise<boolean>> {
    return async (dispatch, getState, { adapters: { storage } }) => {
        const accountId = selectDraftsAccountId(getState());
        if (!accountId) return false;
        const current = selectDraftContext(getState());
        const context = { ...current, ...getChanges(current) };
        dispatch(contextChanged(context));
        return dispatch(trackWrite(writeDraftContext(storage, accountId, context)));
    };
}

export function discardDraft(draftId: string): AppThunk<Promise<void>> {
    return async (dispatch, getState, { adapters }) => {
        const draft = selectDraft(getState(), draftId);
        if (!draft) return;
        dispatch(draftRemoved(draftId));
        await dispatch(trackWrite(eraseDraft(adapters, draft)));
    };
}

/** For account deletion. Signing out keeps the drafts. */
export function deleteAccountDrafts(accountId: string): AppThunk<Promise<void>> {
    return async (dispatch, _getState, { adapters }) => {
        await dispatch(trackWrite(eraseAccountDrafts(adapters, accountId)));
    };
}
