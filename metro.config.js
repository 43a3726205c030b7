const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The app imports react-hook-form and its Zod resolver requires it, which would bundle both of its builds.
config.resolver.resolveRequest = (context, moduleName, platform) =>
    context.resolveRequest(moduleName === 'react-hook-form' ? { ...context, isESMImport: true } : context, moduleName, platform);

module.exports = config;
