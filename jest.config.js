const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const ES_MODULE_PACKAGES = 'supercluster|kdbush';
const PLATFORMS = ['ios', 'android'];
const NODE_PROJECT_NAMES = ['integration', 'build'];

// Ahead of UTC, so that a test fails when a UTC date is used as the local date.
process.env.TZ = 'Asia/Jerusalem';

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test', '<rootDir>/src'],
    testMatch: ['**/*.test.{js,jsx}'],
    testPathIgnorePatterns: NODE_PROJECT_NAMES.map((name) => `<rootDir>/test/${name}/`),
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.js'],
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES}|`),
    ),
    moduleNameMapper: {
      '^axios$': require.resolve('axios'),
      '^yaml$': require.resolve('yaml'),
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
  };
}

function createNodeProject(name) {
  return {
    displayName: name,
    testEnvironment: 'node',
    roots: ['<rootDir>/test'],
    testMatch: [`**/test/${name}/*.test.js`],
    transform: { '\\.js$': ['babel-jest', { caller: { isServer: true } }] },
  };
}

module.exports = {
  // The first render in a file compiles every route when the transform cache is cold.
  testTimeout: 600_000,
  // Jest retains each file's modules, and a worker with a large heap is slow to exit.
  workerIdleMemoryLimit: '1GB',
  maxWorkers: '100%',
  projects: [...PLATFORMS.map(createPlatformProject), ...NODE_PROJECT_NAMES.map(createNodeProject)],
};
