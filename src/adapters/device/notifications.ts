import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import { catchFailure } from '../catchFailure';
import type { Notifications, PushTokenResult } from '../types';

// Must equal `defaultChannel` in app.config.ts.
const CHANNEL_ID = 'home-runs';

// Without a handler, a notification that arrives in the foreground is not shown.
ExpoNotifications.setNotificationHandler({
    handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: false,
        shouldSetBadge: false,
    }),
});

async function requestPushToken(): Promise<PushTokenResult> {
    const platform = Platform.OS === 'ios' ? 'ios' : 'android';
    // Android 13 shows the permission prompt only once a channel exists.
    if (platform === 'android') {
        await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
            name: 'Review results and witness confirmations',
            importance: ExpoNotifications.AndroidImportance.DEFAULT,
        });
    }
    const { granted, canAskAgain } = await ExpoNotifications.requestPermissionsAsync();
    if (!granted) return { status: 'denied', canAskAgain };
    const { data } = await ExpoNotifications.getDevicePushTokenAsync();
    return { status: 'granted', token: data, platform };
}

/** On iOS `content.data` holds only the `body` key of Expo's push service; a direct APNs payload is in the trigger. */
function getData({ content, trigger }: ExpoNotifications.NotificationRequest): unknown {
    return trigger && 'payload' in trigger && trigger.payload ? trigger.payload : content.data;
}

export const notifications: Notifications = {
    getPermission: async () => (await ExpoNotifications.getPermissionsAsync()).status,

    requestPushToken: () => catchFailure(requestPushToken),

    subscribeToTaps(listener) {
        function reportTap(response: ExpoNotifications.NotificationResponse): void {
            // Otherwise the next subscriber would receive this tap again as the launch response.
            ExpoNotifications.clearLastNotificationResponse();
            listener(getData(response.notification.request));
        }
        const launchResponse = ExpoNotifications.getLastNotificationResponse();
        if (launchResponse) reportTap(launchResponse);
        const subscription = ExpoNotifications.addNotificationResponseReceivedListener(reportTap);
        return () => subscription.remove();
    },
};
