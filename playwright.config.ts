import path from 'node:path';

import { defineConfig } from '@playwright/test';

import { API_PORT, API_URL, findChromium, PREVIEW_PORT, PREVIEW_URL, ROOT_DIRECTORY } from './e2e/support/environment';

const STARTUP_TIMEOUT_MS = 600_000;
const serverDirectory = path.join(ROOT_DIRECTORY, 'server');

const apiServer = {
    name: 'api',
    command: 'node --import tsx dev/disposableServer.ts',
    cwd: serverDirectory,
    env: { PORT: API_PORT, PUBLIC_URL: API_URL },
    url: `${API_URL}/health/ready`,
    timeout: STARTUP_TIMEOUT_MS,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 30_000 } as const,
};

const previewServer = {
    name: 'preview',
    command: 'npx expo export --platform web dev && cd server && node --import tsx dev/previewServer.ts',
    cwd: ROOT_DIRECTORY,
    env: { PORT: PREVIEW_PORT, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    url: PREVIEW_URL,
    timeout: STARTUP_TIMEOUT_MS,
};

export default defineConfig({
    testDir: 'e2e',
    testMatch: '*.spec.ts',
    testIgnore: '**/screenshots/**',
    forbidOnly: Boolean(process.env.CI),
    // A test that passes only on its retry is reported as flaky.
    retries: process.env.CI ? 1 : 0,
    workers: 2,
    timeout: 90_000,
    expect: { timeout: 15_000 },
    reporter: 'list',
    use: {
        baseURL: PREVIEW_URL,
        viewport: { width: 390, height: 844 },
        locale: 'en-US',
        actionTimeout: 20_000,
        screenshot: 'only-on-failure',
        launchOptions: { executablePath: findChromium() },
        // Read by dev/settings.ts.
        storageState: {
            cookies: [],
            origins: [
                {
                    origin: PREVIEW_URL,
                    localStorage: [
                        { name: 'dev:apiUrl', value: API_URL },
                        { name: 'dev:hidePanel', value: 'true' },
                    ],
                },
            ],
        },
    },
    webServer: [...(process.env.E2E_API_URL ? [] : [apiServer]), ...(process.env.E2E_PREVIEW_URL ? [] : [previewServer])],
});
