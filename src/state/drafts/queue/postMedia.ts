import { type ApiError, sendRequest, type Upload } from '../../api';
import type { AppThunk } from '../../store';

const STALL_TIMEOUT_MS = 60_000;
const STALL_ERROR: ApiError = { status: 0, code: 'timeout' };

interface MediaRequest {
    idempotencyKey: string;
    body: FormData;
    signal: AbortSignal;
    onProgress: (fraction: number) => void;
}

/** Times out on a lack of progress. Android applies axios's `timeout` to the whole transfer, which would cut off a slow one. */
export function postMedia({ idempotencyKey, body, signal, onProgress }: MediaRequest): AppThunk<Promise<Upload>> {
    return async (dispatch) => {
        const controller = new AbortController();
        const abortRequest = (): void => controller.abort();
        let stallTimer = setTimeout(abortRequest, STALL_TIMEOUT_MS);
        if (signal.aborted) abortRequest();
        signal.addEventListener('abort', abortRequest);

        const result = await dispatch(
            sendRequest<Upload>({
                method: 'POST',
                url: '/media',
                data: body,
                headers: { 'Idempotency-Key': idempotencyKey },
                timeout: 0,
                signal: controller.signal,
                onUploadProgress: ({ progress = 0 }) => {
                    clearTimeout(stallTimer);
                    stallTimer = setTimeout(abortRequest, STALL_TIMEOUT_MS);
                    onProgress(progress);
                },
            })
        );
        clearTimeout(stallTimer);
        if (result.error) throw controller.signal.aborted ? STALL_ERROR : result.error;
        return result.data;
    };
}
