const UNTRANSPILED_PACKAGES = [
  '(@[^/]+/)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
  '@noble',
  '@formatjs',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/__tests__', '<rootDir>/src', '<rootDir>/dev'],
  testMatch: ['**/*.test.js'],
  // The first test of a run includes Babel's compilation of React Native.
  testTimeout: 60000,
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
  ],
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.js'],
  transformIgnorePatterns: [
    `node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`,
  ],
};
