export { creditInvoice } from './creditInvoice.js';
export { getInvoicePdf } from './getInvoicePdf.js';
export { issueInvoices } from './issueInvoices.js';
export { listInvoiceProposals } from './listInvoiceProposals.js';
export { markInvoicesPaid } from './markInvoicesPaid.js';
