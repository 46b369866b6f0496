const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

const SCRIPT_PATTERN = '\\.[jt]sx?$';
const ADAPTER_TESTS = '<rootDir>/frontend/src/platform/';

// Name prefixes of the packages that are published as untranspiled source or as ES modules only.
const TRANSFORMED_PACKAGES = [
  '@expo',
  '@react-native',
  '@react-navigation',
  '@sentry',
  '@shopify/flash-list',
  'expo',
  'gifted-charts-core',
  'lucide-react-native',
  'react-native',
  'standard-navigation',
  'uuid',
];

const sharedOptions = {
  roots: ['<rootDir>/frontend', '<rootDir>/dev'],
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
    '/node_modules/react-native-reanimated/plugin/',
  ],
};

function createNativeProject(displayName, { watchPlugins: _watchPlugins, ...preset }) {
  return {
    ...preset,
    ...sharedOptions,
    displayName,
    testMatch: ['**/*.test.tsx', `${ADAPTER_TESTS}**/*.test.ts`],
    transform: { ...preset.transform, '\\.mjs$': preset.transform[SCRIPT_PATTERN] },
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      // Metro resolves this subpath to its source; Jest would load the compiled copy.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: [
      '<rootDir>/dev/jest/mockNativeLibraries.ts',
      '<rootDir>/dev/jest/configureTestingLibrary.ts',
      '<rootDir>/dev/jest/failOnConsoleOutput.ts',
    ],
  };
}

/** @type {import('jest').Config} */
module.exports = {
  // The first test of a file includes the transformation of every module that it loads lazily.
  testTimeout: 60_000,
  projects: [
    createNativeProject('ios', iosPreset),
    createNativeProject('android', androidPreset),
    {
      ...sharedOptions,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: [ADAPTER_TESTS],
      setupFilesAfterEnv: ['<rootDir>/dev/jest/failOnConsoleOutput.ts'],
    },
  ],
};
