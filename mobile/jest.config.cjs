const UNCOMPILED_PACKAGE_PREFIXES = [
  'expo',
  '@expo',
  'react-native',
  '@react-native',
  '@shopify/flash-list',
  'standard-navigation',
];

module.exports = {
  preset: 'jest-expo/android',
  testMatch: ['**/*.test.tsx'],
  // The first render in a file includes compiling React Native.
  testTimeout: 120_000,
  setupFilesAfterEnv: ['<rootDir>/../test/support/jest-setup.ts'],
  transformIgnorePatterns: [
    `/node_modules/(?!${UNCOMPILED_PACKAGE_PREFIXES.join('|')})`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};
