const { createAppConfig } = require('../../config/createAppConfig');

module.exports = {
  ...createAppConfig({ projectRoot: __dirname }),
  // Without it, Expo Go forces a left-to-right layout, also on a phone that is set to Hebrew.
  extra: { supportsRTL: true },
};
