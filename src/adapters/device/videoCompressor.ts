import { AppState } from 'react-native';
import { Video } from 'react-native-compressor';

import { catchFailure } from '../catchFailure';
import type { VideoCompressor } from '../types';

// The library's default of 640 px leaves the ball invisible to a reviewer.
const MAX_VIDEO_EDGE_PX = 1280;
const PROGRESS_STEP_PERCENT = 5;

function waitUntilForeground(): Promise<void> {
    return new Promise((resolve) => {
        if (AppState.currentState === 'active') return resolve();
        const subscription = AppState.addEventListener('change', (state) => {
            if (state !== 'active') return;
            subscription.remove();
            resolve();
        });
    });
}

/** iOS stops the encoder of an app in the background. That failure says nothing about the video, so it is retried. */
async function compressInForeground(uri: string, onProgress: (fraction: number) => void): Promise<string> {
    let wasInBackground = AppState.currentState === 'background';
    const subscription = AppState.addEventListener('change', (state) => {
        wasInBackground ||= state === 'background';
    });
    try {
        return await Video.compress(uri, { maxSize: MAX_VIDEO_EDGE_PX, progressDivider: PROGRESS_STEP_PERCENT }, onProgress);
    } catch (error) {
        if (!wasInBackground) throw error;
    } finally {
        subscription.remove();
    }
    await waitUntilForeground();
    return compressInForeground(uri, onProgress);
}

export const videoCompressor: VideoCompressor = {
    compressVideo: (uri, onProgress) =>
        catchFailure(async () => ({
            status: 'compressed',
            uri: await compressInForeground(uri, onProgress),
            mimeType: 'video/mp4',
        })),
};
