import { defineConfig } from 'vitest/config';

const SAMPLE_DATA_TESTS = ['test/integration/sampleMedia.test.ts', 'test/integration/nationalBallparks.test.ts'];

export default defineConfig({
    test: {
        env: { TZ: 'UTC' },
        globalSetup: 'test/support/globalSetup.ts',
        testTimeout: 60_000,
        hookTimeout: 120_000,
        projects: [
            { extends: true, test: { name: 'unit', include: ['test/**/*.test.ts'], exclude: ['test/integration/**'] } },
            {
                extends: true,
                test: {
                    name: 'integration',
                    include: ['test/integration/**/*.test.ts'],
                    exclude: process.env.SAMPLE_DATA_DIRECTORY ? [] : SAMPLE_DATA_TESTS,
                    testTimeout: 180_000,
                    fileParallelism: false,
                },
            },
        ],
    },
});
