const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

config.watchFolders = [path.resolve(__dirname, '../..')];
config.resolver.blockList = [
  ...config.resolver.blockList,
  /\/backend\/\.venv\//,
  /\/\.local\/(release|screenshots|stack-\d+)\//,
];
// In the browser, expo-sqlite loads SQLite as WebAssembly.
config.resolver.assetExts.push('wasm');

module.exports = config;
