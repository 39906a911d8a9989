const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const { NATIVEWIND_OPTIONS } = require('./nativewindOptions');

// The virtualenv holds tens of thousands of files that Metro would otherwise crawl and watch.
const VIRTUALENV_PATTERN = /(^|[\\/])server[\\/]\.venv([\\/].*)?$/;

function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.resolver.blockList = [...config.resolver.blockList, VIRTUALENV_PATTERN];

  return withNativeWind(config, NATIVEWIND_OPTIONS);
}

module.exports = { createMetroConfig };
