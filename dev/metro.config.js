const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);
// The browser preview loads SQLite and the barcode decoder as WebAssembly.
config.resolver.assetExts.push('wasm');
config.watchFolders = [path.resolve(__dirname, '..')];

module.exports = withNativeWind(config, {
  input: require.resolve('../src/shared/styles/global.css'),
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
