import { collection, doc, query, where } from 'firebase/firestore';

import { fetchPage, fetchRecord, fetchRecords } from './records.js';
import { callFunction } from './requests.js';

// One page holds a month's invoices of a large organisation, so that they can be marked as paid at once.
const OUTSTANDING_PAGE_SIZE = 250;
const ISSUE_TIMEOUT_MS = 60_000;

function createInvoicesQuery(firebase, ...constraints) {
  return query(collection(firebase.firestore, 'invoices'), ...constraints);
}

export function fetchInvoice(firebase, invoiceId) {
  return fetchRecord(doc(firebase.firestore, 'invoices', invoiceId));
}

/** Returns the invoices that any organisation issued for the user in `year`, newest first. */
export async function fetchOwnInvoices(firebase, { userId, year }) {
  const invoicesQuery = createInvoicesQuery(firebase, where('userId', '==', userId), where('year', '==', year));
  const invoices = await fetchRecords(invoicesQuery);
  return invoices.sort((left, right) => right.issuedAt - left.issuedAt);
}

/** Pages the organisation's invoices, or with `userId` those of one member, newest first. */
export function fetchInvoicePage(firebase, { orgId, userId, cursor }) {
  const memberFilters = userId ? [where('userId', '==', userId)] : [];
  const invoicesQuery = createInvoicesQuery(firebase, where('orgId', '==', orgId), ...memberFilters);
  return fetchPage(invoicesQuery, { orderFields: ['issuedAt'], direction: 'desc', cursor });
}

export function fetchOutstandingInvoicePage(firebase, { orgId, cursor }) {
  const invoicesQuery = createInvoicesQuery(firebase, where('orgId', '==', orgId), where('isOutstanding', '==', true));
  return fetchPage(invoicesQuery, { orderFields: ['issuedAt'], cursor, pageSize: OUTSTANDING_PAGE_SIZE });
}

export async function fetchInvoiceProposals(firebase, input) {
  const { proposals } = await callFunction(firebase, 'listInvoiceProposals', input);
  return proposals;
}

export function fetchInvoicePdf(firebase, input) {
  return callFunction(firebase, 'getInvoicePdf', input);
}

export function issueInvoices(firebase, input) {
  return callFunction(firebase, 'issueInvoices', input, { timeoutMs: ISSUE_TIMEOUT_MS });
}

export function markInvoicesPaid(firebase, input) {
  return callFunction(firebase, 'markInvoicesPaid', input);
}

export function creditInvoice(firebase, input) {
  return callFunction(firebase, 'creditInvoice', input);
}
