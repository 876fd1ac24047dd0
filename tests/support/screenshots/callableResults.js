import { TEST_INVITE_CODE } from '../../../dev/testLogins.js';
import { DAY_MS } from '../../../functions/domain/amsterdamTime.js';

const RESULT_BUILDERS = {
  createInvite: () => ({ code: TEST_INVITE_CODE, expiresAt: Date.now() + 14 * DAY_MS }),
  getInvoicePdf: () => ({ name: 'factuur.pdf', mime: 'application/pdf', base64: '' }),
  issueInvoices: ({ invoices }) => ({ invoiceIds: invoices.map((invoice) => invoice.userId) }),
  matchResponse: () => ({ remainderIds: [] }),
  matchResponses: ({ responseIds }) => ({ shiftIds: responseIds, remainderIds: [], carriedResponseCount: 0 }),
  saveRosterEntries: ({ entries }) => ({ entryIds: entries.map((entry) => entry.id) }),
};

/** Stands in for what the callable `name` answers when all of `input` succeeds. Most return the ids they were given. */
export function getCallableResult(name, input) {
  return { ...input, skipped: [], ...RESULT_BUILDERS[name]?.(input) };
}
