import { screen, waitFor } from '@testing-library/react-native';

import { TEST_PASSWORD } from '../../dev/testLogins.js';
import { getCoveringCells } from '../../functions/domain/geo.js';
import { findPlaceByPostcode } from '../../functions/domain/places.js';
import { buildSavedFilter } from '../../functions/domain/savedFilters.js';
import { signInUser } from '../../lib/api/session.js';
import { backend } from '../support/app/backend.js';
import { pressButton, pressControl, typeText } from '../support/app/interactions.js';
import { renderApp } from '../support/app/renderApp.js';

function storeFilter(account, index, place) {
  const criteria = { nameText: null, place, radiusKm: 40, dateFrom: null, dateTo: null, types: [] };
  const filter = buildSavedFilter({ account, criteria, notify: false });
  return backend.storeRecord('savedFilters', { id: `${account.id}_${index}`, ...filter });
}

async function confirmDeletion(password) {
  await typeText('Bevestig met je wachtwoord', password);
  await pressButton('Definitief verwijderen');
}

test('a new home location moves everything that follows it, and no other filter', async () => {
  const user = await backend.createUser();
  await backend.updateRecord(`users/${user.id}`, { 'settings.isFindable': true });
  await storeFilter(user, 0, null);
  await storeFilter(user, 1, findPlaceByPostcode('3701'));
  const home = findPlaceByPostcode('9711');
  await renderApp({ user, path: 'profile' });

  await pressButton(/^Woonplaats/);
  await typeText('Woonplaats', '9711 ab');
  await pressButton('Opslaan');

  await screen.findByText('Woonplaats bijgewerkt');
  expect(await backend.readRecord(`users/${user.id}`)).toMatchObject({
    homeLat: home.lat,
    settings: { travelGeohashes: getCoveringCells(home, 25) },
  });
  expect(await backend.readRecord(`profiles/${user.id}`)).toMatchObject({ placeName: 'Groningen' });
  expect(await backend.findRecords('savedFilters', { userId: user.id })).toMatchObject([
    { placeName: 'Groningen', lat: home.lat, lon: home.lon, geohashes: getCoveringCells(home, 40) },
    { placeName: 'Zeist' },
  ]);
});

test('a typed phone number is stored in international form', async () => {
  const user = await backend.createUser();
  await renderApp({ user, path: 'profile' });

  await pressButton(/^Telefoonnummer/);
  await typeText('Telefoonnummer', '06-1234 5678');
  await pressButton('Opslaan');

  await screen.findByText('Telefoonnummer bijgewerkt');
  expect(await backend.readRecord(`users/${user.id}`)).toMatchObject({ phone: '+31612345678' });
});

test('Profile shows a saved introduction', async () => {
  await renderApp({ user: await backend.createUser(), path: 'profile' });

  await pressButton(/^Praktijk en introductie/);
  await typeText('Introductie (optioneel)', 'Ik doe graag kleine chirurgie.');
  await pressButton('Opslaan');

  expect(await screen.findByText('Ik doe graag kleine chirurgie.')).toBeOnTheScreen();
});

test("a pending user's Profile has no row for a screen that they may not open", async () => {
  await renderApp({ user: await backend.createUser({ status: 'pending' }), path: 'profile' });

  await screen.findByText('BIG-bewijs, verzekering en VOG');

  expect(screen.queryAllByText(/Mijn agenda|Bewaarde filters|Uitnodigingen|Mijn facturen|Beheer/)).toHaveLength(0);
});

test('choosing English translates the screen', async () => {
  await renderApp({ user: await backend.createUser(), path: 'profile' });

  await pressButton(/^Taal/);
  await pressControl('radio', 'English');

  expect(await screen.findByText('Personal details')).toBeOnTheScreen();
});

test('a changed password signs in', async () => {
  const user = await backend.createUser();
  const { firebase } = await renderApp({ user, path: 'privacy' });

  await pressButton(/^Wachtwoord wijzigen/);
  await typeText('Huidig wachtwoord', TEST_PASSWORD);
  await typeText('Nieuw wachtwoord', 'another password');
  await pressButton('Opslaan');

  await screen.findByText('Wachtwoord gewijzigd');
  await expect(signInUser(firebase, { email: user.email, password: 'another password' })).resolves.toBeUndefined();
});

test('signing out removes an exported file from the phone', async () => {
  const { fileService } = await renderApp({ user: await backend.createUser(), path: 'profile' });
  await pressButton(/^Privacy en beveiliging/);
  await pressButton(/^Mijn gegevens exporteren/);
  await waitFor(() => expect(fileService.sharedFiles).toMatchObject([{ mime: 'application/json' }]));
  await pressButton('Terug');

  await pressButton('Uitloggen');

  await waitFor(() => expect(fileService.sharedFiles).toEqual([]));
});

test('deleting the account is refused with a wrong password', async () => {
  await renderApp({ user: await backend.createUser({ status: 'suspended' }), path: 'privacy' });

  await pressButton(/^Account verwijderen/);
  await confirmDeletion('wrong password');

  expect(await screen.findByText('Dit is niet je huidige wachtwoord.')).toBeOnTheScreen();
});

test.each([
  ['deleting the account', { fields: {}, path: 'privacy', buttonName: /^Account verwijderen/ }],
  [
    'finishing a deletion',
    { fields: { status: 'suspended', deletionStartedAt: new Date() }, buttonName: 'Nu afronden' },
  ],
])('%s erases it and signs out', async (description, { fields, path, buttonName }) => {
  const user = await backend.createUser(fields);
  const { firebase } = await renderApp({ user, path });

  await pressButton(buttonName);
  await confirmDeletion(TEST_PASSWORD);

  await screen.findByText('Je account is verwijderd');
  expect(await backend.readRecord(`users/${user.id}`)).toBeNull();
  expect(firebase.auth.currentUser).toBeNull();
});
