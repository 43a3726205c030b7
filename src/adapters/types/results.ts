/** The library threw or returned an unusable result. `message` is for developers, not for display. */
export interface FailedResult {
    status: 'failed';
    message: string;
}

/** The operating system refused the permission. Only Settings can grant it when `canAskAgain` is false. */
export interface DeniedResult {
    status: 'denied';
    canAskAgain: boolean;
}

export interface CancelledResult {
    status: 'cancelled';
}

export type PermissionState = 'granted' | 'denied' | 'undetermined';

export type Unsubscribe = () => void;
