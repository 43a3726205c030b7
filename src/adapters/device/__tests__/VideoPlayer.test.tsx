import { render, screen } from '@testing-library/react-native';
import { useVideoPlayer } from 'expo-video';

import { VideoPlayer } from '../VideoPlayer';

jest.mock('expo-video', () => ({ useVideoPlayer: jest.fn(), VideoView: 'VideoView' }));

const SOURCE = { uri: 'https://bigfly.example/media/1/content', headers: { Authorization: 'Bearer token' } };
let player;

beforeEach(() => {
    player = { play: jest.fn(), pause: jest.fn(), addListener: jest.fn(() => ({ remove: jest.fn() })) };
    useVideoPlayer.mockReturnValue(player);
});

test('sends the headers with the source', () => {
    render(<VideoPlayer {...SOURCE} isPlaying />);
    expect(useVideoPlayer).toHaveBeenCalledWith(SOURCE);
});

test('pauses when isPlaying turns false', () => {
    render(<VideoPlayer {...SOURCE} isPlaying />);
    screen.rerender(<VideoPlayer {...SOURCE} isPlaying={false} />);
    expect(player.pause).toHaveBeenCalledTimes(1);
});

test('reports a playback error', () => {
    const onError = jest.fn();
    render(<VideoPlayer {...SOURCE} isPlaying onError={onError} />);
    player.addListener.mock.lastCall[1]({ status: 'error' });
    expect(onError).toHaveBeenCalled();
});
