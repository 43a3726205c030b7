import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import { notifications } from '../notifications';

jest.mock('expo-notifications', () => ({
    AndroidImportance: { DEFAULT: 5 },
    setNotificationHandler: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    requestPermissionsAsync: jest.fn(),
    getDevicePushTokenAsync: jest.fn(),
    getLastNotificationResponse: jest.fn(),
    clearLastNotificationResponse: jest.fn(),
    addNotificationResponseReceivedListener: jest.fn(),
}));

const DATA = { homeRunId: 'home-run-1', event: 'approved' };
// A payload sent directly through APNs or FCM, as each native module serializes it.
const RESPONSE = {
    notification: {
        request: Platform.select({
            ios: { content: { data: null }, trigger: { type: 'push', payload: { aps: {}, ...DATA } } },
            android: { content: { data: DATA }, trigger: { type: 'push' } },
        }),
    },
};

beforeEach(() => {
    jest.resetAllMocks();
    ExpoNotifications.requestPermissionsAsync.mockResolvedValue({ granted: true });
    ExpoNotifications.getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: 'device-token' });
});

test('returns the device token with its platform', async () => {
    expect(await notifications.requestPushToken()).toEqual({ status: 'granted', token: 'device-token', platform: Platform.OS });
});

test('has created a channel by the time it prompts, on Android only', async () => {
    let channelCount;
    ExpoNotifications.requestPermissionsAsync.mockImplementation(async () => {
        channelCount = ExpoNotifications.setNotificationChannelAsync.mock.calls.length;
        return { granted: true };
    });
    await notifications.requestPushToken();
    expect(channelCount).toBe(Platform.select({ ios: 0, android: 1 }));
});

test('reports a denied permission', async () => {
    ExpoNotifications.requestPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });
    expect(await notifications.requestPushToken()).toEqual({ status: 'denied', canAskAgain: false });
});

test('fails when the platform issues no token', async () => {
    ExpoNotifications.getDevicePushTokenAsync.mockRejectedValue(new Error('SERVICE_NOT_AVAILABLE'));
    expect(await notifications.requestPushToken()).toEqual({ status: 'failed', message: 'SERVICE_NOT_AVAILABLE' });
});

test('reports the data of a tap', () => {
    const listener = jest.fn();
    notifications.subscribeToTaps(listener);
    ExpoNotifications.addNotificationResponseReceivedListener.mock.calls[0][0](RESPONSE);
    expect(listener).toHaveBeenCalledWith(expect.objectContaining(DATA));
});

test('reports the tap that launched the app to the first subscriber only', () => {
    ExpoNotifications.getLastNotificationResponse.mockReturnValue(RESPONSE);
    ExpoNotifications.clearLastNotificationResponse.mockImplementation(() =>
        ExpoNotifications.getLastNotificationResponse.mockReturnValue(null)
    );
    const listener = jest.fn();
    notifications.subscribeToTaps(listener);
    notifications.subscribeToTaps(listener);
    expect(listener.mock.calls).toEqual([[expect.objectContaining(DATA)]]);
});
