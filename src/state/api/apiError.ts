import { isAxiosError } from 'axios';

import type { ErrorCode, Problem } from './api.generated';

export type ApiErrorCode = ErrorCode | 'network_error' | 'timeout';

/** A failed request. `status` is 0 when no response arrived; `code` is then `network_error` or `timeout`. */
export interface ApiError {
    status: number;
    code: ApiErrorCode;
    retryAfterS?: number;
}

export function toApiError(error: unknown): ApiError {
    if (!isAxiosError<Partial<Problem> | undefined>(error) || !error.response) {
        const isTimeout = isAxiosError(error) && (error.code === 'ECONNABORTED' || error.code === 'ETIMEDOUT');
        return { status: 0, code: isTimeout ? 'timeout' : 'network_error' };
    }
    // A proxy in front of the server answers without a problem document.
    const { status, data } = error.response;
    return { status, code: data?.code ?? 'service_unavailable', retryAfterS: data?.retryAfterS };
}

export function isApiError(error: unknown): error is ApiError {
    return typeof error === 'object' && error !== null && 'status' in error && 'code' in error;
}

export function getErrorStatus(error: unknown): number | undefined {
    return isApiError(error) ? error.status : undefined;
}

export function getErrorCode(error: unknown): ApiErrorCode | undefined {
    return isApiError(error) ? error.code : undefined;
}

export function isConnectionError(error: unknown): boolean {
    return getErrorStatus(error) === 0;
}
