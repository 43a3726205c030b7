export { RootLayout as default } from '../src/root/RootLayout';
export { CrashScreen as ErrorBoundary } from '../src/screens/system/CrashScreen';

// Puts the tabs beneath a screen that a link opens on a cold start.
export const unstable_settings = { anchor: '(tabs)' };
