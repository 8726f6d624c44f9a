const { getSentryExpoConfig } = require('@sentry/react-native/metro');

const withBaseConfig = require('./metro.base');

module.exports = withBaseConfig(getSentryExpoConfig(__dirname, { includeWebReplay: false }));
