import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { signOutUser } from '../../lib/api/session.js';
import { cachePersister } from '../../lib/services/cachePersister.js';
import { backend } from '../support/app/backend.js';
import { pressButton } from '../support/app/interactions.js';
import { runOnStalledNetwork, setAirplaneMode } from '../support/app/network.js';
import { closeApp, renderApp, restartOffline } from '../support/app/renderApp.js';
import { waitUntilErased, waitUntilStored } from '../support/app/storedCache.js';

const NOTES = 'Parkeren kan achter de praktijk.';

async function cachePostedShift() {
  const poster = await backend.createPoster();
  const shift = await backend.createShift(poster, { placeName: 'Bunnik' });
  const services = await renderApp({ user: poster });
  await waitUntilStored(shift.id, '["postedShifts"]');
  return { poster, shift, ...services };
}

describe('after a restart without a network', () => {
  test('acceptance check 11: My shifts shows from cache under the banner, and New shift is disabled', async () => {
    await cachePostedShift();

    await restartOffline();

    expect(await screen.findByText('Bunnik')).toBeOnTheScreen();
    expect(screen.getByText(/^Je bent offline. Je ziet de stand van/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Nieuwe dienst' })).toBeDisabled();
  });

  test('reconnecting refreshes the list without a tap', async () => {
    const { poster } = await cachePostedShift();
    await restartOffline();
    await screen.findByText('Bunnik');
    await backend.createShift(poster, { placeName: 'Odijk' });

    setAirplaneMode(false);

    expect(await screen.findByText('Odijk')).toBeOnTheScreen();
  });

  test('the list shows while the network connects but never answers', async () => {
    await cachePostedShift();
    await closeApp();

    await runOnStalledNetwork(async () => {
      await renderApp();

      expect(await screen.findByText('Bunnik')).toBeOnTheScreen();
    });
  });

  test('a search result that was never opened shows its detail', async () => {
    const poster = await backend.createPoster();
    const shift = await backend.createShift(poster, { notes: NOTES });
    await renderApp({ user: await backend.createNeighbour(poster) });
    await waitUntilStored(shift.id);
    await restartOffline();

    await pressButton(/Praktijk De Linde/);

    expect(await screen.findByText(NOTES)).toBeOnTheScreen();
  });

  test('a shift in the agenda shows its detail', async () => {
    const [poster, locum] = await Promise.all([backend.createPoster(), backend.createUser()]);
    await backend.createMatchedShift(poster, locum, { date: backend.getRelativeDate(0), notes: NOTES });
    await renderApp({ user: locum, path: 'agenda' });
    await waitUntilStored('["matchedShifts"]', '["ownRosterEntries"]', '["availability"]');
    await restartOffline('agenda');

    await pressButton(/Praktijk De Linde/);

    expect(await screen.findByText(NOTES)).toBeOnTheScreen();
  });

  test('a response whose shift is not on the phone shows a summary', async () => {
    const [poster, locum] = await Promise.all([backend.createPoster(), backend.createUser()]);
    const response = await backend.createResponse(locum, await backend.createShift(poster));
    await renderApp({ user: locum, path: 'my-shifts' });
    await waitUntilStored(response.id);
    await restartOffline('my-shifts');

    await pressButton(/Praktijk De Linde/);

    expect(await screen.findByText(/^Je hebt gereageerd/)).toBeOnTheScreen();
  });
});

describe('a stored cache is discarded', () => {
  async function restartWithEditedCache(editJson) {
    await cachePostedShift();
    await closeApp();
    const json = await AsyncStorage.getItem('queryCache');
    await cachePersister.removeClient();
    await AsyncStorage.setItem('queryCache', editJson(json));
    await restartOffline();
  }

  test('if it has another version', async () => {
    await restartWithEditedCache((json) => json.replace(/"buster":"\d+/, '"buster":"0'));

    expect(await screen.findByText('Dit staat nog niet op je telefoon')).toBeOnTheScreen();
  });

  test('if it is corrupt', async () => {
    // Outside production, the library logs the parse error.
    jest.spyOn(console, 'error').mockReturnValue();
    jest.spyOn(console, 'warn').mockReturnValue();

    await restartWithEditedCache((json) => json.slice(0, -20));

    expect(await screen.findByText('Dit staat nog niet op je telefoon')).toBeOnTheScreen();
  });
});

describe('stored data and files are erased', () => {
  async function cacheOrganisationData() {
    const { organisation, coordinator, member } = await backend.createInvoicingSetup();
    const entry = await backend.createRosterEntry(organisation, coordinator, { date: backend.getRelativeDate(0) });
    const shiftFields = { organisationId: organisation.id, ...backend.getPointNearHome(member, 1) };
    const shift = await backend.createShift(coordinator, shiftFields);
    const { firebase, fileService } = await renderApp({ user: member, path: 'organisation' });
    await waitUntilStored(entry.id, shift.id);
    await fileService.shareFile({ name: 'factuur.pdf' });
    const membershipId = `${organisation.id}_${member.id}`;
    return { member, membershipId, recordIds: [entry.id, shift.id], firebase, fileService };
  }

  function waitUntilFilesAreErased(fileService) {
    return waitFor(() => expect(fileService.sharedFiles).toEqual([]));
  }

  test('on sign-out', async () => {
    const { member, recordIds, firebase, fileService } = await cacheOrganisationData();

    await signOutUser(firebase);

    await waitUntilErased(...recordIds, member.email, member.id);
    await waitUntilFilesAreErased(fileService);
  });

  test('on suspension', async () => {
    const { member, membershipId, recordIds, fileService } = await cacheOrganisationData();

    await backend.updateRecord(`users/${member.id}`, { status: 'suspended' });

    await waitUntilErased(...recordIds, membershipId);
    await waitUntilFilesAreErased(fileService);
  });

  test('at the end of a membership', async () => {
    const { membershipId, recordIds, fileService } = await cacheOrganisationData();

    await backend.updateRecord(`memberships/${membershipId}`, { status: 'left' });

    await waitUntilErased(...recordIds);
    await waitUntilFilesAreErased(fileService);
  });
});
