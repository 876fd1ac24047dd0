// The permission and response shapes here are those of expo-notifications' Swift and Kotlin sources.
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createPushService } from '../../lib/services/pushService.js';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(() => null),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const GRANTED = { status: 'granted', canAskAgain: true };
const DENIED_PERMANENTLY = { status: 'denied', canAskAgain: false };
const NEVER_REQUESTED = { status: Platform.select({ ios: 'undetermined', android: 'denied' }), canAskAgain: true };
const DENIED_ONCE = { status: 'denied', canAskAgain: Platform.OS === 'android' };

const PUSH_DATA = { notificationId: 'abc', path: 'shifts/def' };
const TAP_RESPONSE = {
  notification: {
    request: Platform.select({
      ios: { content: { data: null }, trigger: { type: 'push', payload: { aps: {}, ...PUSH_DATA } } },
      android: { content: { data: PUSH_DATA }, trigger: { type: 'push' } },
    }),
  },
};

const pushService = createPushService();

function mockPermission(initialResponse, promptResponse) {
  Notifications.getPermissionsAsync.mockResolvedValue(initialResponse);
  Notifications.requestPermissionsAsync.mockImplementation(async () => {
    Notifications.getPermissionsAsync.mockResolvedValue(promptResponse);
    return promptResponse;
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  Notifications.getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: 'token' });
});

afterEach(() => jest.useRealTimers());

test('before the first request, the permission reads as undetermined without a prompt', async () => {
  mockPermission(NEVER_REQUESTED, GRANTED);

  expect(await pushService.getPermission()).toBe('undetermined');
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('a granted permission gives the token with its platform', async () => {
  mockPermission(NEVER_REQUESTED, GRANTED);

  expect(await pushService.register()).toBe(`${Platform.OS}:token`);
});

test('a denied permission gives no token', async () => {
  mockPermission(NEVER_REQUESTED, DENIED_ONCE);

  expect(await pushService.register()).toBeNull();
  expect(await pushService.getPermission()).toBe('denied');
});

test('a user who denied is not asked a second time', async () => {
  mockPermission(NEVER_REQUESTED, DENIED_ONCE);

  await pushService.register();
  await pushService.register();

  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
});

test('a permanently denied permission gives no prompt and no token', async () => {
  mockPermission(DENIED_PERMANENTLY, GRANTED);

  expect(await pushService.register()).toBeNull();
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('a build without push credentials gives no token', async () => {
  mockPermission(GRANTED);
  Notifications.getDevicePushTokenAsync.mockRejectedValue(new Error('Missing push credentials'));

  expect(await pushService.register()).toBeNull();
});

test('a token request that never answers gives no token', async () => {
  jest.useFakeTimers();
  mockPermission(GRANTED);
  Notifications.getDevicePushTokenAsync.mockReturnValue(new Promise(() => {}));

  const tokenPromise = pushService.register();
  await jest.runAllTimersAsync();

  expect(await tokenPromise).toBeNull();
});

test('only Android gets a notification channel', async () => {
  mockPermission(GRANTED);

  await pushService.register();

  const channelIds = Notifications.setNotificationChannelAsync.mock.calls.map(([channelId]) => channelId);
  expect(channelIds).toEqual(Platform.select({ ios: [], android: ['default'] }));
});

test('a tap on a push reaches the handler with its data', () => {
  const handler = jest.fn();
  pushService.onOpen(handler);

  const [listener] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  listener(TAP_RESPONSE);

  expect(handler.mock.calls).toEqual([[PUSH_DATA]]);
});

test('the tap that launched the app reaches the handler and is cleared', () => {
  const handler = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValueOnce(TAP_RESPONSE);

  pushService.onOpen(handler);

  expect(handler.mock.calls).toEqual([[PUSH_DATA]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});
