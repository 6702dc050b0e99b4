// A zone behind UTC, so that a test fails if code confuses the local date with the UTC date.
process.env.TZ = 'America/Regina';

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/bench'],
  testMatch: ['**/*.test.ts?(x)'],
  // These packages ship untranspiled source or ES modules only.
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|@shopify|@reduxjs|immer|react-redux|uuid))',
  ],
  setupFilesAfterEnv: ['<rootDir>/dev/testing/setupJest.ts'],
  testTimeout: 60_000,
};
