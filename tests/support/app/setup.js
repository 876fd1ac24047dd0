import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import { format } from 'node:util';

import { installNetwork, resetNetwork } from './network.js';
import { resetWriteFaults } from './writeFaults.js';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock.js'),
);
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock.js'));
jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...require('@gorhom/bottom-sheet/mock.js') }));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest/index.js'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('firebase/firestore', () =>
  require('./writeFaults.js').injectWriteFaults(jest.requireActual('firebase/firestore')),
);
jest.mock('expo-localization', () => ({ useLocales: jest.fn(() => [{ languageCode: 'nl' }]) }));
// Without native layout, a list is given a viewport that fits 30 rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 3000 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 3000 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));

// The first call to a function starts its emulator process, which takes seconds.
configure({ asyncUtilTimeout: 25_000 });
installNetwork();
// React captures a stack for every element in development, and Jest raises its depth to 100.
Error.stackTraceLimit = 15;
// In CI only, a failed test is logged and run once more: the emulator can stall a listener under load.
jest.retryTimes(process.env.CI ? 1 : 0, { logErrorsBeforeRetry: true });

const consoleMessages = [];

beforeEach(async () => {
  // Server data arrives at any moment, so updates cannot all happen inside `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  resetNetwork();
  resetWriteFaults();
  await AsyncStorage.clear();
  for (const level of ['error', 'warn']) {
    jest.spyOn(console, level).mockImplementation((...parts) => consoleMessages.push(format(...parts)));
  }
});

afterEach(() => {
  expect(consoleMessages.splice(0)).toEqual([]);
});
