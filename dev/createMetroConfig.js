const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const withBaseConfig = require('../metro.base');

const REPOSITORY_ROOT = path.dirname(__dirname);

/** Returns the Metro configuration of the dev entry in `projectRoot`. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [REPOSITORY_ROOT];
  // expo-sqlite loads SQLite as WebAssembly in a browser.
  config.resolver.assetExts.push('wasm');
  return withBaseConfig(config);
};
