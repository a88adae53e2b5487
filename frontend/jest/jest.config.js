const SOURCE = '\\.[jt]sx?$';
const [babel, options] = require('jest-expo/jest-preset').transform[SOURCE];

module.exports = {
  displayName: 'frontend',
  rootDir: '..',
  preset: 'jest-expo',
  // Jest cannot run import(), by which most screens are loaded.
  transform: {
    [SOURCE]: [babel, { ...options, plugins: ['@babel/plugin-transform-dynamic-import'] }],
  },
  roots: ['<rootDir>/src', '<rootDir>/../dev/app'],
  testMatch: ['**/*.test.ts?(x)'],
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/jest/nativeModules.ts',
    '<rootDir>/../test/support/seeded.ts',
  ],
  setupFilesAfterEnv: ['<rootDir>/jest/afterEnv.ts'],
  transformIgnorePatterns: [
    'node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|@sentry|@notifee|@shopify|@reduxjs|react-redux|immer|standard-navigation))',
  ],
};
