import {
    configureStore,
    createListenerMiddleware,
    type Store,
    type ThunkAction,
    type ThunkDispatch,
    type TypedStartListening,
    type UnknownAction,
} from '@reduxjs/toolkit';

import { api } from './api';
import type { StoreDependencies } from './dependencies';
import { rootReducer, type RootState } from './reducers';
import { addSessionListeners } from './session/sessionEffects';

export type { RootState };
export type AppDispatch = ThunkDispatch<RootState, StoreDependencies, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };
export type AppThunk<Result = void> = ThunkAction<Result, RootState, StoreDependencies, UnknownAction>;
export type AppStartListening = TypedStartListening<RootState, AppDispatch, StoreDependencies>;

export function createStore(dependencies: StoreDependencies, preloadedState: Partial<RootState> = {}): AppStore {
    const listeners = createListenerMiddleware<RootState, AppDispatch, StoreDependencies>({ extra: dependencies });
    addSessionListeners(listeners.startListening);

    return configureStore({
        reducer: rootReducer,
        preloadedState: { ...preloadedState, config: { apiUrl: dependencies.httpClient.defaults.baseURL ?? '' } },
        middleware: (getDefaultMiddleware) =>
            // The development checks walk the whole state on each action, which is slow with long cached lists.
            getDefaultMiddleware({ thunk: { extraArgument: dependencies }, immutableCheck: false, serializableCheck: false })
                .prepend(listeners.middleware)
                .concat(api.middleware),
    });
}
