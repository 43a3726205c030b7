import type { Ballpark, Submission } from '../api';
import type { AppThunk } from '../store';
import { discardDraft, saveDraft } from './draftPersistence';
import { getLatestDate } from './draftRules';
import type { Draft, DraftBallpark } from './draftSchema';
import { selectDrafts, selectDraftsAccountId, selectDraftsById } from './draftsSlice';

export function toDraftBallpark({ id, name, city, state, lat, lng, timeZone }: Ballpark): DraftBallpark {
    return { id, isLocal: false, name, city, state, lat, lng, timeZone };
}

/** Creates a draft for the signed-in account and returns its id. */
export function startDraft(prefill: Partial<Draft> = {}): AppThunk<string> {
    return (dispatch, getState, { adapters: { system } }) => {
        const accountId = selectDraftsAccountId(getState());
        if (!accountId) throw new Error('startDraft requires the drafts of an account to be loaded');

        const unchangedDrafts = Object.values(selectDraftsById(getState())).filter(({ editedAt }) => editedAt === null);
        unchangedDrafts.forEach(({ id }) => void dispatch(discardDraft(id)));

        const draft: Draft = {
            id: system.createId(),
            accountId,
            editedAt: null,
            step: 'player',
            playerId: null,
            date: getLatestDate(null),
            gameType: 'game',
            ballpark: null,
            plate: null,
            landing: null,
            pinSource: 'satellite',
            media: [],
            checkIn: null,
            witnessPhone: '',
            homeRunId: null,
            original: null,
            replacesHomeRunId: null,
            attemptedBodies: [],
            send: { status: 'editing' },
            ...prefill,
        };
        void dispatch(saveDraft(draft));
        return draft.id;
    };
}

/** "Add another": the next home run of the same day at the same field. */
export function startFollowUpDraft({ playerId, date, gameType, ballpark, plate, pinSource, checkIn }: Draft): AppThunk<string> {
    return startDraft({ playerId, date, gameType, ballpark, plate, pinSource, checkIn });
}

/** The id of the stored home run that `draft` edits or replaces. */
export function getRevisedHomeRunId(draft: Draft): string | null {
    return draft.homeRunId ?? draft.replacesHomeRunId;
}

/** For a deleted home run, whose edits can no longer be sent. */
export function discardRevisionDrafts(homeRunId: string): AppThunk<void> {
    return (dispatch, getState) => {
        const revisions = selectDrafts(getState()).filter((draft) => getRevisedHomeRunId(draft) === homeRunId);
        revisions.forEach(({ id }) => void dispatch(discardDraft(id)));
    };
}

/** Returns the draft that edits a pending home run or replaces a rejected one, creating it when there is none. */
export function startRevisionDraft(submission: Submission): AppThunk<string> {
    return (dispatch, getState) => {
        const linkField = submission.status === 'rejected' ? 'replacesHomeRunId' : 'homeRunId';
        const existingDraft = selectDrafts(getState()).find((draft) => draft[linkField] === submission.id);
        if (existingDraft) return existingDraft.id;

        const { id, playerId, date, gameType, pinSource, ballpark, checkInDistanceM, witness } = submission;
        const plate = { lat: submission.plateLat, lng: submission.plateLng };
        const landing = { lat: submission.landLat, lng: submission.landLng };
        const hasWitness = witness.state === 'sent' || witness.state === 'confirmed';
        const original = { playerId, date, ballparkId: ballpark.id, plate, landing, checkInDistanceM, hasWitness };

        return dispatch(
            startDraft({
                step: 'review',
                playerId,
                date,
                gameType,
                pinSource,
                plate,
                landing,
                ballpark: toDraftBallpark(ballpark),
                media: submission.media.map(({ id: mediaId, kind }) => ({
                    id: mediaId,
                    kind,
                    file: null,
                    upload: { status: 'ready', mediaId },
                })),
                original,
                [linkField]: id,
            })
        );
    };
}
