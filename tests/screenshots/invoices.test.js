import { getToday } from '../../functions/domain/amsterdamTime.js';
import { clickButton } from '../support/browser.js';
import { defineScene } from '../support/scenes.js';

const INVOICE_PATH_PREFIX = `invoices/rijnstreek_${getToday(Date.now()).slice(0, 4)}`;
const CREDIT_INVOICE_PATH = `${INVOICE_PATH_PREFIX}-0005`;
const PAID_INVOICE_PATH = `${INVOICE_PATH_PREFIX}-0010`;
const INVOICING_PATH = 'organisations/rijnstreek/invoicing';
const NEW_INVOICE_PATH = 'organisations/rijnstreek/new-invoice';

async function clickButtons(page, names) {
  for (const name of names) {
    await clickButton(page, name);
  }
}

function defineCoordinatorScene(name, { path = INVOICING_PATH, buttonNames = [], ...scene }) {
  defineScene(name, { userId: 'pieter', path, prepare: (page) => clickButtons(page, buttonNames), ...scene });
}

async function writeInvoiceForEva(page) {
  await clickButtons(page, ['Lid, Kiezen', /Eva Mulder/, 'Regel toevoegen']);
  await page.getByLabel('Omschrijving').fill('Kwaliteitscommissie');
  await page.getByLabel('Uren', { exact: true }).fill('2:20');
  await page.getByLabel('Uurtarief in €').fill('85,-');
  await clickButton(page, 'Klaar');
}

defineScene('Organisation-invoices', {
  userId: 'sanne',
  path: 'organisation?orgId=rijnstreek&section=invoices',
  expectedText: 'Gefactureerd in',
});
defineScene('OwnInvoices', { userId: 'sanne', path: 'invoices', expectedText: 'Gefactureerd in' });
defineScene('OwnInvoices-empty', { userId: 'eva', path: 'invoices', expectedText: 'Geen facturen in' });
defineScene('InvoiceDetail', { userId: 'sanne', path: PAID_INVOICE_PATH, expectedText: 'Als PDF exporteren' });
defineScene('InvoiceDetail-credit', { userId: 'sanne', path: CREDIT_INVOICE_PATH, expectedText: 'Heft factuur' });
defineScene('InvoiceDetail-unavailable', { userId: 'eva', path: PAID_INVOICE_PATH, expectedText: 'niet openen' });
defineScene('Invoicing-unavailable', { userId: 'sanne', path: INVOICING_PATH, expectedText: 'coördinator' });
defineScene('Billing', { userId: 'sanne', path: 'billing', expectedText: 'KvK-nummer' });

defineCoordinatorScene('Invoicing', { expectedText: 'Voorstel uit het rooster' });
defineCoordinatorScene('Invoicing-empty', { buttonNames: ['Vorige maand'], expectedText: 'Niets te factureren' });
defineCoordinatorScene('Invoicing-all', { path: `${INVOICING_PATH}?segment=all`, expectedText: 'Sanne Bakker' });
defineCoordinatorScene('Invoicing-outstanding', {
  path: `${INVOICING_PATH}?segment=outstanding`,
  buttonNames: ['Alles selecteren'],
  expectedText: 'Markeren als betaald',
});
defineCoordinatorScene('PaymentSheet', {
  path: `${INVOICING_PATH}?segment=outstanding`,
  buttonNames: ['Alles selecteren', 'Markeren als betaald'],
  expectedText: 'facturen betaald?',
});
defineCoordinatorScene('ProposalSheet', { buttonNames: [/Alexandra/], expectedText: 'Nu uitreiken' });
defineCoordinatorScene('InvoiceLineSheet', { buttonNames: [/Alexandra/, /uur ×/], expectedText: 'Regel wijzigen' });
defineCoordinatorScene('IssueSheet', { buttonNames: [/facturen uitreiken/], expectedText: 'Elk lid krijgt bericht' });
defineCoordinatorScene('CreditSheet', {
  path: PAID_INVOICE_PATH,
  buttonNames: ['Meer acties', /Crediteren/],
  expectedText: 'Factuur crediteren?',
});
defineCoordinatorScene('ProposalSearchSheet', { buttonNames: ['Lid zoeken'], expectedText: 'Meer tonen' });
defineCoordinatorScene('NewInvoice', { path: NEW_INVOICE_PATH, prepare: writeInvoiceForEva, expectedText: 'Totaal' });
defineCoordinatorScene('SkippedInvoicesSheet', {
  path: NEW_INVOICE_PATH,
  // Eva has no IBAN, so no invoice is stored.
  prepare: async (page) => {
    await writeInvoiceForEva(page);
    await clickButtons(page, ['Factuur uitreiken', 'Uitreiken']);
  },
  expectedText: 'IBAN ontbreekt',
});
