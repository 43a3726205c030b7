import { AppState } from 'react-native';
import { Video } from 'react-native-compressor';

import { videoCompressor } from '../videoCompressor';

jest.mock('react-native-compressor', () => ({ Video: { compress: jest.fn() } }));

const appStateListeners = new Set();

function changeAppState(state) {
    AppState.currentState = state;
    appStateListeners.forEach((listener) => listener(state));
}

async function startInterruptedCompression() {
    Video.compress.mockImplementationOnce(async () => {
        changeAppState('background');
        throw new Error('Operation Interrupted');
    });
    const resultPromise = videoCompressor.compressVideo('file:///large.mov', jest.fn());
    await new Promise(setImmediate);
    return { resultPromise };
}

beforeEach(() => {
    Video.compress.mockReset();
    appStateListeners.clear();
    changeAppState('active');
    jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
        appStateListeners.add(listener);
        return { remove: () => appStateListeners.delete(listener) };
    });
});

test('compresses to 1280 px and passes progress on', async () => {
    const onProgress = jest.fn();
    Video.compress.mockResolvedValue('file:///cache/small.mp4');
    expect(await videoCompressor.compressVideo('file:///large.mov', onProgress)).toMatchObject({
        status: 'compressed',
        uri: 'file:///cache/small.mp4',
    });
    expect(Video.compress).toHaveBeenCalledWith('file:///large.mov', expect.objectContaining({ maxSize: 1280 }), onProgress);
});

test('fails without throwing, so that the original can be uploaded', async () => {
    Video.compress.mockRejectedValue(new Error('Unsupported codec'));
    expect(await videoCompressor.compressVideo('file:///dolby.mov', jest.fn())).toEqual({
        status: 'failed',
        message: 'Unsupported codec',
    });
});

test('does not retry while the app is in the background', async () => {
    await startInterruptedCompression();
    expect(Video.compress).toHaveBeenCalledTimes(1);
});

test('retries an interrupted compression in the foreground', async () => {
    Video.compress.mockResolvedValue('file:///cache/small.mp4');
    const { resultPromise } = await startInterruptedCompression();
    changeAppState('active');
    expect(await resultPromise).toMatchObject({ status: 'compressed', uri: 'file:///cache/small.mp4' });
});
