import { defineConfig } from 'vitest/config';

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
                    testTimeout: 180_000,
                    fileParallelism: false,
                },
            },
        ],
    },
});
