const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

// Only variables with the EXPO_PUBLIC_ prefix reach the bundle.
process.env.EXPO_PUBLIC_API_URL = process.env.API_URL ?? `http://localhost:${process.env.PORT ?? 3000}`;

const config = getDefaultConfig(__dirname);

// Metro ignores edits outside the project root unless their directories are listed.
config.watchFolders = ['app', 'assets', 'src', 'server/src/domain', 'node_modules'].map((directory) =>
    path.resolve(__dirname, '..', directory)
);

module.exports = config;
