const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const ES_MODULE_PACKAGES = 'supercluster|kdbush';

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test', '<rootDir>/src'],
    testMatch: ['**/*.test.{js,jsx}'],
    testPathIgnorePatterns: ['<rootDir>/test/integration/'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.js'],
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES}|`),
    ),
    moduleNameMapper: {
      '^axios$': require.resolve('axios'),
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
  };
}

module.exports = {
  // The first render in a file compiles every route when the transform cache is cold.
  testTimeout: 120_000,
  projects: [createPlatformProject('ios'), createPlatformProject('android')],
};
