const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

const FAIL_ON_CONSOLE = '<rootDir>/test/setup/failOnConsole.ts';
const ROOTS = ['src', 'test', 'dev', 'scripts'].map((directory) => `<rootDir>/${directory}`);
const UNTRANSPILED_PACKAGES = '@shopify/react-native-skia|lucide-react-native';

function getBabelTransform(preset) {
  return preset.transform['\\.[jt]sx?$'];
}

function createPhoneProject(platform, preset) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ROOTS,
    testMatch: ['**/*.test.tsx'],
    testEnvironment: '<rootDir>/test/setup/CanvasKitEnvironment.js',
    setupFiles: ['@shopify/react-native-skia/jestSetup.js', '<rootDir>/test/setup/mockLibraries.ts'],
    setupFilesAfterEnv: [FAIL_ON_CONSOLE, '<rootDir>/test/setup/resetDevice.ts'],
    // Real timers of animations and navigation would update components outside `act`, at random moments.
    fakeTimers: { enableGlobally: true },
    transform: { '\\.mjs$': getBabelTransform(preset) },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${UNTRANSPILED_PACKAGES}|`),
    ),
  };
}

module.exports = {
  // The first test of a screen file transpiles React Native's lazily loaded modules when the cache is cold.
  testTimeout: 180_000,
  projects: [
    {
      displayName: 'node',
      roots: ROOTS,
      testMatch: ['**/*.test.ts'],
      setupFilesAfterEnv: [FAIL_ON_CONSOLE],
      transform: { '\\.[jt]sx?$': getBabelTransform(iosPreset) },
    },
    createPhoneProject('ios', iosPreset),
    createPhoneProject('android', androidPreset),
  ],
};
