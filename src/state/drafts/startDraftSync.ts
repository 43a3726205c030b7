import type { Adapters } from '../../adapters';
import { selectIsOnline } from '../network/networkSlice';
import { selectAccount } from '../session/accountSlice';
import { selectHasSessionExpired } from '../session/sessionSlice';
import type { AppStore, RootState } from '../store';
import { requeueFailedDrafts } from './draftEditing';
import { restorePendingPick } from './draftMedia';
import { loadDrafts, trackWrite } from './draftPersistence';
import { attendedDraftChanged } from './draftsSlice';
import { eraseDraftContext } from './draftStorage';
import { selectHasDueTasks, startQueue } from './queue/startQueue';

/** Calls `listener` with the current value, and again with the previous one whenever it changes. */
function watchState<Value>(
    store: AppStore,
    selectValue: (state: RootState) => Value,
    listener: (value: Value, previousValue?: Value) => void
): void {
    let currentValue = selectValue(store.getState());
    store.subscribe(() => {
        const previousValue = currentValue;
        currentValue = selectValue(store.getState());
        if (currentValue !== previousValue) listener(currentValue, previousValue);
    });
    listener(currentValue);
}

/** Loads the drafts of whichever account is signed in, and uploads and sends them, for the life of the app. */
export function startDraftSync(store: AppStore, { storage, system }: Adapters): void {
    async function restoreDrafts(accountId: string): Promise<void> {
        await store.dispatch(loadDrafts(accountId));
        store.dispatch(requeueFailedDrafts());
        await store.dispatch(restorePendingPick());
    }

    // The context holds positions and other people's numbers, so it does not stay behind a deliberate sign-out.
    function switchAccount(accountId: string | undefined, previousAccountId?: string): void {
        if (previousAccountId && !selectHasSessionExpired(store.getState())) {
            void store.dispatch(trackWrite(eraseDraftContext(storage, previousAccountId)));
        }
        if (accountId) void restoreDrafts(accountId);
    }

    function resumeUnattended(): void {
        store.dispatch(attendedDraftChanged(null));
        store.dispatch(requeueFailedDrafts());
    }

    startQueue(store);
    // A suspended upload or compression starts again from zero, so one that outlasts the auto-lock time would never finish.
    watchState(store, selectHasDueTasks, (hasDueTasks) => system.setKeepAwake(hasDueTasks));
    watchState(store, (state) => selectAccount(state)?.id, switchAccount);
    watchState(store, selectIsOnline, resumeUnattended);
    system.subscribeToForeground(resumeUnattended);
}
