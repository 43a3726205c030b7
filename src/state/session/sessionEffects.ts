import type { KeyValueStore } from '../../adapters';
import { addTagTypes, api } from '../api';
import type { AppStartListening } from '../store';
import { sessionEnded, sessionStarted } from './sessionSlice';

const TOKEN_KEY = 'sessionToken';

/** A secure store that cannot be read, as after restoring a backup, counts as signed out. */
export function readToken(secureStore: KeyValueStore): Promise<string | null> {
    return secureStore.getItem(TOKEN_KEY).catch(() => null);
}

export function addSessionListeners(startListening: AppStartListening): void {
    startListening({
        actionCreator: sessionStarted,
        effect: async (action, { dispatch, extra }) => {
            // Public responses differ once the viewer is known, for example in ownership.
            dispatch(api.util.invalidateTags([...addTagTypes]));
            await extra.adapters.secureStore.setItem(TOKEN_KEY, action.payload.token);
        },
    });
    startListening({
        actionCreator: sessionEnded,
        effect: async (_action, { dispatch, extra }) => {
            dispatch(api.util.resetApiState());
            await extra.adapters.secureStore.removeItem(TOKEN_KEY);
        },
    });
}
