const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const [untransformedModulesPattern, ...otherPatterns] = transformIgnorePatterns;
const ESM_ONLY_PACKAGES = ['color', '@shopify/flash-list'];

module.exports = {
  preset: 'jest-expo',
  testMatch: ['<rootDir>/tests/**/*.test.{js,jsx}'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/jestSetup.js'],
  transformIgnorePatterns: [
    untransformedModulesPattern.replace('(?!(', `(?!(${ESM_ONLY_PACKAGES.join('|')}|`),
    ...otherPatterns,
  ],
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
};
