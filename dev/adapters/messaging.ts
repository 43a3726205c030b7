import { catchFailure } from '../../src/adapters/catchFailure';
import type { Notifications, Sharing, SmsComposer } from '../../src/adapters/types';
import { deviceLog, getDeviceSettings, updateDeviceSettings } from './deviceControl';
import { showNotice } from './showNotice';

const pushToken = `preview-${crypto.randomUUID()}`;

export const smsComposer: SmsComposer = {
    async composeText(phone, body) {
        const status = getDeviceSettings().smsStatus;
        if (status === 'opened') {
            deviceLog.texts.push({ phone, body });
            showNotice(`Text to ${phone}`, body);
        }
        return { status };
    },
};

export const sharing: Sharing = {
    async shareText(message) {
        deviceLog.sharedTexts.push(message);
        showNotice('Share sheet', message);
        return { status: 'opened' };
    },

    shareImage: (url) =>
        catchFailure(async () => {
            // Downloads like the phone does, so that being offline fails here too.
            await fetch(url, { mode: 'no-cors' });
            deviceLog.sharedImageUrls.push(url);
            showNotice('Share sheet', url);
            return { status: 'opened' };
        }),
};

export const notifications: Notifications = {
    getPermission: async () => getDeviceSettings().notificationPermission,

    async requestPushToken() {
        if (getDeviceSettings().notificationPermission === 'denied') return { status: 'denied', canAskAgain: false };
        updateDeviceSettings({ notificationPermission: 'granted' });
        return { status: 'granted', token: pushToken, platform: 'android' };
    },

    /** A tap is `window.dispatchEvent(new CustomEvent('notificationtap', { detail: data }))`. */
    subscribeToTaps(listener) {
        const { launchNotification } = getDeviceSettings();
        updateDeviceSettings({ launchNotification: null });
        if (launchNotification) listener(launchNotification);

        const reportTap = (event: Event): void => listener((event as CustomEvent<unknown>).detail);
        window.addEventListener('notificationtap', reportTap);
        return () => window.removeEventListener('notificationtap', reportTap);
    },
};
