import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { backend } from '../support/app/backend.js';
import { countTaps, pressButton, pressControl, pressTab, typeText } from '../support/app/interactions.js';
import { renderApp, restartOffline } from '../support/app/renderApp.js';

function renderInvoicing({ coordinator, organisation }, queryString = '') {
  return renderApp({ user: coordinator, path: `organisations/${organisation.id}/invoicing${queryString}` });
}

function findInvoices({ organisation }, filters = {}) {
  return backend.findRecords('invoices', { orgId: organisation.id, ...filters });
}

/** Sanne Bakker and Eva Mulder each worked one evening last month. */
async function createWorkedMonth(colleagueFields = {}) {
  const setup = await backend.createInvoicingSetup();
  const colleague = await backend.createBillableMember(setup.organisation, { name: 'Eva Mulder', ...colleagueFields });
  await backend.createWorkedEntry(setup);
  await backend.createWorkedEntry({ ...setup, member: colleague });
  return setup;
}

describe('a member', () => {
  test("sees the year total of this organisation's invoices in the hub", async () => {
    const setup = await backend.createInvoicingSetup();
    const otherSetup = { ...(await backend.createInvoicingSetup()), member: setup.member };
    await backend.createMembership(otherSetup.organisation, setup.member);
    await backend.createInvoice(otherSetup);
    await backend.createInvoice(setup, [{ hours: 10 }]);
    await backend.createInvoice(setup, [{ hours: 4 }]);

    await renderApp({ user: setup.member, path: `organisation?orgId=${setup.organisation.id}&section=invoices` });

    expect(await screen.findByText('€ 1.190,00')).toBeOnTheScreen();
  });

  test('sees a new invoice without refreshing the list', async () => {
    const setup = await backend.createInvoicingSetup();
    await renderApp({ user: setup.member, path: 'invoices' });
    await screen.findByText(/^Geen facturen in/);

    await backend.createInvoice(setup);

    expect(await screen.findByText(/^Gefactureerd in/)).toBeOnTheScreen();
  });

  test('exports an invoice as a PDF from Profile after leaving', async () => {
    const setup = await backend.createInvoicingSetup();
    const invoice = await backend.createInvoice(setup);
    await backend.updateRecord(`memberships/${invoice.orgId}_${invoice.userId}`, { status: 'left' });
    const { fileService } = await renderApp({ user: setup.member, path: 'profile' });

    await pressButton(/Mijn facturen/);
    await pressButton(new RegExp(invoice.number));
    await pressButton('Als PDF exporteren');

    await waitFor(() => expect(fileService.sharedFiles).toHaveLength(1));
    expect(atob(fileService.sharedFiles[0].base64)).toMatch(/^%PDF/);
  });

  test('opens an invoice from the cached list after a restart in airplane mode', async () => {
    const setup = await backend.createInvoicingSetup();
    const invoice = await backend.createInvoice(setup, [{ hours: 50 / 60 }]);
    await renderApp({ user: setup.member, path: 'invoices' });
    await waitFor(async () => expect(await AsyncStorage.getItem('queryCache')).toContain('totalCents'));
    await restartOffline('invoices');

    await pressButton(new RegExp(invoice.number));

    expect(await screen.findByText('0:50 uur × € 85,00')).toBeOnTheScreen();
  });

  test('corrects a mistyped IBAN before it is saved', async () => {
    const user = await backend.createUser();
    await renderApp({ user, path: 'billing' });
    await typeText('IBAN', 'nl91 abna 0417 1643 01');
    await pressButton('Opslaan');
    await screen.findByText(/^Dit IBAN klopt niet/);

    await typeText('IBAN', 'nl91 abna 0417 1643 00');
    await pressButton('Opslaan');

    await screen.findByText('Factuurgegevens opgeslagen');
    expect((await backend.readRecord(`users/${user.id}`)).billing.iban).toBe('NL91ABNA0417164300');
  });
});

