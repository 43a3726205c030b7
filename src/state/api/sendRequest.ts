import type { Dispatch } from '@reduxjs/toolkit';
import type { AxiosRequestConfig } from 'axios';

import type { StoreDependencies } from '../dependencies';
import { selectToken, sessionEnded, type SessionState } from '../session/sessionSlice';
import { type ApiError, toApiError } from './apiError';

const REQUEST_TIMEOUT_MS = 15_000;

type RequestResult<Data> = { data: Data; error?: undefined } | { data?: undefined; error: ApiError };
type RequestThunk<Data> = (
    dispatch: Dispatch,
    getState: () => { session: SessionState },
    dependencies: StoreDependencies
) => Promise<RequestResult<Data>>;

/** Sends one request with the session token and a default timeout. Never rejects. Ends a session that the server refuses. */
export function sendRequest<Data>(config: AxiosRequestConfig): RequestThunk<Data> {
    return async (dispatch, getState, { httpClient }) => {
        const token = selectToken(getState());
        try {
            const headers = { ...config.headers, Authorization: token ? `Bearer ${token}` : undefined };
            const response = await httpClient.request<Data>({ timeout: REQUEST_TIMEOUT_MS, ...config, headers });
            return { data: response.data };
        } catch (cause) {
            const error = toApiError(cause);
            // A late response to a previous session must not end the current one.
            if (error.code === 'unauthenticated' && token && token === selectToken(getState())) {
                dispatch(sessionEnded({ reason: 'expired' }));
            }
            return { error };
        }
    };
}
