import { MAX_PHOTO_BYTES, MAX_VIDEO_BYTES } from '../../../domain';
import { api, type Upload } from '../../api';
import type { AppThunk } from '../../store';
import { getFileName, restartUpload, updateMediaItem } from '../draftMedia';
import type { DraftMedia, UploadState } from '../draftSchema';
import { progressChanged } from '../draftsSlice';
import { postMedia } from './postMedia';
import { isTransientError, toTaskError, waitForDelay } from './task';

/** One entry per retry. */
const RETRY_DELAYS_MS = [1000, 2000, 4000];
/** Time for the connectivity state to report a lost connection, which must not count as a failure. */
const OFFLINE_DETECTION_MS = 1000;
const POLL_INTERVAL_MS = 1500;
const MAX_BYTES = { photo: MAX_PHOTO_BYTES, video: MAX_VIDEO_BYTES };

function toUploadState({ id, status, failureCode }: Upload): UploadState {
    if (status === 'failed') return { status: 'failed', code: failureCode ?? 'media_corrupt' };
    return { status: status === 'ready' ? 'ready' : 'processing', mediaId: id };
}

function createCompressedFile({ id, file }: DraftMedia): AppThunk<Promise<DraftMedia['file']>> {
    return async (dispatch, _getState, { adapters: { fileStore, videoCompressor } }) => {
        const uri = file && (await fileStore.getFileUri(file.name));
        if (!uri) return null;
        const result = await videoCompressor.compressVideo(uri, (fraction) => dispatch(progressChanged({ mediaId: id, fraction })));
        if (result.status === 'failed') return null;
        const name = getFileName(`${id}-compressed`, result.mimeType);
        const saved = await fileStore.saveFile(result.uri, name);
        return saved.status === 'saved' ? { name, mimeType: result.mimeType, bytes: saved.bytes } : null;
    };
}

/** Replaces the video with a compressed copy. The original stays when compression fails or saves nothing. */
export function compressVideo(draftId: string, item: DraftMedia, signal: AbortSignal): AppThunk<Promise<void>> {
    return async (dispatch, _getState, { adapters: { fileStore } }) => {
        const original = item.file;
        const compressed = await dispatch(createCompressedFile(item)).catch(() => null);
        if (signal.aborted) return compressed ? fileStore.deleteFile(compressed.name) : undefined;

        const isSmaller = compressed !== null && original !== null && compressed.bytes < original.bytes;
        const [file, unusedFile] = isSmaller ? [compressed, original] : [original, compressed];
        dispatch(progressChanged({ mediaId: item.id, fraction: 0 }));
        const isSaved = await dispatch(
            updateMediaItem(draftId, item.id, { file, upload: { status: 'uploading', failureCount: 0 } })
        );
        if (isSaved && unusedFile) await fileStore.deleteFile(unusedFile.name);
    };
}

function sendFile({ id, kind, file }: DraftMedia, signal: AbortSignal): AppThunk<Promise<UploadState>> {
    return async (dispatch, _getState, { adapters: { fileStore } }) => {
        if (file && file.bytes > MAX_BYTES[kind]) return { status: 'failed', code: `${kind}_too_large` };
        const body = file && (await fileStore.createUploadBody(file.name, file.mimeType));
        if (!body) return { status: 'failed', code: 'file_missing' };

        const onProgress = (fraction: number): void => void dispatch(progressChanged({ mediaId: id, fraction }));
        onProgress(0);
        return toUploadState(await dispatch(postMedia({ idempotencyKey: id, body, signal, onProgress })));
    };
}

/** Makes one attempt. A failure is recorded after the retry delay, so that going offline meanwhile discards it. */
export function uploadFile(draftId: string, item: DraftMedia, failureCount: number, signal: AbortSignal): AppThunk<Promise<void>> {
    return async (dispatch) => {
        const upload = await dispatch(sendFile(item, signal)).catch(async (cause: unknown): Promise<UploadState | null> => {
            const error = toTaskError(cause);
            if (!isTransientError(error) || error.code === 'upload_quota_exceeded') return { status: 'failed', code: error.code };

            const retryDelayMs = RETRY_DELAYS_MS[failureCount];
            await waitForDelay(retryDelayMs ?? OFFLINE_DETECTION_MS, signal);
            if (signal.aborted) return null;
            return retryDelayMs ? { status: 'uploading', failureCount: failureCount + 1 } : { status: 'failed', code: error.code };
        });
        if (upload) await dispatch(updateMediaItem(draftId, item.id, { upload }));
    };
}

/** Reads the server's state of an upload into the draft, and resolves to whether that changed it. Rejects when it is unknown. */
export function refreshUpload(draftId: string, item: DraftMedia): AppThunk<Promise<boolean>> {
    return async (dispatch) => {
        if (!('mediaId' in item.upload)) return false;
        try {
            const request = api.endpoints.getUpload.initiate({ id: item.upload.mediaId }, { forceRefetch: true, subscribe: false });
            const upload = toUploadState(await dispatch(request).unwrap());
            if (upload.status === item.upload.status) return false;
            await dispatch(updateMediaItem(draftId, item.id, { upload }));
        } catch (error) {
            if (toTaskError(error).status !== 404) throw error;
            await dispatch(restartUpload(draftId, item));
        }
        return true;
    };
}

/** The file is already on the server, so a failed poll costs no retry: the next one follows. */
export function pollUpload(draftId: string, item: DraftMedia, signal: AbortSignal): AppThunk<Promise<void>> {
    return async (dispatch) => {
        await waitForDelay(POLL_INTERVAL_MS, signal);
        if (!signal.aborted) await dispatch(refreshUpload(draftId, item)).catch(() => false);
    };
}
