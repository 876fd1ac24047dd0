import { screen, waitFor } from '@testing-library/react-native';

import { backend } from '../support/app/backend.js';
import { pressButton, pressCalendarDate, pressControl, pressTab } from '../support/app/interactions.js';
import { closeApp, renderApp } from '../support/app/renderApp.js';
import { resetPhoneClock, setPhoneClock } from '../support/app/phoneClock.js';

const DATE = backend.getRelativeDate(3);

function openHub(user) {
  return renderApp({ user, path: 'organisation' });
}

async function planAndPublishEntry(coordinator) {
  await openHub(coordinator);
  await pressButton('Rooster maken');
  await pressButton('Diensten toevoegen');
  await pressControl('checkbox', 'Visitearts');
  await pressCalendarDate(DATE);
  await pressButton('Concept maken');
  await pressButton(/Een lid indelen/);
  await pressButton(/Sanne Bakker/);
  await pressControl('checkbox', /Visitearts/);
  await screen.findByText('Alles is bezet');
  await screen.findByRole('button', { name: 'Rooster publiceren', busy: false });
  await pressButton('Rooster publiceren');
  await pressButton('Dienst publiceren');
  await screen.findByText('1 dienst gepubliceerd');
}

async function offerEntry(holder) {
  await openHub(holder);
  await pressButton(/Je volgende dienst/);
  await pressButton('Ter overname aanbieden');
  await pressButton('Dienst aanbieden');
  await screen.findByText('Dienst aangeboden');
}

async function respondToOffer(colleague) {
  await openHub(colleague);
  await pressTab('Aanbod');
  await pressButton(/Aangeboden door Sanne Bakker/);
  await pressButton('Reageren');
  await pressButton('Reactie versturen');
  await screen.findByText('Reactie verstuurd');
}

async function matchColleague(holder) {
  await openHub(holder);
  await pressTab('Aanbod');
  await pressButton(/^1 reactie/);
  await pressButton('Toewijzen aan Joost Hendriks');
  await pressButton('Toewijzen');
  await screen.findByText('Toegewezen aan Joost Hendriks');
}

async function expectColleagueOnBoard(coordinator) {
  setPhoneClock(DATE, '18:00');
  await openHub(coordinator);
  expect(await screen.findByLabelText(/^17:00, Joost Hendriks, Visitearts.*, Bezig$/)).toBeOnTheScreen();
  await closeApp();
  resetPhoneClock();
}

/** Only an entry that has ended can be invoiced, and the emulator's clock cannot be advanced. */
async function moveEntryToLastMonth(organisation) {
  const [entry] = await backend.findRecords('rosterEntries', { orgId: organisation.id });
  await backend.updateRecord(`rosterEntries/${entry.id}`, { date: `${backend.getLastMonth()}-10` });
}

async function issueInvoice(coordinator) {
  await openHub(coordinator);
  await pressButton(/^Beheer/);
  await pressButton(/Facturatie/);
  await pressButton('1 factuur uitreiken');
  await pressButton('Uitreiken');
  await screen.findByText('1 factuur uitgereikt');
}

async function exportInvoice(colleague, totalText) {
  const { fileService } = await openHub(colleague);
  await pressTab('Facturen');
  await pressButton(new RegExp(totalText));
  await pressButton('Als PDF exporteren');
  await waitFor(() => expect(fileService.sharedFiles).toHaveLength(1));
  return fileService.sharedFiles[0];
}

test('an entry goes from the roster through a takeover and the board to an invoice PDF', async () => {
  const { organisation, coordinator, member: holder } = await backend.createInvoicingSetup();
  const colleague = await backend.createBillableMember(organisation, { name: 'Joost Hendriks' });

  await planAndPublishEntry(coordinator);
  await offerEntry(holder);
  await respondToOffer(colleague);
  await matchColleague(holder);
  await expectColleagueOnBoard(coordinator);
  await moveEntryToLastMonth(organisation);
  await issueInvoice(coordinator);
  const file = await exportInvoice(colleague, '644,76');

  expect(atob(file.base64)).toMatch(/^%PDF-/);
});
