// Metro calls Promise.withResolvers, which Node 20 lacks.
require('promise.withresolvers/auto');

const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];
// Each write to these directories would start a refresh of the running app.
config.resolver.blockList.push(/[\\/](\.data|\.screenshots|test-results)[\\/]/);
// The browser bundle includes expo-sqlite without evaluating it.
config.resolver.assetExts.push('wasm');

module.exports = withNativeWind(config, { input: './src/global.css', inlineRem: 16 });
