import type { LocationResult, PermissionState } from '../../src/adapters/types';

/** What the fake adapters do next. Read at each call, so a test can change it at any time. */
export interface DeviceSettings {
    isCameraDenied: boolean;
    isLibraryDenied: boolean;
    /** Forces an outcome. With null, the browser's geolocation decides. */
    locationStatus: Exclude<LocationResult['status'], 'granted'> | null;
    smsStatus: 'opened' | 'cancelled' | 'unavailable';
    /** `undetermined` becomes `granted` when the app asks. */
    notificationPermission: PermissionState;
    /** The data of a notification whose tap launched the app. */
    launchNotification: object | null;
    isCompressionFailing: boolean;
    /** The satellite map stays blank and never reports that it has loaded. */
    isImageryUnavailable: boolean;
}

/** What the app has asked of the device since the page loaded. */
export interface DeviceLog {
    texts: { phone: string; body: string }[];
    sharedTexts: string[];
    sharedImageUrls: string[];
    openedSettingsCount: number;
}

declare global {
    interface Window {
        /** Set it before the app loads, or assign to its properties later. See e2e/support/device.ts. */
        deviceSettings?: Partial<DeviceSettings>;
        deviceLog: DeviceLog;
    }
}

const DEFAULT_SETTINGS: DeviceSettings = {
    isCameraDenied: false,
    isLibraryDenied: false,
    locationStatus: null,
    smsStatus: 'opened',
    notificationPermission: 'undetermined',
    launchNotification: null,
    isCompressionFailing: false,
    isImageryUnavailable: false,
};

export const deviceLog: DeviceLog = { texts: [], sharedTexts: [], sharedImageUrls: [], openedSettingsCount: 0 };
window.deviceLog = deviceLog;

export function getDeviceSettings(): DeviceSettings {
    return { ...DEFAULT_SETTINGS, ...window.deviceSettings };
}

export function updateDeviceSettings(settings: Partial<DeviceSettings>): void {
    window.deviceSettings = { ...window.deviceSettings, ...settings };
}
