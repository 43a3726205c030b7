import type { MediaKind, PickedMedia, PickOptions } from '../../adapters';
import { MAX_PHOTO_BYTES, MAX_PHOTO_COUNT, MAX_VIDEO_DURATION_S } from '../../domain';
import type { AppThunk } from '../store';
import { updateDraft } from './draftPersistence';
import { isSubmitted } from './draftRules';
import type { Draft, DraftMedia } from './draftSchema';
import { progressChanged, selectDraft, selectDrafts } from './draftsSlice';

/** Why a picked item was not added. All but `file_not_saved` are also API error codes. */
export type MediaRejection = 'media_count_invalid' | 'photo_too_large' | 'video_too_long' | 'file_not_saved';

/** The remaining capacity under the limit of four photos or one video, or null when there is none. */
export function getPickOptions(media: DraftMedia[]): PickOptions | null {
    if (media.length === 0) return { kinds: ['photo', 'video'], maxCount: MAX_PHOTO_COUNT };
    if (media.length >= MAX_PHOTO_COUNT || media.some(({ kind }) => kind === 'video')) return null;
    return { kinds: ['photo'], maxCount: MAX_PHOTO_COUNT - media.length };
}

/** The players of both platforms choose a decoder by extension. */
export function getFileName(id: string, mimeType: string): string {
    const subtype = mimeType.split('/').at(-1) ?? '';
    return `${id}.${subtype === 'quicktime' ? 'mov' : subtype.replace(/\W/g, '')}`;
}

function hasCapacityFor(draft: Draft | undefined, kind: MediaKind): boolean {
    return draft !== undefined && !isSubmitted(draft) && (getPickOptions(draft.media)?.kinds.includes(kind) ?? false);
}

function changeMedia(draftId: string, getMedia: (media: DraftMedia[]) => DraftMedia[]): AppThunk<Promise<boolean>> {
    return updateDraft(draftId, ({ media }) => ({
        media: getMedia(media),
        editedAt: new Date().toISOString(),
        send: { status: 'editing' },
    }));
}

function addMediaItem(draftId: string, picked: PickedMedia): AppThunk<Promise<MediaRejection | null>> {
    return async (dispatch, getState, { adapters: { fileStore, system } }) => {
        const { kind, mimeType } = picked;
        const hasCapacity = (): boolean => hasCapacityFor(selectDraft(getState(), draftId), kind);
        if (!hasCapacity()) return 'media_count_invalid';
        if (kind === 'photo' && (picked.bytes ?? 0) > MAX_PHOTO_BYTES) return 'photo_too_large';
        // A recording that the camera stops at the limit runs a fraction of a second past it.
        if (Math.floor(picked.durationS ?? 0) > MAX_VIDEO_DURATION_S) return 'video_too_long';

        const id = system.createId();
        const name = getFileName(id, mimeType);
        const saved = await fileStore.saveFile(picked.uri, name);
        if (saved.status === 'failed') return 'file_not_saved';
        if (!hasCapacity()) {
            await fileStore.deleteFile(name);
            return 'media_count_invalid';
        }

        const upload =
            kind === 'video' ? ({ status: 'compressing' } as const) : ({ status: 'uploading', failureCount: 0 } as const);
        const item: DraftMedia = { id, kind, file: { name, mimeType, bytes: saved.bytes }, upload };
        await dispatch(changeMedia(draftId, (media) => [...media, item]));
        return null;
    };
}

/** Adds each item that fits, and resolves to the reason for the first one that does not. */
export function addMedia(draftId: string, items: PickedMedia[]): AppThunk<Promise<MediaRejection | null>> {
    return async (dispatch) => {
        let firstRejection: MediaRejection | null = null;
        for (const item of items) {
            const rejection = await dispatch(addMediaItem(draftId, item));
            firstRejection ??= rejection;
        }
        return firstRejection;
    };
}

/** Android can destroy the activity behind a picker. The draft that opened it is the last one saved on the media step. */
export function restorePendingPick(): AppThunk<Promise<void>> {
    return async (dispatch, getState, { adapters: { mediaPicker } }) => {
        const draft = selectDrafts(getState()).find(({ step }) => step === 'media');
        if (!draft) return;
        const result = await mediaPicker.getPendingResult();
        if (result.status === 'picked') await dispatch(addMedia(draft.id, result.items));
    };
}

export function removeMedia(draftId: string, { id, file }: DraftMedia): AppThunk<Promise<void>> {
    return async (dispatch, _getState, { adapters: { fileStore } }) => {
        const isSaved = await dispatch(changeMedia(draftId, (media) => media.filter((item) => item.id !== id)));
        if (isSaved && file) await fileStore.deleteFile(file.name);
    };
}

export function updateMediaItem(draftId: string, mediaId: string, changes: Partial<DraftMedia>): AppThunk<Promise<boolean>> {
    return updateDraft(draftId, ({ media }) => ({
        media: media.map((item) => (item.id === mediaId ? { ...item, ...changes } : item)),
    }));
}

/** Uploads the local copy again, with the failure count reset. */
export function restartUpload(draftId: string, { id }: DraftMedia): AppThunk<Promise<boolean>> {
    return (dispatch) => {
        dispatch(progressChanged({ mediaId: id, fraction: 0 }));
        return dispatch(updateMediaItem(draftId, id, { upload: { status: 'uploading', failureCount: 0 } }));
    };
}

export function hasConnectionError({ upload }: DraftMedia): boolean {
    return upload.status === 'failed' && (upload.code === 'network_error' || upload.code === 'timeout');
}

export function retryUploads(draftId: string): AppThunk<Promise<void>> {
    return async (dispatch, getState) => {
        const failedItems = selectDraft(getState(), draftId)?.media.filter(({ upload }) => upload.status === 'failed') ?? [];
        await Promise.all(failedItems.map((item) => dispatch(restartUpload(draftId, item))));
    };
}
