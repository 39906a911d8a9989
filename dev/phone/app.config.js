const { createAppConfig } = require('../../config/createAppConfig');

const config = createAppConfig({ projectRoot: __dirname });

// Expo Go needs supportsRTL to mirror the layout on a phone that is set to Hebrew. A native build
// must not have it: on iOS it overwrites the app's own direction at each launch.
const isExpoGo = process.argv.includes('--go');

module.exports = isExpoGo ? { ...config, extra: { supportsRTL: true } } : config;
