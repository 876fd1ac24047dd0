// The fields of an `invoices` document, except those that `storeNumberedInvoices` adds.
import { summariseRosterEntry } from '../../domain/invoices.js';
import { getTotalCents } from '../../domain/invoiceTotals.js';

const NO_CREDIT_FIELDS = {
  creditInvoiceId: null,
  creditInvoiceNumber: null,
  creditedInvoiceId: null,
  creditedInvoiceNumber: null,
  creditReason: null,
};

function buildParty({ name, address, postcode, place, kvkNumber }) {
  return { name, address, postcode, place, kvkNumber };
}

/** Copies both parties' details, so that later changes to them leave the invoice as it was issued. */
export function buildInvoice(draft, { member, organisation, vatNote, entriesById }) {
  const { businessName, iban } = member.billing;
  const lines = draft.lines.map(({ rosterEntryId, ...line }) => ({
    ...line,
    rosterEntry: rosterEntryId && summariseRosterEntry(entriesById.get(rosterEntryId)),
  }));
  return {
    ...NO_CREDIT_FIELDS,
    userId: member.id,
    periodFrom: draft.periodFrom,
    periodTo: draft.periodTo,
    lines,
    totalCents: getTotalCents(lines),
    supplier: { ...buildParty({ ...member.billing, name: member.name }), businessName, iban },
    customer: buildParty(organisation),
    vatNote,
    isOutstanding: true,
  };
}

/** The credit of a paid invoice is outstanding until it is refunded. That of an unpaid one just cancels it. */
export function buildCreditInvoice(invoice, reason) {
  const { userId, periodFrom, periodTo, supplier, customer, vatNote } = invoice;
  const lines = invoice.lines.map((line) => ({ ...line, hours: -line.hours }));
  return {
    ...NO_CREDIT_FIELDS,
    userId,
    periodFrom,
    periodTo,
    lines,
    totalCents: getTotalCents(lines),
    supplier,
    customer,
    vatNote,
    isOutstanding: invoice.status === 'paid',
    creditedInvoiceId: invoice.id,
    creditedInvoiceNumber: invoice.number,
    creditReason: reason,
  };
}
