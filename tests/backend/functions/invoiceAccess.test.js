import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertRefusal } from '../../support/assertions.js';
import { callFunction } from '../../support/backend.js';
import { updateRecord } from '../../support/factories.js';
import { buildTestDraft, createBillableMember, createInvoice, getLastMonth } from '../../support/invoices.js';
import { createPersonas, VERIFIED_PERSONAS } from '../../support/personas.js';

const { organisation, personas } = await createPersonas();
const orgId = organisation.id;
const member = await createBillableMember(organisation);
const { id: invoiceId } = await createInvoice({ organisation, coordinator: personas.coordinator, member });

const CALLS = [
  ['listInvoiceProposals', { orgId, month: getLastMonth() }, 'NOT_A_COORDINATOR'],
  ['issueInvoices', { orgId, invoices: [buildTestDraft(member)] }, 'NOT_A_COORDINATOR'],
  ['markInvoicesPaid', { orgId, invoiceIds: [invoiceId] }, 'NOT_A_COORDINATOR'],
  ['creditInvoice', { orgId, invoiceId }, 'NOT_A_COORDINATOR'],
  ['getInvoicePdf', { invoiceId }, 'INVOICE_NOT_FOUND'],
];

for (const [name, input, expectedReason] of CALLS) {
  test(`coordinator can call ${name}`, async () => {
    await assert.doesNotReject(callFunction(personas.coordinator, name, input));
  });

  test(`suspendedCoordinator cannot call ${name}`, async () => {
    await assertRefusal(callFunction(personas.suspendedCoordinator, name, input), 'ACCOUNT_NOT_VERIFIED');
  });

  for (const personaName of VERIFIED_PERSONAS.filter((candidate) => candidate !== 'coordinator')) {
    test(`${personaName} cannot call ${name}`, async () => {
      await assertRefusal(callFunction(personas[personaName], name, input), expectedReason);
    });
  }
}

test('a member cannot mark their own invoice as paid', async () => {
  await assertRefusal(
    callFunction(member, 'markInvoicesPaid', { orgId, invoiceIds: [invoiceId] }),
    'NOT_A_COORDINATOR',
  );
});

test('someone who has left can still export their own invoice', async () => {
  const leaver = await createBillableMember(organisation);
  const invoice = await createInvoice({ organisation, coordinator: personas.coordinator, member: leaver });
  await updateRecord(`memberships/${orgId}_${leaver.id}`, { status: 'left' });

  const file = await callFunction(leaver, 'getInvoicePdf', { invoiceId: invoice.id });

  assert.equal(file.mime, 'application/pdf');
});
