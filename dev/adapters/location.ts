import type { LocationProvider, LocationResult } from '../../src/adapters/types';
import { getDeviceSettings } from './deviceControl';

const FIX_TIMEOUT_MS = 10_000;
const APPROXIMATE_ACCURACY_M = 3000;

function readBrowserPosition(): Promise<LocationResult> {
    return new Promise((resolve) => {
        navigator.geolocation.getCurrentPosition(
            ({ coords }) => {
                const fix = { lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy };
                resolve({ status: 'granted', fix: { ...fix, capturedAt: new Date().toISOString() } });
            },
            ({ code }) => {
                const isDenied = code === GeolocationPositionError.PERMISSION_DENIED;
                resolve(isDenied ? { status: 'denied', canAskAgain: false } : { status: 'timeout' });
            },
            { enableHighAccuracy: true, timeout: FIX_TIMEOUT_MS }
        );
    });
}

export const location: LocationProvider = {
    async getPermission() {
        if (getDeviceSettings().locationStatus === 'denied') return 'denied';
        const { state } = await navigator.permissions.query({ name: 'geolocation' });
        return state === 'prompt' ? 'undetermined' : state;
    },

    async getCurrentFix() {
        const status = getDeviceSettings().locationStatus;
        if (status === 'denied') return { status, canAskAgain: false };
        if (status === 'timeout') return { status };
        if (status === 'failed') return { status, message: 'locationStatus is "failed"' };

        const result = await readBrowserPosition();
        if (status === null || result.status !== 'granted') return result;
        return { status, fix: status === 'approximate' ? { ...result.fix, accuracyM: APPROXIMATE_ACCURACY_M } : result.fix };
    },
};
