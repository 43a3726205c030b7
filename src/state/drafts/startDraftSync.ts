import type { Adapters } from '../../adapters';
import { selectIsOnline } from '../network/networkSlice';
import { selectAccount } from '../session/accountSlice';
import type { AppStore, RootState } from '../store';
import { requeueFailedDrafts } from './draftEditing';
import { restorePendingPick } from './draftMedia';
import { loadDrafts } from './draftPersistence';
import { attendedDraftChanged } from './draftsSlice';
import { startQueue } from './queue/startQueue';

/** Calls `listener` with the current value, and again whenever it changes. */
function watchState<Value>(store: AppStore, selectValue: (state: RootState) => Value, listener: (value: Value) => void): void {
    let previousValue = selectValue(store.getState());
    store.subscribe(() => {
        const value = selectValue(store.getState());
        if (value === previousValue) return;
        previousValue = value;
        listener(value);
    });
    listener(previousValue);
}

/** Loads the drafts of whichever account is signed in, and uploads and sends them, for the life of the app. */
export function startDraftSync(store: AppStore, { system }: Adapters): void {
    async function restoreDrafts(accountId: string | undefined): Promise<void> {
        if (!accountId) return;
        await store.dispatch(loadDrafts(accountId));
        store.dispatch(requeueFailedDrafts());
        await store.dispatch(restorePendingPick());
    }

    function resumeInBackground(): void {
        store.dispatch(attendedDraftChanged(null));
        store.dispatch(requeueFailedDrafts());
    }

    startQueue(store);
    watchState(
        store,
        (state) => selectAccount(state)?.id,
        (accountId) => void restoreDrafts(accountId)
    );
    watchState(store, selectIsOnline, resumeInBackground);
    system.subscribeToForeground(resumeInBackground);
}
