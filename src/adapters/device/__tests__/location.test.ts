import * as Location from 'expo-location';
import { Platform } from 'react-native';

import { location } from '../location';

jest.mock('expo-location', () => ({
    Accuracy: { High: 4 },
    getForegroundPermissionsAsync: jest.fn(),
    requestForegroundPermissionsAsync: jest.fn(),
    getCurrentPositionAsync: jest.fn(),
}));

const NOW = Date.parse('2026-06-06T20:00:00Z');
const coords = { latitude: 30.2, longitude: -93.3, accuracy: 8 };
const accuracyDetails = {
    precise: Platform.select({ ios: { ios: { accuracy: 'full' } }, android: { android: { accuracy: 'fine' } } }),
    approximate: Platform.select({ ios: { ios: { accuracy: 'reduced' } }, android: { android: { accuracy: 'coarse' } } }),
};

beforeEach(() => {
    jest.useFakeTimers({ now: NOW });
    jest.resetAllMocks();
    Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true, ...accuracyDetails.precise });
    Location.getCurrentPositionAsync.mockResolvedValue({ coords, timestamp: NOW });
});

afterEach(() => jest.useRealTimers());

test('returns a fresh fix', async () => {
    expect(await location.getCurrentFix()).toEqual({
        status: 'granted',
        fix: { lat: 30.2, lng: -93.3, accuracyM: 8, capturedAt: '2026-06-06T20:00:00.000Z' },
    });
});

test('requests high accuracy', async () => {
    await location.getCurrentFix();
    expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith({ accuracy: Location.Accuracy.High });
});

test('reports a denied permission', async () => {
    Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });
    expect(await location.getCurrentFix()).toEqual({ status: 'denied', canAskAgain: false });
});

test('reports an approximate permission', async () => {
    Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true, ...accuracyDetails.approximate });
    expect(await location.getCurrentFix()).toMatchObject({ status: 'approximate' });
});

test('reports an old fix as stale', async () => {
    Location.getCurrentPositionAsync.mockResolvedValue({ coords, timestamp: NOW - 600_000 });
    expect(await location.getCurrentFix()).toMatchObject({ status: 'stale' });
});

test('treats an unknown accuracy as too coarse for a check-in', async () => {
    Location.getCurrentPositionAsync.mockResolvedValue({ coords: { ...coords, accuracy: null }, timestamp: NOW });
    expect((await location.getCurrentFix()).fix.accuracyM).toBeGreaterThan(100);
});

test('times out when no fix arrives', async () => {
    Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => undefined));
    const result = location.getCurrentFix();
    await jest.runAllTimersAsync();
    expect(await result).toEqual({ status: 'timeout' });
});

test('fails when location services are off', async () => {
    Location.getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));
    expect(await location.getCurrentFix()).toEqual({ status: 'failed', message: 'Location services are disabled' });
});

test('reads the permission without prompting', async () => {
    Location.getForegroundPermissionsAsync.mockResolvedValue({ status: 'undetermined' });
    expect(await location.getPermission()).toBe('undetermined');
    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});
