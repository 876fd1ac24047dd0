const BILLING_FIELDS_BY_DETAIL = {
  address: ['address', 'postcode', 'place'],
  kvkNumber: ['kvkNumber'],
  iban: ['iban'],
};

/** Returns which of `address`, `kvkNumber` and `iban` a user's `billing` (or null) lacks for an invoice. */
export function listMissingBillingDetails(billing) {
  return Object.keys(BILLING_FIELDS_BY_DETAIL).filter((detail) =>
    BILLING_FIELDS_BY_DETAIL[detail].some((field) => !billing?.[field]),
  );
}

/** `2027-0001` */
export function formatInvoiceNumber(year, sequenceNumber) {
  return `${year}-${String(sequenceNumber).padStart(4, '0')}`;
}

/** Returns the fields of a roster entry that an invoice line keeps as its `rosterEntry`. */
export function summariseRosterEntry({ id, type, date, start, end }) {
  return { id, type, date, start, end };
}

export function isCreditInvoice(invoice) {
  return invoice.creditedInvoiceId !== null;
}

/** Returns `issued`, `paid`, `credited`, `credit`, or `refundDue` for the unsettled credit of a paid invoice. */
export function getDisplayStatus(invoice) {
  if (isCreditInvoice(invoice)) {
    return invoice.isOutstanding ? 'refundDue' : 'credit';
  }
  return invoice.creditInvoiceId ? 'credited' : invoice.status;
}
