const ES_MODULE_PACKAGES = [
    'react-native',
    '@react-native',
    'expo',
    '@expo',
    'standard-navigation',
    '@shopify/flash-list',
    'immer',
    'react-redux',
    '@reduxjs/toolkit',
];

function createProject(platform, testDirectory) {
    return {
        displayName: platform,
        preset: `jest-expo/${platform}`,
        roots: ['<rootDir>/src'],
        testMatch: [`<rootDir>/${testDirectory}/**/*.test.{ts,tsx}`],
        resolver: 'react-native-worklets/jest/resolver',
        setupFiles: ['react-native-gesture-handler/jestSetup'],
        transformIgnorePatterns: [
            `/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`,
            '/node_modules/react-native-reanimated/plugin/',
            '/node_modules/@react-native/babel-preset/',
        ],
    };
}

// Only the adapters branch on the platform, so only their tests run under both presets.
module.exports = {
    projects: [createProject('ios', 'src'), createProject('android', 'src/adapters')],
    testTimeout: 30_000,
};
