import { type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react';
import type { AxiosRequestConfig } from 'axios';

import type { AppDispatch } from '../store';
import type { ApiError } from './apiError';
import { sendRequest } from './sendRequest';

const STALE_AFTER_S = 30;

type RequestArguments = Pick<AxiosRequestConfig, 'url' | 'method' | 'params' | 'headers' | 'timeout'> & { body?: unknown };

const axiosBaseQuery: BaseQueryFn<RequestArguments, unknown, ApiError> = ({ body, ...config }, { dispatch, signal }) =>
    (dispatch as AppDispatch)(sendRequest({ ...config, data: body, signal }));

/** `api.generated.ts` injects the endpoints. */
export const baseApi = createApi({
    baseQuery: axiosBaseQuery,
    refetchOnFocus: true,
    refetchOnReconnect: true,
    refetchOnMountOrArgChange: STALE_AFTER_S,
    endpoints: () => ({}),
});
