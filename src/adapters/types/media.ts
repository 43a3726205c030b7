import type { CancelledResult, DeniedResult, FailedResult } from './results';

export type MediaKind = 'photo' | 'video';

export interface PickedMedia {
    /** Temporary: keep it with `FileStore.saveFile`. */
    uri: string;
    kind: MediaKind;
    /** Always a full type such as `image/jpeg`, which Android requires for an upload. */
    mimeType: string;
    /** Null when the picker does not report it. */
    bytes: number | null;
    /** Null for a photo, and for a video from the file picker. */
    durationS: number | null;
}

export interface PickOptions {
    kinds: MediaKind[];
    /** At least 1. The file picker cannot enforce it, so the caller must count the results. */
    maxCount: number;
}

export type PickResult = { status: 'picked'; items: PickedMedia[] } | CancelledResult | DeniedResult | FailedResult;

export interface MediaPicker {
    captureWithCamera(kind: MediaKind): Promise<PickResult>;
    pickFromLibrary(options: PickOptions): Promise<PickResult>;
    pickFromFiles(options: PickOptions): Promise<PickResult>;
    /** The result of a pick during which Android destroyed the activity; `cancelled` when there is none. */
    getPendingResult(): Promise<PickResult>;
}

export type CompressResult = { status: 'compressed'; uri: string; mimeType: string } | FailedResult;

export interface VideoCompressor {
    /** `onProgress` receives 0 to 1. The resulting URI is temporary. */
    compressVideo(uri: string, onProgress: (fraction: number) => void): Promise<CompressResult>;
}
