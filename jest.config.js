/** Packages that publish untranspiled React Native code or ES modules only. */
const TRANSPILED_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
  '@fortawesome/react-native-fontawesome',
  'standard-navigation',
  'uuid',
];

module.exports = {
  // Jest's default leaves one core idle, which halves the speed on two cores.
  maxWorkers: '100%',
  testSequencer: '<rootDir>/test/support/testSequencer.js',
  testTimeout: 60000,
  projects: [
    {
      displayName: 'unit',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/{unit,platform}/**/*.test.{ts,tsx}'],
    },
    {
      displayName: 'screens',
      preset: '@react-native/jest-preset',
      resolver: '<rootDir>/test/screens/support/resolver.js',
      setupFiles: [
        'react-native-gesture-handler/jestSetup.js',
        '@shopify/flash-list/jestSetup.js',
        '<rootDir>/test/screens/support/setUpLibraries.ts',
      ],
      testMatch: ['<rootDir>/test/screens/**/*.test.tsx'],
      transformIgnorePatterns: [
        `node_modules/(?!(${TRANSPILED_PACKAGES.join('|')})/)`,
      ],
    },
  ],
};
