const path = require('node:path');

const { getSentryExpoConfig } = require('@sentry/react-native/metro');
const { withNativeWind } = require('nativewind/metro');

module.exports = withNativeWind(getSentryExpoConfig(__dirname, { includeWebReplay: false }), {
  input: path.join(__dirname, 'src/global.css'),
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
