import { Video } from 'react-native-compressor';

import { catchFailure } from '../catchFailure';
import type { VideoCompressor } from '../types';

// The library's default of 640 px leaves the ball invisible to a reviewer.
const MAX_VIDEO_EDGE_PX = 1280;
const PROGRESS_STEP_PERCENT = 5;

export const videoCompressor: VideoCompressor = {
    compressVideo: (uri, onProgress) =>
        catchFailure(async () => {
            const options = { maxSize: MAX_VIDEO_EDGE_PX, progressDivider: PROGRESS_STEP_PERCENT };
            return { status: 'compressed', uri: await Video.compress(uri, options, onProgress), mimeType: 'video/mp4' };
        }),
};
