import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { backend } from '../support/app/backend.js';
import { pressButton, pressControl, typeText } from '../support/app/interactions.js';
import { renderApp } from '../support/app/renderApp.js';

async function readDeviceStorage() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

function storeDocument(user, title) {
  return backend.storeRecord('documents', {
    userId: user.id,
    kind: 'other',
    title,
    expiresOn: null,
    currentVersion: 1,
  });
}

test('a locum finds an organisation and applies with a motivation and one chosen document', async () => {
  const user = await backend.createUser();
  const organisation = await backend.createOrganisation({ name: `A ${backend.generateTestId()}` });
  const chosenDocument = await storeDocument(user, 'Reanimatiecertificaat');
  await storeDocument(user, 'Privénotities');
  await renderApp({ user, path: 'organisation' });

  await typeText('Zoek op naam of plaats', organisation.name);
  await pressButton(new RegExp(organisation.name));
  await pressButton('Aanmelden als lid');
  await typeText('Motivatie', 'Graag twee avonden per maand');
  await pressControl('checkbox', /Reanimatiecertificaat/);
  await pressButton('Aanmelding versturen');

  await screen.findByRole('button', { name: 'Aanmelding intrekken' });
  expect(await backend.findRecords('memberships', { userId: user.id })).toMatchObject([
    { status: 'applied', motivation: 'Graag twee avonden per maand', documentIds: [chosenDocument.id] },
  ]);
});

test('the hub appears without a restart when the application is accepted', async () => {
  const user = await backend.createUser();
  const membership = await backend.createMembership(await backend.createOrganisation(), user, { status: 'applied' });
  await renderApp({ user, path: 'organisation' });
  await screen.findByText('In behandeling');

  await backend.updateRecord(`memberships/${membership.id}`, { status: 'accepted' });

  expect(await screen.findByRole('tab', { name: 'Rooster' })).toBeOnTheScreen();
});

test('leaving an organisation removes its roster from the phone', async () => {
  const user = await backend.createUser();
  const organisation = await backend.createOrganisation();
  await backend.createMembership(organisation, user);
  const colleague = await backend.createUser({ name: 'Lotte Smit' });
  await backend.createRosterEntry(organisation, colleague, {
    date: backend.getRelativeDate(0),
    type: 'night',
    start: '23:00',
    end: '08:00',
  });
  await renderApp({ user, path: 'organisation' });
  await waitFor(async () => expect(await readDeviceStorage()).toContain('Lotte Smit'));

  await pressButton(/^Spoedpost Testdam, wisselen/);
  await pressButton(/Mijn lidmaatschap/);
  await pressButton('Lidmaatschap opzeggen');
  await pressButton('Opzeggen');

  await screen.findByText('Word lid van je post');
  await waitFor(async () => expect(await readDeviceStorage()).not.toContain('Lotte Smit'));
});

test('the organisation that a member switched to is shown after a restart', async () => {
  const user = await backend.createUser();
  const northCentre = await backend.createOrganisation({ name: 'Spoedpost Noord' });
  const southCentre = await backend.createOrganisation({ name: 'Spoedpost Zuid' });
  await backend.createMembership(northCentre, user);
  await backend.createMembership(southCentre, user);
  await renderApp({ user, path: 'organisation' });

  await pressButton(/^Spoedpost Noord, wisselen/);
  await pressControl('radio', /Spoedpost Zuid/);
  await renderApp({ path: 'organisation' });

  expect(await screen.findByText('Spoedpost Zuid')).toBeOnTheScreen();
});
