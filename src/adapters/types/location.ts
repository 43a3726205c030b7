import type { Position } from '../../domain';
import type { DeniedResult, FailedResult, PermissionState } from './results';

export interface LocationFix extends Position {
    accuracyM: number;
    /** ISO 8601 instant. */
    capturedAt: string;
}

export type LocationResult =
    | { status: 'granted'; fix: LocationFix }
    /** Precise Location is off: the fix suits a nearby search, but not a check-in. */
    | { status: 'approximate'; fix: LocationFix }
    /** The system returned an old fix: it suits a nearby search, but not a check-in. */
    | { status: 'stale'; fix: LocationFix }
    | { status: 'timeout' }
    | DeniedResult
    /** Includes location services being switched off. */
    | FailedResult;

export interface LocationProvider {
    /** Never prompts. */
    getPermission(): Promise<PermissionState>;
    /** Prompts for permission when needed. */
    getCurrentFix(): Promise<LocationResult>;
}
