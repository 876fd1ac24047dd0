export const INVOICE_KINDS = {};
