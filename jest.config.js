const UNTRANSPILED_PACKAGES = [
  '@?react-native[^/]*',
  '@react-navigation',
  '@reduxjs',
  '@notifee',
  'react-redux',
  'immer',
  'standard-navigation',
  'd3-[^/]+',
  'internmap',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/__tests__'],
  testMatch: ['**/*.test.ts?(x)'],
  testTimeout: 60_000,
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    '<rootDir>/babel.config.js',
    `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`,
  ],
};
