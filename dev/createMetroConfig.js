const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const REPOSITORY_ROOT = path.dirname(__dirname);

/** Returns the Metro configuration of the dev entry in `projectRoot`. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [REPOSITORY_ROOT];
  // expo-sqlite loads SQLite as WebAssembly in a browser.
  config.resolver.assetExts.push('wasm');
  return withNativeWind(config, {
    input: path.join(REPOSITORY_ROOT, 'src/global.css'),
    configPath: path.join(projectRoot, 'tailwind.config.js'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
};
