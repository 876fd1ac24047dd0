import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { backend } from '../support/app/backend.js';
import { pressButton, pressTab } from '../support/app/interactions.js';
import { renderApp, restartOffline } from '../support/app/renderApp.js';
import { setPhoneClock } from '../support/app/phoneClock.js';

const TODAY = backend.getRelativeDate(0);
const TOMORROW = backend.getRelativeDate(1);

test("drafts are invisible in a member's roster", async () => {
  const { organisation, coordinator, member } = await backend.createInvoicingSetup();
  await backend.createRosterEntry(organisation, coordinator, { date: TOMORROW, post: 'Regiearts' });
  await backend.createRosterEntry(organisation, member, { date: TOMORROW, post: 'Visitearts', status: 'draft' });
  await renderApp({ user: member, path: `organisation?section=roster&date=${TOMORROW}` });
  await screen.findByText('Je hebt deze dag geen dienst.');

  await pressTab('Iedereen');

  await screen.findByText(/^Regiearts/);
  expect(screen.queryByText(/^Visitearts/)).toBeNull();
});

test('after a restart in airplane mode, the roster shows from cache and cannot be offered', async () => {
  const { organisation, member } = await backend.createInvoicingSetup();
  const entry = await backend.createRosterEntry(organisation, member);
  const path = `organisation?section=roster&date=${entry.date}`;
  await renderApp({ user: member, path });
  await waitFor(async () =>
    expect(await AsyncStorage.getItem('queryCache')).toContain(`["roster","${organisation.id}","own"`),
  );

  await restartOffline(path);

  expect(await screen.findByLabelText(`Uren ${entry.date.slice(0, 4)}: 6`)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Ter overname aanbieden' })).toBeDisabled();
});

test("a coordinator reaches the responses to a member's offer from the console", async () => {
  const { organisation, coordinator, member } = await backend.createInvoicingSetup();
  const colleague = await backend.createBillableMember(organisation, { name: 'Joost Hendriks' });
  const shift = await backend.createShift(member, { organisationId: organisation.id, post: 'Visitearts' });
  await backend.createResponse(colleague, shift);
  await renderApp({ user: coordinator, path: `organisations/${organisation.id}/console` });

  await pressButton(/^Diensten met reacties/);
  await pressButton(/^1 reactie, Visitearts/);

  expect(await screen.findByLabelText('Toewijzen aan Joost Hendriks')).toBeOnTheScreen();
});

test('the board at 01:55 shows the entry that began at 23:00', async () => {
  const { organisation, member } = await backend.createInvoicingSetup();
  await backend.createRosterEntry(organisation, member, { date: TODAY, type: 'night', start: '23:00', end: '08:00' });
  setPhoneClock(TOMORROW, '01:55');

  await renderApp({ user: member, path: 'organisation' });

  expect(await screen.findByLabelText(/^23:00, Jij, Visitearts · sinds gisteren.*, Bezig$/)).toBeOnTheScreen();
});

test('the board collapses three ended entries while another is running', async () => {
  const { organisation, member } = await backend.createInvoicingSetup();
  for (const post of organisation.posts) {
    await backend.createRosterEntry(organisation, null, { post, date: TOMORROW, start: '08:00', end: '17:00' });
  }
  await backend.createRosterEntry(organisation, member, { date: TOMORROW });
  setPhoneClock(TOMORROW, '18:00');

  await renderApp({ user: member, path: 'organisation' });

  await screen.findByText('3 diensten zijn al voorbij');
  expect(screen.queryAllByLabelText(/^08:00, /)).toHaveLength(0);
});

test('at midnight the board refetches and rolls over without a tap', async () => {
  const { organisation, coordinator, member } = await backend.createInvoicingSetup();
  await backend.createRosterEntry(organisation, member, { date: TODAY });
  await backend.createRosterEntry(organisation, coordinator, { date: TOMORROW });
  setPhoneClock(TODAY, '23:50');
  await renderApp({ user: member, path: 'organisation' });
  await screen.findByLabelText(/^17:00, Jij, .*, Klaar$/);
  await pressTab('Aanbod');

  setPhoneClock(TODAY, '23:59', 57);
  await pressTab('Vandaag');

  await screen.findByLabelText('Bijgewerkt: 00:00');
  expect(screen.getByLabelText(/^17:00, /)).toHaveAccessibleName(/Pieter van Dam, .*, Straks$/);
});
