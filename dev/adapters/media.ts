import type { MediaPicker, PickedMedia, PickOptions, PickResult, VideoCompressor } from '../../src/adapters/types';
import { getDeviceSettings } from './deviceControl';

const ACCEPTED_TYPES = { photo: 'image/*,.heic', video: 'video/*' };
const DENIED: PickResult = { status: 'denied', canAskAgain: false };

/** Resolves to null for a codec that the browser cannot read. */
function readDurationS(uri: string): Promise<number | null> {
    return new Promise((resolve) => {
        const video = document.createElement('video');
        video.onloadedmetadata = () => resolve(Number.isFinite(video.duration) ? video.duration : null);
        video.onerror = () => resolve(null);
        video.preload = 'metadata';
        video.src = uri;
    });
}

async function convertFile(file: File): Promise<PickedMedia> {
    const uri = URL.createObjectURL(file);
    const isVideo = file.type.startsWith('video/');
    return {
        uri,
        kind: isVideo ? 'video' : 'photo',
        mimeType: file.type || 'image/jpeg',
        bytes: file.size,
        durationS: isVideo ? await readDurationS(uri) : null,
    };
}

function openFileChooser({ kinds, maxCount }: PickOptions): Promise<PickResult> {
    return new Promise((resolve) => {
        const input = document.createElement('input');
        Object.assign(input, { type: 'file', hidden: true, multiple: maxCount > 1 });
        input.accept = kinds.map((kind) => ACCEPTED_TYPES[kind]).join(',');
        async function finishPick(): Promise<void> {
            const items = await Promise.all(Array.from(input.files ?? [], convertFile));
            input.remove();
            resolve(items.length > 0 ? { status: 'picked', items } : { status: 'cancelled' });
        }
        input.addEventListener('change', finishPick);
        input.addEventListener('cancel', finishPick);
        document.body.append(input);
        input.click();
    });
}

export const mediaPicker: MediaPicker = {
    captureWithCamera: async (kind) =>
        getDeviceSettings().isCameraDenied ? DENIED : openFileChooser({ kinds: [kind], maxCount: 1 }),
    pickFromLibrary: async (options) => (getDeviceSettings().isLibraryDenied ? DENIED : openFileChooser(options)),
    pickFromFiles: openFileChooser,
    getPendingResult: async () => ({ status: 'cancelled' }),
};

export const videoCompressor: VideoCompressor = {
    async compressVideo(uri, onProgress) {
        if (getDeviceSettings().isCompressionFailing) return { status: 'failed', message: 'isCompressionFailing is set' };
        onProgress(1);
        return { status: 'compressed', uri, mimeType: 'video/mp4' };
    },
};
