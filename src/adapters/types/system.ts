import type { Unsubscribe } from './results';

export type HapticEffect = 'selection' | 'impact' | 'success' | 'error';

export interface Haptics {
    playEffect(effect: HapticEffect): void;
}

export interface Connectivity {
    /** Reports the current state soon after subscribing, then each change. */
    subscribeToOnline(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface System {
    /** Reports each return from the background. */
    subscribeToForeground(listener: () => void): Unsubscribe;
    /** Stops the screen from locking by itself, which would suspend the app. */
    setKeepAwake(isEnabled: boolean): void;
    /** Opens this app's page in the system settings. */
    openSettings(): Promise<void>;
    /** A random UUID. */
    createId(): string;
}
