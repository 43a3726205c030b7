import * as Location from 'expo-location';

import { catchFailure } from '../catchFailure';
import type { LocationProvider, LocationResult } from '../types';

const FIX_TIMEOUT_MS = 20_000;
const MAX_FIX_AGE_MS = 120_000;
// Finite so that it survives JSON, and far too coarse for a check-in.
const UNKNOWN_ACCURACY_M = 10_000;

/** Resolves to null after FIX_TIMEOUT_MS, because `getCurrentPositionAsync` has no timeout and can hang. */
async function getPositionWithTimeout(): Promise<Location.LocationObject | null> {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const timeout = new Promise<null>((resolve) => {
        timer = setTimeout(resolve, FIX_TIMEOUT_MS, null);
    });
    try {
        return await Promise.race([Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High }), timeout]);
    } finally {
        clearTimeout(timer);
    }
}

async function requestFix(): Promise<LocationResult> {
    const permission = await Location.requestForegroundPermissionsAsync();
    if (!permission.granted) return { status: 'denied', canAskAgain: permission.canAskAgain };

    const position = await getPositionWithTimeout();
    if (!position) return { status: 'timeout' };

    const fix = {
        lat: position.coords.latitude,
        lng: position.coords.longitude,
        accuracyM: position.coords.accuracy ?? UNKNOWN_ACCURACY_M,
        capturedAt: new Date(position.timestamp).toISOString(),
    };
    if (permission.ios?.accuracy === 'reduced' || permission.android?.accuracy === 'coarse') return { status: 'approximate', fix };
    return { status: Date.now() - position.timestamp > MAX_FIX_AGE_MS ? 'stale' : 'granted', fix };
}

export const location: LocationProvider = {
    getPermission: async () => (await Location.getForegroundPermissionsAsync()).status,
    getCurrentFix: () => catchFailure(requestFix),
};
