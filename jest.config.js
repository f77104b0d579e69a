const { availableParallelism } = require('node:os');

const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };
const modulePathIgnorePatterns = ['<rootDir>/(\\.cache|\\.dev-data|dist|functions/dist|dev/functions/dist)/'];
const DEVICE_TEST_PATTERN = '<rootDir>/lib/device/';
const EMULATOR_TEST_PATTERN = '\\.emulator\\.test\\.ts$';

function createNodeProject(displayName, testMatch, testPathIgnorePatterns = []) {
  return {
    displayName,
    testMatch,
    testPathIgnorePatterns: ['/node_modules/', ...testPathIgnorePatterns],
    transform: { '\\.tsx?$': '@swc/jest' },
    moduleNameMapper,
    modulePathIgnorePatterns,
  };
}

function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.tsx', `${DEVICE_TEST_PATTERN}**/*.test.ts`],
    resolver: 'react-native-worklets/jest/resolver.js',
    // These packages ship code that Node cannot run untranspiled.
    transformIgnorePatterns: [
      '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|@shopify/flash-list|standard-navigation))',
      '/node_modules/(react-native-reanimated/plugin|react-native-worklets/plugin|@react-native/babel-preset)/',
    ],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/dev/testing/setUpPhoneTests.ts'],
    moduleNameMapper,
    modulePathIgnorePatterns,
  };
}

module.exports = {
  testTimeout: 120_000,
  // With two cores, the default runs every file in one process, which idles while a test waits for the stack.
  maxWorkers: Math.max(2, availableParallelism() - 1),
  workerIdleMemoryLimit: '1500MB',
  projects: [
    createNodeProject(
      'unit',
      ['<rootDir>/**/*.test.ts'],
      [DEVICE_TEST_PATTERN, EMULATOR_TEST_PATTERN, '<rootDir>/e2e/'],
    ),
    createPhoneProject('ios'),
    createPhoneProject('android'),
    createNodeProject('emulator', ['<rootDir>/**/*.emulator.test.ts']),
    {
      ...createNodeProject('e2e', ['<rootDir>/e2e/**/*.test.ts']),
      setupFilesAfterEnv: ['<rootDir>/e2e/support/setUpE2eTests.ts'],
    },
  ],
};
