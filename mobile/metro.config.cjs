/* global __dirname */
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);

// expo-sqlite runs as WebAssembly in the browser.
config.resolver.assetExts.push('wasm');

// Evaluates each module on first use, so that start-up skips the code of unopened screens.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// NativeWind's default rem is 14 on a phone; 16 matches the browser.
module.exports = withNativeWind(config, {
  input: './global.css',
  configPath: './tailwind.config.cjs',
  inlineRem: 16,
});
