import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getInstant } from '../../../functions/domain/amsterdamTime.js';
import { assertRefusal } from '../../support/assertions.js';
import { runAtInstant } from '../../support/backend.js';
import { createUser, findRecords, readRecord, updateRecord } from '../../support/factories.js';
import {
  buildBilling,
  buildTestDraft,
  callAsCoordinator,
  createInvoice,
  createInvoicingSetup,
  createWorkedEntry,
  listProposalDrafts,
} from '../../support/invoices.js';

// Shared by the tests that store no invoice.
const sharedSetup = await createInvoicingSetup();

function issueDrafts(setup, invoices, requestId) {
  return callAsCoordinator(setup, 'issueInvoices', { invoices, requestId });
}

function issueEntry(setup, entry) {
  return issueDrafts(setup, [buildTestDraft(setup.member, [{ rosterEntryId: entry.id }])]);
}

test('issueInvoices computes the total itself', async () => {
  const invoice = await createInvoice(await createInvoicingSetup(), [{ hours: 4.35, rateCents: 10750 }]);

  assert.equal(invoice.totalCents, 46763);
});

test('issueInvoices locks the invoiced roster entries', async () => {
  const setup = await createInvoicingSetup();
  const entry = await createWorkedEntry(setup);

  const invoice = await createInvoice(setup, [{ rosterEntryId: entry.id }]);

  assert.equal((await readRecord(`rosterEntries/${entry.id}`)).invoiceId, invoice.id);
});

test('an invoice keeps both parties as they were when it was issued', async () => {
  const setup = await createInvoicingSetup();
  const { name, address, postcode, place, kvkNumber } = setup.organisation;
  const { id } = await createInvoice(setup);

  await updateRecord(`users/${setup.member.id}`, { name: 'Sanne Smit', billing: null });
  await updateRecord(`organisations/${setup.organisation.id}`, { name: 'Spoedpost Elders' });

  const { supplier, customer } = await readRecord(`invoices/${id}`);
  assert.deepEqual(supplier, { name: 'Sanne Bakker', ...buildBilling() });
  assert.deepEqual(customer, { name, address, postcode, place, kvkNumber });
});

test("an invoice carries the organisation's own VAT note", async () => {
  const setup = await createInvoicingSetup();
  await updateRecord(`organisations/${setup.organisation.id}/private/billing`, { vatNote: 'Btw verlegd' });

  assert.equal((await createInvoice(setup)).vatNote, 'Btw verlegd');
});

test('issueInvoices sends the member one notification that opens the invoice', async () => {
  const setup = await createInvoicingSetup();

  const invoice = await createInvoice(setup, [{}, {}]);

  const notifications = await findRecords('notifications', { userId: setup.member.id });
  assert.deepEqual(
    notifications.map(({ kind, path }) => [kind, path]),
    [['invoice_issued', `invoices/${invoice.id}`]],
  );
});

test('a repeated run invoices nothing twice', async () => {
  const setup = await createInvoicingSetup();
  await createWorkedEntry(setup);
  const drafts = await listProposalDrafts(setup);
  await issueDrafts(setup, drafts);

  const result = await issueDrafts(setup, drafts);

  assert.deepEqual(result, { invoiceIds: [], skipped: [{ id: setup.member.id, reason: 'ALREADY_INVOICED' }] });
});

test('a hand-written invoice is issued once per requestId', async () => {
  const setup = await createInvoicingSetup();

  await issueDrafts(setup, [buildTestDraft(setup.member)], 'request1');
  await issueDrafts(setup, [buildTestDraft(setup.member)], 'request1');

  assert.equal((await findRecords('invoices', { userId: setup.member.id })).length, 1);
});

test('someone who has left is still invoiced for rostered work', async () => {
  const setup = await createInvoicingSetup();
  await updateRecord(`memberships/${setup.organisation.id}_${setup.member.id}`, { status: 'left' });

  const { invoiceIds } = await issueEntry(setup, await createWorkedEntry(setup));

  assert.equal(invoiceIds.length, 1);
});

test('issueInvoices skips an outsider without revealing the state of their billing details', async () => {
  const outsider = await createUser();

  const { skipped } = await issueDrafts(sharedSetup, [buildTestDraft(outsider)]);

  assert.deepEqual(skipped, [{ id: outsider.id, reason: 'SUPPLIER_NOT_A_MEMBER' }]);
});

test('issueInvoices names the billing details that a skipped member lacks', async () => {
  const setup = await createInvoicingSetup({ billing: buildBilling({ iban: null }) });

  const { skipped } = await issueDrafts(setup, [buildTestDraft(setup.member)]);

  assert.deepEqual(skipped, [{ id: setup.member.id, reason: 'BILLING_INCOMPLETE', missingDetails: ['iban'] }]);
});

test('issueInvoices skips an entry in its last minute', async () => {
  const entry = await createWorkedEntry(sharedSetup);

  const { skipped } = await runAtInstant(getInstant(entry.date, '22:59'), () => issueEntry(sharedSetup, entry));

  assert.equal(skipped[0].reason, 'WORK_NOT_ENDED');
});

for (const [description, fields] of Object.entries({
  'a draft entry': { status: 'draft' },
  "another member's entry": { userId: 'colleague' },
  "another organisation's entry": { orgId: 'elsewhere' },
  'an entry outside the period': { date: '2020-01-10' },
})) {
  test(`issueInvoices skips ${description}`, async () => {
    const { skipped } = await issueEntry(sharedSetup, await createWorkedEntry(sharedSetup, fields));

    assert.equal(skipped[0].reason, 'PROPOSAL_OUTDATED');
  });
}

for (const [description, lines, expectedReason] of [
  ['no lines', [], 'INVOICE_LINES_REQUIRED'],
  ['101 lines', Array(101).fill({}), 'LIST_TOO_LONG'],
  ['zero hours', [{ hours: 0 }], 'HOURS_NOT_POSITIVE'],
  ['hours that cannot be printed exactly', [{ hours: 1.001 }], 'TOO_MANY_DECIMALS'],
  ['a fraction of a cent', [{ rateCents: 85.5 }], 'NUMBER_NOT_INTEGER'],
  ['one entry on two lines', Array(2).fill({ rosterEntryId: 'entry1' }), 'VALUE_INVALID'],
]) {
  test(`issueInvoices refuses ${description}`, async () => {
    await assertRefusal(createInvoice(sharedSetup, lines), expectedReason);
  });
}

test('issueInvoices refuses two invoices for one member in one run', async () => {
  const draft = buildTestDraft(sharedSetup.member);

  await assertRefusal(issueDrafts(sharedSetup, [draft, draft]), 'VALUE_INVALID');
});
