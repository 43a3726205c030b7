import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

export default defineConfig({
    ...baseConfig,
    testDir: '.',
    testMatch: '*.{scenes,spec}.ts',
    testIgnore: [],
    timeout: 240_000,
    globalTeardown: './writeIndex.ts',
    use: { ...baseConfig.use, deviceScaleFactor: 2, contextOptions: { reducedMotion: 'reduce' } },
});
