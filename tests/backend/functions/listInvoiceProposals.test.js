import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getInstant } from '../../../functions/domain/amsterdamTime.js';
import { runAtInstant } from '../../support/backend.js';
import { buildBilling, callAsCoordinator, createInvoicingSetup, createWorkedEntry } from '../../support/invoices.js';

const setupWithoutProposals = await createInvoicingSetup();

/** Lists February 2026 while the night of its last day is still running. */
async function listProposals(setup) {
  const { proposals } = await runAtInstant(getInstant('2026-03-01', '07:00'), () =>
    callAsCoordinator(setup, 'listInvoiceProposals', { month: '2026-02' }),
  );
  return proposals;
}

test('a proposal holds the priced entries and the names of missing details, and no billing details', async () => {
  const setup = await createInvoicingSetup({ billing: buildBilling({ iban: null }) });
  const { id, type, date, start, end } = await createWorkedEntry(setup, { date: '2026-02-28' });

  assert.deepEqual(await listProposals(setup), [
    {
      id: `2026-02_${setup.member.id}`,
      userId: setup.member.id,
      userName: 'Sanne Bakker',
      periodFrom: '2026-02-01',
      periodTo: '2026-02-28',
      lines: [{ description: 'Visitearts', hours: 6, rateCents: 10746, rosterEntry: { id, type, date, start, end } }],
      missingDetails: ['iban'],
    },
  ]);
});

for (const [description, fields] of Object.entries({
  'a draft': { status: 'draft' },
  'a vacant entry': { userId: null },
  'an invoiced entry': { invoiceId: 'invoice1' },
  'an entry of another month': { date: '2026-01-31' },
  'an entry that is still running': { date: '2026-02-28', type: 'night', start: '23:00', end: '08:00' },
  'an entry of a deleted account': { userId: 'deleted' },
})) {
  test(`listInvoiceProposals leaves out ${description}`, async () => {
    await createWorkedEntry(setupWithoutProposals, { date: '2026-02-10', ...fields });

    assert.deepEqual(await listProposals(setupWithoutProposals), []);
  });
}
