const roots = ['src', 'contract', 'dev', 'test'].map(directory => `<rootDir>/${directory}`);
const untranspiledPackages = [
  '@react-native.*',
  'react-native.*',
  '@react-navigation',
  '@shopify/flash-list',
  'marked',
];
const transformIgnorePatterns = [`node_modules/(?!(${untranspiledPackages.join('|')})/)`];

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'logic',
      roots,
      testMatch: ['**/*.test.ts'],
      transformIgnorePatterns,
    },
    {
      displayName: 'native',
      roots,
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      setupFilesAfterEnv: ['<rootDir>/test/helpers/setUpNativeModules.js'],
      testMatch: ['**/*.test.tsx'],
      transformIgnorePatterns,
    },
  ],
};
