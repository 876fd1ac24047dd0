import { PROJECT_ID } from './dev/emulatorConfig.js';

// Keeps Node's `fetch`: Expo's replacement needs a native module.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
process.env.TEST_PROJECT_ID = PROJECT_ID;
// A zone far from Amsterdam, so that a test fails if the phone's zone leaks into a date or time.
process.env.TZ = 'America/Toronto';

const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'firebase/',
  '@firebase',
  '@gorhom',
  '@shopify/flash-list',
  'react-error-boundary',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testEnvironment: '<rootDir>/tests/support/app/environment.cjs',
    testMatch: ['<rootDir>/tests/app/**/*.test.js'],
    resolver: 'react-native-worklets/jest/resolver.js',
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`, '\\.cjs$'],
    setupFiles: ['react-native-gesture-handler/jestSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/app/setup.js'],
  };
}

export default {
  projects: [createProject('ios'), createProject('android')],
  testTimeout: 120_000,
  maxWorkers: 2,
  workerIdleMemoryLimit: '2GB',
};
