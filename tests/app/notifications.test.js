import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createFakePush } from '../../dev/fakePush.js';
import { TEST_PASSWORD } from '../../dev/testLogins.js';
import { formatDateTitle } from '../../lib/format/dates.js';
import { backend } from '../support/app/backend.js';
import { pressButton, pressControl, typeText } from '../support/app/interactions.js';
import { setAirplaneMode } from '../support/app/network.js';
import { renderApp } from '../support/app/renderApp.js';

const NOTES = 'Parkeren achter het pand.';

async function saveSearchFilter() {
  await screen.findByText(/^Geen diensten binnen/);
  await pressButton('Filter bewaren');
  await pressButton('Bewaren');
  await screen.findByText('Filter bewaard');
}

function waitForAccount(user, expectedFields) {
  return waitFor(async () => expect(await backend.readRecord(`users/${user.id}`)).toMatchObject(expectedFields));
}

/** Returns a locum with one unread alert for a series of `dateCount` dates. */
async function createAlertedLocum(dateCount) {
  const { poster, locum } = await backend.createAlertScenario();
  const shifts = await backend.createSeries(poster, backend.listFutureDates(dateCount), { notes: NOTES });
  await waitFor(async () => expect(await backend.listInbox(locum)).toHaveLength(1));
  const [notification] = await backend.listInbox(locum);
  return { locum, shifts, pushPayload: { data: { notificationId: notification.id, path: notification.path } } };
}

test('acceptance check 6: a shift 10 km from a 30 km filter gives one push, which opens Shift detail', async () => {
  const [locum, poster] = await Promise.all([backend.createUser(), backend.createPoster()]);
  const token = backend.generateTestId();
  const { pushService } = await renderApp({ user: locum, services: { pushService: createFakePush({ token }) } });
  await pressButton('Filters');
  await pressControl('radio', '30 km');
  await pressButton('Diensten tonen');
  await saveSearchFilter();
  await waitForAccount(locum, { pushToken: token });

  await backend.createShift(poster, { notes: NOTES, ...backend.getPointNearHome(locum, 10) });
  await waitFor(async () => expect(await backend.findRecords('fakePushes', { token })).toHaveLength(1));
  const [push] = await backend.findRecords('fakePushes', { token });
  act(() => pushService.triggerOpen(push.payload));

  expect(await screen.findByText(NOTES)).toBeOnTheScreen();
  expect(await backend.findRecords('fakePushes', { token })).toHaveLength(1);
});

test('with the app open, a new alert shows as a toast that opens its shift', async () => {
  const { poster, locum } = await backend.createAlertScenario();
  await renderApp({ user: locum });
  await screen.findByText('Geen diensten binnen 25 km');

  await backend.createShift(poster, { notes: NOTES });
  await pressButton(/Nieuwe dagdienst in Zeist/);

  expect(await screen.findByText(NOTES)).toBeOnTheScreen();
});

test('a chat notification gives no toast while its thread is on screen', async () => {
  const [{ locum }, sender] = await Promise.all([createAlertedLocum(1), backend.createPoster()]);
  const waitForBell = (label) => screen.findByLabelText(label, { includeHiddenElements: true });
  await renderApp({ user: locum, path: `chats/${sender.id}` });
  await waitForBell('Meldingen, 1 nieuw');

  await backend.createNotification(locum, { kind: 'chat_message', actor: sender, parameters: { count: 2 } });
  await waitForBell('Meldingen, 2 nieuw');

  expect(screen.queryByText('Stuurde je 2 berichten.')).not.toBeOnTheScreen();
});

test('an inbox row of a series opens the first date that is still open and not marked busy', async () => {
  const { locum, shifts } = await createAlertedLocum(4);
  await backend.updateRecord(`shifts/${shifts[0].id}`, { status: 'cancelled' });
  await backend.markDatesBusy(locum, [shifts[1].date]);
  await renderApp({ user: locum });

  await pressButton('Meldingen, 1 nieuw');
  await pressButton(/^Ongelezen, Nieuwe reeks in Zeist/);

  await screen.findByText(NOTES);
  expect(screen.getByText(formatDateTitle(shifts[2].date))).toBeOnTheScreen();
});

test('a push that launches the signed-out app opens its shift after sign-in, and counts as read', async () => {
  const { locum, pushPayload } = await createAlertedLocum(1);
  const pushService = createFakePush();
  pushService.triggerOpen(pushPayload);
  await renderApp({ services: { pushService } });

  await typeText('E-mailadres', locum.email);
  await typeText('Wachtwoord', TEST_PASSWORD);
  await pressButton('Inloggen');

  expect(await screen.findByText(NOTES)).toBeOnTheScreen();
  await waitFor(async () => expect(await backend.listInbox(locum, { readAt: null })).toHaveLength(0));
});

test('marking everything as read clears the count on the bell', async () => {
  const { locum } = await createAlertedLocum(1);
  await renderApp({ user: locum });
  await pressButton('Meldingen, 1 nieuw');

  await pressButton('Als gelezen markeren');
  await screen.findByText('Je bent helemaal bij');
  await pressButton('Terug');

  expect(await screen.findByRole('button', { name: 'Meldingen' })).toBeOnTheScreen();
});

test('permission is not asked at launch', async () => {
  const { pushService } = await renderApp({ user: await backend.createUser() });

  await screen.findByText('Geen diensten binnen 25 km');

  expect(await pushService.getPermission()).toBe('undetermined');
});

test('permission that is denied on saving a filter gives a hint that opens the settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await renderApp({ user: await backend.createUser(), services: { pushService: createFakePush({ token: null }) } });
  await saveSearchFilter();

  await pressButton('Meldingen');
  await pressButton('Instellingen openen');

  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('after a sign-out without a network, the token is released on reconnecting', async () => {
  const user = await backend.createUser();
  const token = backend.generateTestId();
  const pushService = createFakePush({ token, initialPermission: 'granted' });
  await renderApp({ user, path: 'profile', services: { pushService } });
  await waitForAccount(user, { pushToken: token });
  setAirplaneMode(true);
  await pressButton('Uitloggen');
  await screen.findByText('Ik heb al een account');

  setAirplaneMode(false);

  await waitForAccount(user, { pushToken: null });
});

test('a pending user switches off the pushes of a category', async () => {
  const user = await backend.createUser({ status: 'pending' });
  await renderApp({ user, path: 'notification-settings' });

  await pressControl('switch', /Herinneringen/);

  await waitForAccount(user, { settings: { notifications: { reminders: false, chat: true } } });
});

test("the account's locale follows the language of the app", async () => {
  const user = await backend.createUser({ locale: 'en' });

  await renderApp({ user });

  await waitForAccount(user, { locale: 'nl' });
});
