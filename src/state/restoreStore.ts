import type { KeyValueStore } from '../adapters';
import type { StoreDependencies } from './dependencies';
import { startDraftSync } from './drafts/startDraftSync';
import { subscribeToDevice } from './network/subscribeToDevice';
import { persistedSlices, type RootState } from './reducers';
import { readToken } from './session/sessionEffects';
import { sessionEnded } from './session/sessionSlice';
import { type AppStore, createStore } from './store';

const PERSISTED_NAMES = Object.keys(persistedSlices) as (keyof RootState)[];

async function readPersistedState(storage: KeyValueStore): Promise<Partial<RootState>> {
    const entries = await Promise.all(PERSISTED_NAMES.map(async (name) => [name, await persistedSlices[name]?.read(storage)]));
    return Object.fromEntries(entries);
}

function persistSlice<Name extends keyof RootState>(store: AppStore, storage: KeyValueStore, name: Name): void {
    let savedValue = store.getState()[name];
    store.subscribe(() => {
        const value = store.getState()[name];
        if (value !== savedValue) {
            savedValue = value;
            // These slices cache server data, so a failed write loses nothing.
            persistedSlices[name]?.write(storage, value).catch((error) => console.warn(`Cannot persist slice "${name}"`, error));
        }
    });
}

/** Creates the store from what the device has saved, and connects it to the device. */
export async function restoreStore(dependencies: StoreDependencies): Promise<AppStore> {
    const { storage, secureStore } = dependencies.adapters;
    const [persistedState, token] = await Promise.all([readPersistedState(storage), readToken(secureStore)]);
    const store = createStore(dependencies, { ...persistedState, session: { token, hasExpired: false } });

    PERSISTED_NAMES.forEach((name) => persistSlice(store, storage, name));
    // The iOS keychain survives a reinstall, and a restored backup has no keychain. Half a session is no session.
    if (Boolean(token) !== Boolean(persistedState.account)) {
        store.dispatch(sessionEnded({ reason: 'signedOut' }));
    }
    store.dispatch(subscribeToDevice());
    startDraftSync(store, dependencies.adapters);
    return store;
}
