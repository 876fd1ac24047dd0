/** Returns the fields of one notification about `invoices`, which all belong to one member. */
export function buildInvoiceNotification(kind, invoices) {
  const [{ id, userId, number, creditedInvoiceNumber, customer }] = invoices;
  return {
    userId,
    kind,
    path: invoices.length === 1 ? `invoices/${id}` : 'invoices',
    parameters: { count: invoices.length, orgName: customer.name, number, creditedInvoiceNumber },
  };
}
