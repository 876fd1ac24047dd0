import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getDisplayStatus } from '../../../functions/domain/invoices.js';
import { assertRefusal } from '../../support/assertions.js';
import { findRecords, readRecord } from '../../support/factories.js';
import { callAsCoordinator, createInvoice, createInvoicingSetup, createWorkedEntry } from '../../support/invoices.js';

const setup = await createInvoicingSetup();

function markPaid(invoice, isPaid) {
  return callAsCoordinator(setup, 'markInvoicesPaid', { invoiceIds: [invoice.id], isPaid });
}

async function createCredit(invoice) {
  const { invoiceId } = await callAsCoordinator(setup, 'creditInvoice', { invoiceId: invoice.id });
  return readRecord(`invoices/${invoiceId}`);
}

async function readDisplayStatus(invoice) {
  return getDisplayStatus(await readRecord(`invoices/${invoice.id}`));
}

test('markInvoicesPaid marks an invoice as paid', async () => {
  const invoice = await createInvoice(setup);

  await markPaid(invoice);

  assert.equal(await readDisplayStatus(invoice), 'paid');
});

test('markInvoicesPaid notifies a member once of several invoices', async () => {
  const ownSetup = await createInvoicingSetup();
  const invoiceIds = [(await createInvoice(ownSetup)).id, (await createInvoice(ownSetup)).id];

  await callAsCoordinator(ownSetup, 'markInvoicesPaid', { invoiceIds });

  const notifications = await findRecords('notifications', { userId: ownSetup.member.id, kind: 'invoice_paid' });
  assert.deepEqual(
    notifications.map((notification) => notification.parameters.count),
    [2],
  );
});

test('markInvoicesPaid skips an invoice that is already paid', async () => {
  const invoice = await createInvoice(setup);
  await markPaid(invoice);

  assert.deepEqual((await markPaid(invoice)).skipped, [{ id: invoice.id, reason: 'INVOICE_NOT_OUTSTANDING' }]);
});

test('markInvoicesPaid skips a credited invoice', async () => {
  const invoice = await createInvoice(setup);
  await createCredit(invoice);

  assert.deepEqual((await markPaid(invoice)).skipped, [{ id: invoice.id, reason: 'INVOICE_ALREADY_CREDITED' }]);
});

test("markInvoicesPaid skips another organisation's invoice", async () => {
  const invoice = await createInvoice(await createInvoicingSetup());

  assert.deepEqual((await markPaid(invoice)).skipped, [{ id: invoice.id, reason: 'INVOICE_NOT_FOUND' }]);
});

test('undoing a payment restores the invoice', async () => {
  const invoice = await createInvoice(setup);
  await markPaid(invoice);

  await markPaid(invoice, false);

  assert.deepEqual(await readRecord(`invoices/${invoice.id}`), invoice);
});

test('a credit invoice refers to the invoice and negates its total', async () => {
  const invoice = await createInvoice(setup, [{ hours: 0.5, rateCents: 14053 }]);

  const credit = await createCredit(invoice);

  assert.deepEqual([credit.creditedInvoiceNumber, credit.totalCents], [invoice.number, -7027]);
});

test('crediting changes only the credit reference and outstanding state of the invoice', async () => {
  const invoice = await createInvoice(setup);

  const credit = await createCredit(invoice);

  assert.deepEqual(await readRecord(`invoices/${invoice.id}`), {
    ...invoice,
    creditInvoiceId: credit.id,
    creditInvoiceNumber: credit.number,
    isOutstanding: false,
  });
});

test('crediting frees the roster entries', async () => {
  const entry = await createWorkedEntry(setup);

  await createCredit(await createInvoice(setup, [{ rosterEntryId: entry.id }]));

  assert.equal((await readRecord(`rosterEntries/${entry.id}`)).invoiceId, null);
});

test('the credit of an unpaid invoice leaves nothing to settle', async () => {
  assert.equal(getDisplayStatus(await createCredit(await createInvoice(setup))), 'credit');
});

test('the credit of a paid invoice is a refund that is due', async () => {
  const invoice = await createInvoice(setup);
  await markPaid(invoice);

  assert.equal(getDisplayStatus(await createCredit(invoice)), 'refundDue');
});

test('creditInvoice refuses a second credit', async () => {
  const invoice = await createInvoice(setup);
  await createCredit(invoice);

  await assertRefusal(createCredit(invoice), 'INVOICE_ALREADY_CREDITED');
});

test('creditInvoice refuses a credit invoice', async () => {
  await assertRefusal(createCredit(await createCredit(await createInvoice(setup))), 'INVOICE_IS_CREDIT');
});

test("creditInvoice refuses another organisation's invoice", async () => {
  await assertRefusal(createCredit(await createInvoice(await createInvoicingSetup())), 'INVOICE_NOT_FOUND');
});
