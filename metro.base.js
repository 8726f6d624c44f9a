const path = require('node:path');

const { withNativeWind } = require('nativewind/metro');

/** Adds to `config` the Metro settings that every entry shares. */
module.exports = function withBaseConfig(config) {
  return withNativeWind(config, {
    input: path.join(__dirname, 'src/global.css'),
    configPath: path.join(config.projectRoot, 'tailwind.config.js'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
};
