import { type ApiError, isApiError } from '../../api';

/** Resolves after `durationMs`, or as soon as `signal` aborts. */
export function waitForDelay(durationMs: number, signal: AbortSignal): Promise<void> {
    return new Promise((resolve) => {
        if (signal.aborted) return resolve();
        const timer = setTimeout(finishWait, durationMs);
        function finishWait(): void {
            clearTimeout(timer);
            signal.removeEventListener('abort', finishWait);
            resolve();
        }
        signal.addEventListener('abort', finishWait);
    });
}

/** An exception other than a failed request, such as an unreadable file, counts as a request without a response. */
export function toTaskError(error: unknown): ApiError {
    return isApiError(error) ? error : { status: 0, code: 'network_error' };
}

/** Whether the same request can succeed later. A 401 can, after the next sign-in. */
export function isTransientError({ status }: ApiError): boolean {
    return status === 0 || status === 401 || status === 408 || status === 429 || status >= 500;
}
