import type Constants from 'expo-constants';

const DEVELOPMENT_API_PORT = 3000;

/** The configured `API_URL`, or else the development server on the machine that runs Metro. A release has no `hostUri`. */
export function getApiUrl(config: Pick<NonNullable<typeof Constants.expoConfig>, 'extra' | 'hostUri'> | null): string {
    const apiUrl: unknown = config?.extra?.apiUrl;
    // Paths are appended to this URL, and each starts with a slash.
    if (typeof apiUrl === 'string') return apiUrl.replace(/\/+$/, '');
    if (config?.hostUri) return `http://${config.hostUri.replace(/:\d+$/, '')}:${DEVELOPMENT_API_PORT}`;
    throw new Error('API_URL is not set and the bundle is not served by Metro; see docs/phone-builds.md');
}
