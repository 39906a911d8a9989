const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const { NATIVEWIND_OPTIONS } = require('./nativewindOptions');

// The virtualenv holds tens of thousands of files that Metro would otherwise crawl and watch.
const VIRTUALENV_PATTERN = /(^|[\\/])server[\\/]\.venv([\\/].*)?$/;

function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.resolver.blockList = [...config.resolver.blockList, VIRTUALENV_PATTERN];
  // Babel's module transform shares its helpers between modules, which makes the bytecode smaller.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: false, inlineRequires: false },
  });

  return withNativeWind(config, NATIVEWIND_OPTIONS);
}

module.exports = { createMetroConfig };
