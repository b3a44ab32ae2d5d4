const { getSentryExpoConfig } = require('@sentry/react-native/metro');

const config = getSentryExpoConfig(__dirname);
config.resolver.sourceExts.push('sql');
config.resolver.blockList = [config.resolver.blockList, /[\\/]\.venv[\\/]/].flat();

module.exports = config;
