import type { Connectivity, System } from '../../src/adapters/types';
import { deviceLog } from './deviceControl';
import { showNotice } from './showNotice';

export const connectivity: Connectivity = {
    subscribeToOnline(listener) {
        const reportState = (): void => listener(navigator.onLine);
        window.addEventListener('online', reportState);
        window.addEventListener('offline', reportState);
        reportState();
        return () => {
            window.removeEventListener('online', reportState);
            window.removeEventListener('offline', reportState);
        };
    },
};

export const system: System = {
    subscribeToForeground(listener) {
        const reportForeground = (): void => {
            if (document.visibilityState === 'visible') listener();
        };
        document.addEventListener('visibilitychange', reportForeground);
        return () => document.removeEventListener('visibilitychange', reportForeground);
    },

    // A browser tab keeps running behind a dark screen.
    setKeepAwake: () => undefined,

    async openSettings() {
        deviceLog.openedSettingsCount += 1;
        showNotice('Settings', 'A phone opens its settings for Big Fly here.');
    },

    createId: () => crypto.randomUUID(),
};
