const { getConfig } = require('expo/config');

const { name, slug, scheme, version } = getConfig(`${__dirname}/../..`, { skipPlugins: true }).exp;

// The native build comes from the repository root; this project only serves JavaScript to it.
module.exports = { name, slug, scheme, version, platforms: ['ios', 'android'] };
