const ES_MODULE_PACKAGES = ['birpc', 'd3-', 'httpxy', 'internmap'];

const REACT_NATIVE_PACKAGES = [
  '@?react-native',
  '@?expo',
  'jest-expo',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  '@reduxjs',
  'immer',
  'react-redux',
  'react-error-boundary',
];

const ignoreAllBut = packages => `/node_modules/(?!${packages.join('|')})`;

const nodeProject = {
  testEnvironment: 'node',
  transform: {'\\.m?js$': '@sucrase/jest-plugin'},
  transformIgnorePatterns: [ignoreAllBut(ES_MODULE_PACKAGES)],
};

module.exports = {
  globalSetup: '<rootDir>/test/support/globalSetup.js',
  testTimeout: 120000,
  projects: [
    {
      ...nodeProject,
      displayName: 'node',
      testMatch: ['<rootDir>/test/**/*.test.js'],
      testPathIgnorePatterns: ['<rootDir>/test/(app|browser)/'],
    },
    {
      displayName: 'app',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/test/app/**/*.test.js'],
      transform: {'\\.mjs$': '@sucrase/jest-plugin'},
      resolver: '<rootDir>/test/support/resolver.js',
      setupFilesAfterEnv: ['<rootDir>/test/app/support/setup.js'],
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      transformIgnorePatterns: [
        ignoreAllBut([...ES_MODULE_PACKAGES, ...REACT_NATIVE_PACKAGES]),
        '/node_modules/react-native-(reanimated|worklets)/plugin/',
        '/node_modules/@react-native/babel-',
      ],
    },
    {
      ...nodeProject,
      displayName: 'browser',
      testMatch: ['<rootDir>/test/browser/**/*.test.js'],
      globalSetup: '<rootDir>/test/browser/support/globalSetup.js',
      globalTeardown: '<rootDir>/test/browser/support/globalTeardown.js',
    },
  ],
};
