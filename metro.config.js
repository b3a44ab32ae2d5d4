const { getSentryExpoConfig } = require('@sentry/react-native/metro');

const config = getSentryExpoConfig(__dirname);
config.resolver.sourceExts.push('sql');
config.resolver.blockList = [config.resolver.blockList, /[\\/]\.venv[\\/]/].flat();
// Evaluates each module at its first use, so that start-up does not run every screen's imports.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
