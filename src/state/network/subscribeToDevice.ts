import { api } from '../api';
import type { AppThunk } from '../store';
import { connectivityChanged, selectIsOnline } from './networkSlice';

/** Tracks connectivity, and refetches the active queries on reconnect and on foreground, for the life of the app. */
export function subscribeToDevice(): AppThunk {
    return (dispatch, getState, { adapters }) => {
        const { onFocus, onOnline, onOffline } = api.internalActions;

        adapters.system.subscribeToForeground(() => dispatch(onFocus()));
        adapters.connectivity.subscribeToOnline((isOnline) => {
            if (isOnline !== selectIsOnline(getState())) {
                dispatch(connectivityChanged(isOnline));
                dispatch(isOnline ? onOnline() : onOffline());
            }
        });
    };
}
