import { getDistanceM, MAX_PLATE_TO_BALLPARK_M } from '../../domain';
import { selectIsOnline } from '../network/networkSlice';
import type { AppThunk } from '../store';
import { saveRecentBallpark } from './draftContext';
import { getRevisedHomeRunId } from './draftCreation';
import { hasConnectionError, restartUpload, retryUploads } from './draftMedia';
import { updateDraft } from './draftPersistence';
import { findValidFix, getCheckInTarget, getLatestDate, getValidCheckIn, isSubmitted } from './draftRules';
import type { Draft, DraftBallpark, DraftStep } from './draftSchema';
import { attendedDraftChanged, selectDraftContext, selectDrafts } from './draftsSlice';

/** Saves a change made by the user, which also clears the server's last refusal. */
export function editDraft(draftId: string, changes: Partial<Draft>): AppThunk<Promise<boolean>> {
    return updateDraft(draftId, (draft) =>
        isSubmitted(draft) ? {} : { ...changes, editedAt: new Date().toISOString(), send: { status: 'editing' } }
    );
}

/** On entering the check-in step, a saved fix that fits the home run becomes its check-in. */
export function goToStep(draftId: string, step: DraftStep): AppThunk<Promise<boolean>> {
    return (dispatch, getState) =>
        dispatch(
            updateDraft(draftId, (draft) => {
                const { fieldFixes } = selectDraftContext(getState());
                const shouldFindFix = step === 'checkIn' && !getValidCheckIn(draft);
                // Looking through the steps of a stored home run is not an edit of it.
                const isEdit = !getRevisedHomeRunId(draft);
                return {
                    step,
                    checkIn: shouldFindFix ? findValidFix(fieldFixes, getCheckInTarget(draft)) : draft.checkIn,
                    editedAt: isEdit ? new Date().toISOString() : draft.editedAt,
                };
            })
        );
}

/** Continues to the pins, and keeps those already placed when the plate also fits `ballpark`. */
export function chooseBallpark(draft: Draft, ballpark: DraftBallpark): AppThunk<Promise<boolean>> {
    return (dispatch) => {
        const keepsPins = draft.plate !== null && getDistanceM(draft.plate, ballpark) <= MAX_PLATE_TO_BALLPARK_M;
        const pins = keepsPins ? {} : { plate: null, landing: null };
        // Today on the phone can be tomorrow at a ballpark further west.
        const latestDate = getLatestDate(ballpark);
        const date = draft.date > latestDate ? latestDate : draft.date;
        void dispatch(saveRecentBallpark(ballpark));
        return dispatch(editDraft(draft.id, { ballpark, date, step: 'pins', ...pins }));
    };
}

/** Hands the draft to the queue, on Submit and on Retry. */
export function submitDraft(draftId: string): AppThunk<Promise<boolean>> {
    return (dispatch, getState) => {
        dispatch(attendedDraftChanged(selectIsOnline(getState()) ? draftId : null));
        void dispatch(retryUploads(draftId));
        return dispatch(updateDraft(draftId, () => ({ editedAt: new Date().toISOString(), send: { status: 'queued' } })));
    };
}

/** Takes the draft back from the queue. `attemptedBodies` covers a request that was already under way. */
export function reopenDraft(draftId: string, step: DraftStep): AppThunk<Promise<boolean>> {
    return updateDraft(draftId, () => ({ step, send: { status: 'editing' } }));
}

/** Retries what failed in the submitted drafts for a reason that a new connection may remove. */
export function requeueFailedDrafts(): AppThunk<void> {
    return (dispatch, getState) => {
        for (const { id, send, media } of selectDrafts(getState()).filter(isSubmitted)) {
            media.filter(hasConnectionError).forEach((item) => void dispatch(restartUpload(id, item)));
            if (send.status === 'failed') void dispatch(updateDraft(id, () => ({ send: { status: 'queued' } })));
        }
    };
}
