const reactNativePreset = require('@react-native/jest-preset');
const { availableParallelism } = require('node:os');

const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@rneui',
  '@shopify/flash-list',
  'standard-navigation',
];
const CORE_TESTS = '__tests__/(API|Database|Domain|Repositories|Sync)/';

const sharedOptions = {
  setupFiles: ['<rootDir>/__tests__/support/setupServerUrl.js'],
  modulePathIgnorePatterns: ['<rootDir>/(benchmarks|server/.venv)/'],
  transformIgnorePatterns: [
    `node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`,
  ],
};

const createPhoneProject = (platformName, testOptions) => ({
  ...sharedOptions,
  ...testOptions,
  displayName: platformName,
  preset: '@react-native/jest-preset',
  haste: { ...reactNativePreset.haste, defaultPlatform: platformName },
  // Node's export conditions select the axios build that opens real sockets.
  testEnvironment: 'node',
  transform: {
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/setupActEnvironment.js'],
  setupFiles: [
    ...sharedOptions.setupFiles,
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
    '<rootDir>/__tests__/support/setupLibraryMocks.js',
  ],
});

module.exports = {
  globalSetup: '<rootDir>/__tests__/support/setupGlobal.js',
  globalTeardown: '<rootDir>/__tests__/support/teardownGlobal.js',
  // A screen test is idle about half of the time, while it waits for a press or a response.
  maxWorkers: Math.min(availableParallelism() + 1, 4),
  testTimeout: 120_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'core',
      testRegex: `${CORE_TESTS}.*\\.test\\.js$`,
    },
    createPhoneProject('ios', {
      testRegex: '__tests__/.*\\.test\\.js$',
      testPathIgnorePatterns: ['/node_modules/', CORE_TESTS],
    }),
    createPhoneProject('android', {
      testRegex: '__tests__/(acceptance|Platform)/.*\\.test\\.js$',
    }),
  ],
};
