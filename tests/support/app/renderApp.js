import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, cleanupAsync, render } from '@testing-library/react-native';
import { deleteApp } from 'firebase/app';
import { doc, getDocFromServer, setLogLevel } from 'firebase/firestore';
import { Linking } from 'react-native';

import { App } from '../../../app/App.js';
import { createEmulatorFirebase } from '../../../dev/emulatorFirebase.js';
import { createFakeCalendarService } from '../../../dev/fakeCalendarService.js';
import { createFakeFileService } from '../../../dev/fakeFileService.js';
import { createFakePush } from '../../../dev/fakePush.js';
import { TEST_PASSWORD } from '../../../dev/testLogins.js';
import { signInUser } from '../../../lib/api/session.js';
import { createAuthPersistence } from '../../../lib/services/authPersistence.js';
import { cachePersister } from '../../../lib/services/cachePersister.js';
import { backend } from './backend.js';
import { setAirplaneMode } from './network.js';
import { TestDateTimePicker } from './TestDateTimePicker.js';

// Firestore logs every lost connection, which tests provoke on purpose.
setLogLevel('silent');

const urlListeners = new Set();
let firebase = null;

function mockLinking(initialUrl) {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(initialUrl);
  jest.spyOn(Linking, 'addEventListener').mockImplementation((type, listener) => {
    urlListeners.add(listener);
    return { remove: () => urlListeners.delete(listener) };
  });
}

/**
 * The emulator keeps evaluating the listeners of a closed connection on every write, which slows all later tests.
 * A read travels on the same stream as their removal, so once it settles they are gone.
 */
function waitUntilListenersAreRemoved() {
  return Promise.allSettled([getDocFromServer(doc(firebase.firestore, 'users', 'nobody'))]);
}

/** Ends the running app. What it stored on the phone stays. */
export async function closeApp() {
  await cleanupAsync();
  if (firebase) {
    await waitUntilListenersAreRemoved();
    await deleteApp(firebase.app);
    firebase = null;
  }
}

/**
 * Starts the real app on the emulators, closing a running one first, and returns its services. `user` is signed
 * in on a clean phone; without one, a stored session continues. `path` is a cold-start link.
 */
export async function renderApp({ user, path, services: serviceOverrides } = {}) {
  await closeApp();
  if (user) {
    // This also cancels a throttled write of the previous app.
    await cachePersister.removeClient();
    await AsyncStorage.clear();
  }
  firebase = createEmulatorFirebase({ profile: 'test', persistence: createAuthPersistence() });
  if (user) {
    await signInUser(firebase, { email: user.email, password: TEST_PASSWORD });
  }
  const services = {
    firebase,
    pushService: createFakePush({ token: backend.generateTestId() }),
    calendarService: createFakeCalendarService(),
    fileService: createFakeFileService(),
    inputComponents: { DateTimePicker: TestDateTimePicker, SheetTextInput: BottomSheetTextInput },
    ...serviceOverrides,
  };
  mockLinking(path ? `dienstkring://${path}` : null);
  render(<App services={services} />);
  return services;
}

/** Closes the app, switches to airplane mode, and starts it again at `path`. */
export async function restartOffline(path) {
  await closeApp();
  setAirplaneMode(true);
  await renderApp({ path });
}

/** Opens a link while the app is running. */
export function openLink(path) {
  act(() => urlListeners.forEach((listener) => listener({ url: `dienstkring://${path}` })));
}

afterEach(closeApp);
