import { getToday } from '../../domain/amsterdamTime.js';
import { formatInvoiceNumber } from '../../domain/invoices.js';
import { getRecord } from '../infrastructure/records.js';

/**
 * Numbers and stores new invoices, and returns them with their `id`. The counter advances in the same
 * transaction, so a failed run leaves no gap. Call it after the transaction's other reads and before its writes.
 */
export async function storeNumberedInvoices({ firestore, now }, { orgId, invoices }, transaction) {
  if (invoices.length === 0) {
    return [];
  }
  const year = Number(getToday(now).slice(0, 4));
  const counterReference = firestore.doc(`invoiceCounters/${orgId}_${year}`);
  const invoiceCount = (await getRecord(counterReference, transaction))?.invoiceCount ?? 0;
  transaction.set(counterReference, { invoiceCount: invoiceCount + invoices.length });

  return invoices.map((fields, index) => {
    const number = formatInvoiceNumber(year, invoiceCount + index + 1);
    const invoice = { ...fields, orgId, number, year, status: 'issued', issuedAt: new Date(now), paidAt: null };
    // The id orders the invoices of one run, which share their `issuedAt`.
    const id = `${orgId}_${number}`;
    transaction.create(firestore.doc(`invoices/${id}`), invoice);
    return { ...invoice, id };
  });
}
