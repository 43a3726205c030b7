import { type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react';
import type { AxiosRequestConfig } from 'axios';

import type { ApiError } from './apiError';
import { sendRequest } from './sendRequest';

const STALE_AFTER_S = 30;

type RequestArguments = Pick<AxiosRequestConfig, 'url' | 'method' | 'params' | 'headers' | 'timeout'> & { body?: unknown };

const axiosBaseQuery: BaseQueryFn<RequestArguments, unknown, ApiError> = async ({ body, ...config }, { dispatch, signal }) => {
    const { data, error } = await dispatch(sendRequest({ ...config, data: body, signal }));
    return error ? { error } : { data };
};

/** `api.generated.ts` injects the endpoints. */
export const baseApi = createApi({
    baseQuery: axiosBaseQuery,
    refetchOnFocus: true,
    refetchOnReconnect: true,
    refetchOnMountOrArgChange: STALE_AFTER_S,
    endpoints: () => ({}),
});
