const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const rootConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, '..')];
config.resolver.sourceExts = rootConfig.resolver.sourceExts;
config.resolver.blockList = rootConfig.resolver.blockList;
config.transformer.getTransformOptions = rootConfig.transformer.getTransformOptions;
// expo-sqlite runs on WebAssembly in the browser preview.
config.resolver.assetExts.push('wasm');

module.exports = config;
