// Screen tests assert literal dates and daylight saving. Workers inherit these variables.
process.env.TZ = 'America/New_York';
process.env.LC_ALL = 'en_US.UTF-8';

const TEST_TIMEOUT_MS = 60_000;

/** Packages that publish JSX, Flow, TypeScript or ES modules. */
const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@react-navigation',
  '@shopify/flash-list',
  '@gorhom',
  '@reduxjs',
  'immer',
  'react-redux',
];

const EMULATOR_SETUP_FILE = '<rootDir>/test/support/jest/setUpEmulatorEnvironment.js';

function createNodeProject(displayName, testPattern) {
  return {
    displayName,
    testMatch: [`<rootDir>/${testPattern}`],
    transform: {
      '\\.m?js$': [
        'babel-jest',
        {
          configFile: false,
          plugins: ['babel-plugin-transform-import-meta', '@babel/plugin-transform-modules-commonjs'],
        },
      ],
    },
    setupFiles: [EMULATOR_SETUP_FILE],
  };
}

function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    testMatch: ['<rootDir>/src/**/*.test.js', '<rootDir>/dev/phone/*.test.js'],
    haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
    resolver: '<rootDir>/test/support/jest/resolveModule.js',
    transform: { '\\.(mjs|jsx)$': 'babel-jest' },
    transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
    setupFiles: [
      EMULATOR_SETUP_FILE,
      'react-native-gesture-handler/jestSetup',
      '@shopify/flash-list/jestSetup',
      '<rootDir>/test/support/jest/mockNativeLibraries.js',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/support/jest/failOnConsoleOutput.js'],
  };
}

module.exports = {
  testTimeout: TEST_TIMEOUT_MS,
  // A worker retains memory from each test file, so it is restarted above this size.
  workerIdleMemoryLimit: '1GB',
  projects: [
    createNodeProject('domain', 'functions/**/*.test.js'),
    createNodeProject('functions', 'test/functions/**/*.test.js'),
    createNodeProject('rules', 'test/rules/**/*.test.js'),
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
