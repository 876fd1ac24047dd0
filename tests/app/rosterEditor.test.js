import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  addDaysToDate,
  addMonthsToMonth,
  getMonth,
  getMonthRange,
  getWeekStart,
  listDates,
} from '../../functions/domain/dates.js';
import { formatDateTitle } from '../../lib/format/dates.js';
import { backend } from '../support/app/backend.js';
import { countTaps, pickValue, pressButton, pressControl } from '../support/app/interactions.js';
import { dropNextRequest } from '../support/app/network.js';
import { renderApp } from '../support/app/renderApp.js';

const MONDAY = getWeekStart(backend.getRelativeDate(14));
const [TUESDAY, WEDNESDAY] = [1, 2].map((dayCount) => addDaysToDate(MONDAY, dayCount));

function createDraft({ organisation }, user, fields) {
  return backend.createRosterEntry(organisation, user, { status: 'draft', date: MONDAY, ...fields });
}

function openEditor({ organisation, coordinator }) {
  return renderApp({ user: coordinator, path: `organisations/${organisation.id}/roster-editor?date=${MONDAY}` });
}

async function pickAssignee() {
  await pressButton(/Een lid indelen/);
  await pressButton('Sanne Bakker');
}

async function listEntryDates({ organisation }, filters) {
  const entries = await backend.findRecords('rosterEntries', { orgId: organisation.id, ...filters });
  return entries.map((entry) => entry.date).sort();
}

test('a month is made from one week, published and offered in at most 10 taps from the hub', async () => {
  const setup = await backend.createInvoicingSetup();
  const weekStart = getWeekStart(backend.getRelativeDate(0));
  const weekDates = listDates(weekStart, addDaysToDate(weekStart, 6));
  await Promise.all(weekDates.map((date) => backend.createRosterEntry(setup.organisation, setup.member, { date })));
  const month = addMonthsToMonth(getMonth(addDaysToDate(weekStart, 7)), 1);
  const monthDates = listDates(`${month}-01`, getMonthRange(month).dateTo);
  await renderApp({ user: setup.coordinator, path: 'organisation' });

  const tapCount = await countTaps(async () => {
    await pressButton(/^Beheer/);
    await pressButton('Rooster maken');
    await pressButton('Week kopiëren');
    await pressControl('radio', formatDateTitle(month, 'month'));
    await pressButton(`${monthDates.length} concepten maken`);
    await pressButton('Rooster publiceren');
    await pressButton(`${monthDates.length} diensten publiceren`);
    await pressButton('Alles aanbieden');
    await pressButton(`${monthDates.length} diensten aanbieden`);
  });

  await screen.findByText(`${monthDates.length} diensten aangeboden`);
  expect(await listEntryDates(setup, { status: 'published', isOffered: true })).toEqual(monthDates);
  expect(tapCount).toBeLessThanOrEqual(10);
});

test('three taps in quick succession assign three entries', async () => {
  const setup = await backend.createInvoicingSetup();
  const dates = [MONDAY, TUESDAY, WEDNESDAY];
  await Promise.all(dates.map((date) => createDraft(setup, null, { date })));
  await openEditor(setup);
  await pickAssignee();

  (await screen.findAllByRole('checkbox')).forEach((row) => fireEvent.press(row));

  await waitFor(async () => expect(await listEntryDates(setup, { userId: setup.member.id })).toEqual(dates));
  await waitFor(() => expect(screen.getAllByRole('checkbox', { checked: true }).length).toBe(3));
});

test('an assignment that fails is reported and undone', async () => {
  const setup = await backend.createInvoicingSetup();
  await createDraft(setup, null);
  await openEditor(setup);
  await pickAssignee();
  dropNextRequest('saveRosterEntries');

  await pressControl('checkbox', /Visitearts/);

  await screen.findByText(/^Niet opgeslagen: .*Visitearts/);
  await waitFor(() => expect(screen.getByRole('checkbox')).not.toBeChecked());
});

test('an entry during which the member works elsewhere is marked as a conflict', async () => {
  const setup = await backend.createInvoicingSetup();
  await createDraft(setup, null);
  await backend.createRosterEntry(await backend.createOrganisation(), setup.member, { date: MONDAY });
  await openEditor(setup);

  await pickAssignee();

  expect(await screen.findByText('Kan niet')).toBeOnTheScreen();
});

test('publishing names the entry that would double-book a member, with the reason', async () => {
  const setup = await backend.createInvoicingSetup();
  await createDraft(setup, setup.member, { post: 'Regiearts' });
  await createDraft(setup, setup.member, { post: 'Visitearts' });
  await openEditor(setup);

  await pressButton('Rooster publiceren');
  await pressButton('2 diensten publiceren');

  await screen.findByText('1 dienst overgeslagen');
  expect(screen.getByText('Deze huisarts is dan niet beschikbaar.')).toBeOnTheScreen();
  expect(screen.getByText(/^Visitearts/)).toBeOnTheScreen();
});

test('an edited end time is saved', async () => {
  const setup = await backend.createInvoicingSetup();
  const entry = await createDraft(setup, setup.member);
  await openEditor(setup);

  await pressButton(/Visitearts/);
  await pickValue('Einde', '22:00');
  await pressButton('Opslaan');

  await screen.findByText('Dienst opgeslagen');
  expect(await backend.readRecord(`rosterEntries/${entry.id}`)).toMatchObject({
    end: '22:00',
    userId: setup.member.id,
  });
});

test('deleting after a long press removes only the selected entries', async () => {
  const setup = await backend.createInvoicingSetup();
  await createDraft(setup, null, { post: 'Regiearts' });
  await createDraft(setup, null, { post: 'Visitearts', date: TUESDAY });
  await createDraft(setup, null, { post: 'Consultarts', date: WEDNESDAY });
  await openEditor(setup);

  fireEvent(await screen.findByLabelText(/Regiearts/), 'longPress');
  await pressControl('checkbox', /Consultarts/);
  await pressButton('Verwijderen');
  await screen.findByText('2 diensten verwijderen?');
  await pressButton('Verwijderen');

  await screen.findByText('2 diensten verwijderd');
  expect(await listEntryDates(setup)).toEqual([TUESDAY]);
});
