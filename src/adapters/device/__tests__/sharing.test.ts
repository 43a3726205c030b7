import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { sharing } from '../sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ Paths: {}, File: Object.assign(jest.fn(), { downloadFileAsync: jest.fn() }) }));

const shareImage = () => sharing.shareImage('https://bigfly.example/h/1/image.jpg', 'home-run.jpg');

test('puts the link in the message, which Android keeps', async () => {
    jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
    expect(await sharing.shareText('304 ft https://bigfly.example/h/1')).toEqual({ status: 'opened' });
    expect(Share.share).toHaveBeenCalledWith({ message: '304 ft https://bigfly.example/h/1' });
});

test('reports a dismissed share sheet', async () => {
    jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.dismissedAction });
    expect(await sharing.shareText('304 ft')).toEqual({ status: 'cancelled' });
});

test('fails when the share sheet does not open', async () => {
    jest.spyOn(Share, 'share').mockRejectedValue(new Error('Failed to open share dialog'));
    expect(await sharing.shareText('304 ft')).toMatchObject({ status: 'failed' });
});

test('shares the downloaded copy of an image', async () => {
    File.downloadFileAsync.mockResolvedValue({ uri: 'file:///cache/home-run.jpg' });
    expect(await shareImage()).toEqual({ status: 'opened' });
    expect(shareAsync).toHaveBeenCalledWith('file:///cache/home-run.jpg', expect.objectContaining({ mimeType: 'image/jpeg' }));
});

test('fails when the image does not download', async () => {
    File.downloadFileAsync.mockRejectedValue(new Error('response has status 404'));
    expect(await shareImage()).toEqual({ status: 'failed', message: 'response has status 404' });
});
