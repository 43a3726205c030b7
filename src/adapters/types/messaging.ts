import type { CancelledResult, DeniedResult, FailedResult, PermissionState, Unsubscribe } from './results';

/** `opened` does not imply delivery: Android never reports whether the text was sent. */
export type ComposeResult = { status: 'opened' } | { status: 'unavailable' } | CancelledResult | FailedResult;

export interface SmsComposer {
    composeText(phone: string, body: string): Promise<ComposeResult>;
}

/** `opened` does not imply that anything was shared: Android reports no outcome. */
export type ShareResult = { status: 'opened' } | CancelledResult | FailedResult;

export interface Sharing {
    /** `message` must contain the link, because Android drops a separate URL. */
    shareText(message: string): Promise<ShareResult>;
    /** Downloads the JPEG at `url` as `fileName` and opens the share sheet with it. */
    shareImage(url: string, fileName: string): Promise<ShareResult>;
}

export type PushTokenResult = { status: 'granted'; token: string; platform: 'ios' | 'android' } | DeniedResult | FailedResult;

export interface Notifications {
    /** Never prompts. */
    getPermission(): Promise<PermissionState>;
    /** Prompts for permission when needed, then returns the APNs or FCM token. */
    requestPushToken(): Promise<PushTokenResult>;
    /** Reports the unvalidated data of each tapped notification, including the one that launched the app. */
    subscribeToTaps(listener: (data: unknown) => void): Unsubscribe;
}