describe('a coordinator', () => {
  test("issues a month's invoices in at most 5 taps from the hub", async () => {
    const setup = await createWorkedMonth();
    await renderApp({ user: setup.coordinator, path: 'organisation' });

    const tapCount = await countTaps(async () => {
      await pressButton(/^Beheer/);
      await pressButton(/Facturatie/);
      await pressButton('2 facturen uitreiken');
      await pressButton('Uitreiken');
    });

    await screen.findByText(/^Niets te factureren/);
    expect(await findInvoices(setup)).toHaveLength(2);
    expect(tapCount).toBeLessThanOrEqual(5);
  });

  test('issues only the selected proposal, with its edited hours', async () => {
    const setup = await createWorkedMonth();
    await renderInvoicing(setup);
    await pressButton(/Sanne Bakker/);
    await pressButton(/Visitearts/);
    await typeText('Uren', '7:30');
    await pressButton('Klaar');
    await screen.findByText('7,5 uur × € 107,46');
    await pressButton('Klaar');

    await pressControl('checkbox', 'Eva Mulder selecteren');
    await pressButton('1 factuur uitreiken');
    await pressButton('Uitreiken');

    await screen.findByText('1 factuur uitgereikt');
    expect(await findInvoices(setup)).toMatchObject([{ userId: setup.member.id, totalCents: 80595 }]);
  });

  test('unticks a proposal without the other row re-rendering', async () => {
    await renderInvoicing(await createWorkedMonth());
    const getSiblingProps = async () => (await screen.findByText('Sanne Bakker')).props;
    const initialProps = await getSiblingProps();

    await pressControl('checkbox', 'Eva Mulder selecteren');

    await screen.findByText('1 factuur uitreiken');
    expect(await getSiblingProps()).toBe(initialProps);
  });

  test('opens a chat with the member whose IBAN is missing', async () => {
    await renderInvoicing(await createWorkedMonth({ billing: backend.buildBilling({ iban: null }) }));
    await screen.findByText('6 uur · IBAN ontbreekt');

    await pressButton('Chat openen met Eva Mulder');

    expect(await screen.findByLabelText('Bericht')).toBeOnTheScreen();
  });

  test('writes an invoice by hand and lands on it', async () => {
    await renderInvoicing(await backend.createInvoicingSetup());
    await pressButton('Losse factuur maken');
    await pressButton('Lid, Kiezen');
    await pressButton(/Sanne Bakker/);
    await pressButton('Regel toevoegen');
    await typeText('Omschrijving', 'Kwaliteitscommissie');
    await typeText('Uren', '4,35');
    await typeText('Uurtarief in €', '€ 107,50');
    await pressButton('Klaar');

    await pressButton('Factuur uitreiken');
    await pressButton('Uitreiken');

    await screen.findByText('Als PDF exporteren');
    expect(screen.getAllByText('€ 467,63')).toHaveLength(3);
  });

  test('marks several invoices as paid at once', async () => {
    const setup = await backend.createInvoicingSetup();
    await backend.createInvoice(setup);
    await backend.createInvoice(setup);
    await renderInvoicing(setup);

    await pressTab('Te betalen');
    await pressButton('Alles selecteren');
    await pressButton('Markeren als betaald');
    await pressButton('Markeren als betaald');

    await screen.findByText('Alles is betaald');
    expect(await findInvoices(setup, { status: 'paid' })).toHaveLength(2);
  });

  test('credits an invoice, which returns its shift to the proposal', async () => {
    const setup = await backend.createInvoicingSetup();
    const entry = await backend.createWorkedEntry(setup);
    const invoice = await backend.createInvoice(setup, [{ rosterEntryId: entry.id }]);
    await renderInvoicing(setup, '?segment=all');
    await pressButton(new RegExp(invoice.number));

    await pressButton('Meer acties');
    await pressButton(/Crediteren/);
    await pressButton('Crediteren');
    await screen.findByText(/^Opgeheven door creditfactuur/);
    await pressButton('Terug');
    await pressTab('Voorstel');

    expect(await screen.findByText('6 uur · 1 dienst')).toBeOnTheScreen();
  });
});
