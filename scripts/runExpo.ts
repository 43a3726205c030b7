import { execFileSync } from 'node:child_process';

/** Sample values for a release build. Nothing is built against them but the checks' own output. */
export const RELEASE_ENVIRONMENT = {
    NODE_ENV: 'production',
    API_URL: 'https://bigfly.example',
    GOOGLE_MAPS_IOS_API_KEY: 'ios-maps-key',
    GOOGLE_MAPS_ANDROID_API_KEY: 'android-maps-key',
} as const;

/** Runs Expo CLI for a release and returns its standard output. On failure the error's message holds its standard error. */
export function runExpo(commandArguments: string[], overrides: Record<string, string> = {}): string {
    return execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...commandArguments], {
        env: { ...process.env, EXPO_NO_DOTENV: '1', ...RELEASE_ENVIRONMENT, ...overrides },
        encoding: 'utf8',
        stdio: 'pipe',
    });
}
