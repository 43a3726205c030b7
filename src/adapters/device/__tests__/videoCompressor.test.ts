import { Video } from 'react-native-compressor';

import { videoCompressor } from '../videoCompressor';

jest.mock('react-native-compressor', () => ({ Video: { compress: jest.fn() } }));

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
