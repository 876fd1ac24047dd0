export const INVOICE_ROUTES = [];
