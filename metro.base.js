const path = require('node:path');

const { withNativeWind } = require('nativewind/metro');

/** Adds to `config` the Metro settings that every entry shares. */
module.exports = function withBaseConfig(config) {
  // Metro's default import transform gives 250 KB less bytecode than Expo's experimental one.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: false, inlineRequires: false },
  });
  return withNativeWind(config, {
    input: path.join(__dirname, 'src/global.css'),
    configPath: path.join(config.projectRoot, 'tailwind.config.js'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
};
