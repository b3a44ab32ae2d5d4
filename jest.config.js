const expoPreset = require('jest-expo/jest-preset');

const ES_MODULE_PACKAGES = [
  '@?expo',
  '@?react-native',
  '@react-navigation',
  'standard-navigation',
  '@sentry',
  '@shopify',
  'quick-lru',
  'd3-',
  'internmap',
  'react-error-boundary',
];

const sharedConfig = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/server/', '<rootDir>/dev/dist/'],
  // The preset's pattern omits .mjs, which the d3 packages use.
  transform: { '\\.m?[jt]sx?$': expoPreset.transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
};

module.exports = {
  testTimeout: 60_000,
  // A worker grows past 1 GB otherwise, and then needs more than the 500 ms that Jest allows to exit.
  workerIdleMemoryLimit: '300MB',
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{benchmarks,constants,dev,lib}/**/*.test.ts'],
    },
    {
      ...sharedConfig,
      displayName: 'native',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/{adapters,app,components,hooks,modules,widgets}/**/*.test.{ts,tsx}'],
      setupFilesAfterEnv: ['<rootDir>/dev/testing/native-setup.js'],
    },
  ],
};
