import path from 'node:path';

import androidPreset from 'jest-expo/android/jest-preset.js';
import iosPreset from 'jest-expo/ios/jest-preset.js';

// Without this, jest-expo replaces `fetch` with a stub, and the app cannot reach the test server.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

// Packages whose React Native entry point is untranspiled or an ES module.
const TRANSFORMED_PACKAGES = [
  '@expo',
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  'expo',
  'immer',
  'jest-expo',
  'lucide-react-native',
  'react-native',
  'react-redux',
  'standard-navigation',
];

function createProject({ watchPlugins, ...preset }, platform) {
  const babelOptions = {
    presets: ['babel-preset-expo'],
    caller: { name: 'metro', bundler: 'jest', platform },
  };
  return {
    ...preset,
    rootDir: path.join(import.meta.dirname, '..'),
    roots: ['<rootDir>/tests/mobile'],
    testMatch: ['**/*.test.js'],
    testPathIgnorePatterns: platform === 'ios' ? ['\\.android\\.test\\.js$'] : [],
    resolver: 'react-native-worklets/jest/resolver',
    // Metro follows this entry point's `react-native` field; Jest reads only `main`.
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    transform: {
      ...preset.transform,
      '\\.[jt]sx?$': ['babel-jest', babelOptions],
      '\\.mjs$': ['babel-jest', babelOptions],
    },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/tests/mobile/support/setup.js'],
  };
}

export default {
  projects: [createProject(iosPreset, 'ios'), createProject(androidPreset, 'android')],
  testTimeout: 120000,
};
