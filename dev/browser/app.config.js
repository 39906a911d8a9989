const { createAppConfig } = require('../../config/createAppConfig');

module.exports = {
  ...createAppConfig({ projectRoot: __dirname }),
  platforms: ['web'],
  web: { bundler: 'metro', output: 'single', favicon: '../../assets/images/splash.png' },
};
