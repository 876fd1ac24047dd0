// No notification handler is set, so the phone shows no banner while the app is open: the inbox shows a toast.
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { applyTimeout } from '../../functions/domain/timeout.js';
import { i18n } from '../i18n/index.js';

// The `defaultChannel` of the expo-notifications plugin in app.config.js.
const ANDROID_CHANNEL_ID = 'default';
const REQUESTED_STORAGE_KEY = 'hasRequestedPushPermission';
// Without a network, iOS neither returns a token nor fails.
const TOKEN_TIMEOUT_MS = 15_000;

/** Returns `granted`, `denied`, or `undetermined` if the user has never been asked. It shows no prompt. */
async function getPermission() {
  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  // Android 13 and later report `denied` before the first request too.
  if (status === 'denied' && canAskAgain && !(await AsyncStorage.getItem(REQUESTED_STORAGE_KEY))) {
    return 'undetermined';
  }
  return status;
}

/** Returns `ios:<APNs token>` or `android:<FCM token>`, or null without platform credentials or a network. */
async function getToken() {
  try {
    const { type, data } = await applyTimeout(Notifications.getDevicePushTokenAsync(), TOKEN_TIMEOUT_MS);
    return `${type}:${data}`;
  } catch {
    return null;
  }
}

/** Asks for permission if the user has never been asked. Returns the phone's token, or null. */
async function registerDevice() {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
      name: i18n.t('inbox.title'),
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  if ((await getPermission()) === 'undetermined') {
    await Notifications.requestPermissionsAsync();
    await AsyncStorage.setItem(REQUESTED_STORAGE_KEY, 'true');
  }
  return (await getPermission()) === 'granted' ? getToken() : null;
}

/** Calls `handler({ notificationId, path })` for each tapped push, including the one that launched the app. */
function watchOpenedPushes(handler) {
  function handleResponse(response) {
    const { content, trigger } = response.notification.request;
    // iOS leaves the custom keys of an APNs payload in the trigger.
    const { notificationId, path } = { ...trigger?.payload, ...content.data };
    Notifications.clearLastNotificationResponse();
    if (path) {
      handler({ notificationId, path });
    }
  }

  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) {
    handleResponse(launchResponse);
  }
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

export function createPushService() {
  return { getPermission, register: registerDevice, onOpen: watchOpenedPushes };
}
