const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

// Packages outside the preset's list that publish only ES modules.
const ESM_PACKAGES = ['@shopify/flash-list', 'until-async', 'rettime', '@open-draft', 'uuid'];

function createProject(displayName, preset) {
  const { watchPlugins: _watchPlugins, ...project } = preset;
  const [ignoredPackages, ...otherIgnoredFiles] = preset.transformIgnorePatterns;
  return {
    ...project,
    displayName,
    roots: ['<rootDir>/src', '<rootDir>/tests', '<rootDir>/dev'],
    testMatch: ['**/*.test.ts?(x)'],
    resolver: '<rootDir>/tests/support/jest/resolver.js',
    setupFiles: [
      ...preset.setupFiles,
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/tests/support/jest/mockNativeModules.ts',
    ],
    setupFilesAfterEnv: ['<rootDir>/tests/support/jest/setup.ts'],
    transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      ignoredPackages.replace('(?!(', `(?!(${ESM_PACKAGES.join('|')}|`),
      ...otherIgnoredFiles,
    ],
  };
}

module.exports = {
  projects: [createProject('ios', iosPreset), createProject('android', androidPreset)],
  globalSetup: '<rootDir>/tests/support/jest/globalSetup.ts',
  globalTeardown: '<rootDir>/tests/support/jest/globalTeardown.ts',
  testTimeout: 90_000,
};
