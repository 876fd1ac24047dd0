import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getInstant } from '../../../functions/domain/amsterdamTime.js';
import { runAtInstant } from '../../support/backend.js';
import { createMembership, createOrganisation, createUser, findRecords } from '../../support/factories.js';
import {
  buildTestDraft,
  callAsCoordinator,
  createBillableMember,
  createInvoice,
  createInvoicingSetup,
  createWorkedEntry,
  listProposalDrafts,
} from '../../support/invoices.js';

const RACE_OPTIONS = { timeout: 180_000 };

async function listSequenceNumbers({ organisation }) {
  const invoices = await findRecords('invoices', { orgId: organisation.id });
  return invoices.map((invoice) => Number(invoice.number.split('-')[1]));
}

async function addCoordinator(setup) {
  const coordinator = await createUser();
  await createMembership(setup.organisation, coordinator, { role: 'coordinator' });
  return { ...setup, coordinator };
}

test('numbers restart at 0001 at midnight on New Year in Amsterdam', async () => {
  const setup = await createInvoicingSetup();
  await runAtInstant(getInstant('2030-12-31', '23:59'), () => createInvoice(setup));

  const invoice = await runAtInstant(getInstant('2031-01-01', '00:00'), () => createInvoice(setup));

  assert.equal(invoice.number, '2031-0001');
});

test('each organisation has its own numbers', async () => {
  await createInvoice(await createInvoicingSetup());
  const setup = await createInvoicingSetup();

  await createInvoice(setup);

  assert.deepEqual(await listSequenceNumbers(setup), [1]);
});

test('a skipped invoice leaves no gap', async () => {
  const setup = await createInvoicingSetup();
  const skippedMember = await createBillableMember(setup.organisation, { billing: null });
  const invoices = [buildTestDraft(skippedMember), buildTestDraft(setup.member)];

  await callAsCoordinator(setup, 'issueInvoices', { invoices });
  await createInvoice(setup);

  assert.deepEqual(await listSequenceNumbers(setup), [1, 2]);
});

test('twenty simultaneous invoices get consecutive numbers', RACE_OPTIONS, async () => {
  const setup = await createInvoicingSetup();
  const expectedNumbers = Array.from({ length: 20 }, (_, index) => index + 1);

  await Promise.all(expectedNumbers.map(() => createInvoice(setup)));

  assert.deepEqual(await listSequenceNumbers(setup), expectedNumbers);
});

test('a refused run does not fail the run that is queued behind it', async () => {
  const setup = await createInvoicingSetup();
  const foreignSetup = { ...setup, organisation: await createOrganisation() };

  const outcomes = await Promise.allSettled([createInvoice(foreignSetup), createInvoice(setup)]);

  assert.deepEqual(
    outcomes.map((outcome) => outcome.status),
    ['rejected', 'fulfilled'],
  );
});

test("two coordinators' simultaneous invoices get consecutive numbers", RACE_OPTIONS, async () => {
  const setup = await createInvoicingSetup();
  const secondSetup = await addCoordinator(setup);

  await Promise.all([createInvoice(setup), createInvoice(secondSetup)]);

  assert.deepEqual(await listSequenceNumbers(setup), [1, 2]);
});

test("two coordinators' simultaneous runs invoice an entry once", RACE_OPTIONS, async () => {
  const setup = await createInvoicingSetup();
  const secondSetup = await addCoordinator(setup);
  await createWorkedEntry(setup);
  const invoices = await listProposalDrafts(setup);

  await Promise.all([setup, secondSetup].map((caller) => callAsCoordinator(caller, 'issueInvoices', { invoices })));

  assert.deepEqual(await listSequenceNumbers(setup), [1]);
});
