const {getDefaultConfig} = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// expo-sqlite loads SQLite as WebAssembly in the browser.
config.resolver.assetExts.push('wasm');

// The dev server writes audio files there, and Metro would hash each change.
config.resolver.blockList = [
  config.resolver.blockList,
  /[/\\]\.dev-data[/\\]/,
].flat();

module.exports = config;
