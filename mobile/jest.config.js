const shippedUntranspiled = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@notifee',

  '@reduxjs',
  'standard-navigation',
  'react-redux',
  'immer',
  'uuid',
  'adhan',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  testMatch: ['**/*.test.ts?(x)'],
  modulePathIgnorePatterns: ['<rootDir>/(android|ios)/'],
  moduleNameMapper: { '\\.ttf$': '<rootDir>/test/fontFile.js' },
  transformIgnorePatterns: [`node_modules/(?!(${shippedUntranspiled.join('|')})/)`],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  testTimeout: 120_000,
};
