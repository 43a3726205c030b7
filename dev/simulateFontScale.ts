import { Dimensions } from 'react-native';

declare global {
    interface Window {
        /** Set by the screenshots, which then dispatch a resize event. */
        simulatedFontScale?: number;
    }
}

/** A browser has no system text size and always reports a `fontScale` of 1. Must run before any other listener subscribes. */
export function simulateFontScale(): void {
    Dimensions.addEventListener('change', (dimensions) => {
        dimensions.window.fontScale = window.simulatedFontScale ?? 1;
    });
}
