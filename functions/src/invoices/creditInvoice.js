import { ACCESS } from '../../domain/access.js';
import { isCreditInvoice } from '../../domain/invoices.js';
import { creditInvoiceSchema } from '../../domain/schemas/invoices.js';
import { defineCallable } from '../infrastructure/defineCallable.js';
import { getRecord, listRecords } from '../infrastructure/records.js';
import { createRefusal } from '../infrastructure/refusals.js';
import { runAction } from '../infrastructure/runAction.js';
import { requireCoordinator } from '../organisations/memberships.js';
import { buildCreditInvoice } from './buildInvoice.js';
import { buildInvoiceNotification } from './buildInvoiceNotification.js';
import { storeNumberedInvoices } from './storeNumberedInvoices.js';

function assertCreditable(invoice, { orgId, invoiceId }) {
  if (invoice?.orgId !== orgId) {
    throw createRefusal('not-found', 'INVOICE_NOT_FOUND', `invoiceId=${invoiceId} is not in orgId=${orgId}`);
  }
  if (invoice.creditInvoiceId) {
    const message = `invoiceId=${invoiceId} has creditInvoiceId=${invoice.creditInvoiceId}, expected null`;
    throw createRefusal('failed-precondition', 'INVOICE_ALREADY_CREDITED', message);
  }
  if (isCreditInvoice(invoice)) {
    const message = `invoiceId=${invoiceId} has creditedInvoiceId=${invoice.creditedInvoiceId}, expected null`;
    throw createRefusal('failed-precondition', 'INVOICE_IS_CREDIT', message);
  }
}

/** Issues the credit invoice that cancels an invoice, and frees its roster entries. Returns the new `invoiceId`. */
export const creditInvoice = defineCallable({
  access: ACCESS.verified,
  schema: creditInvoiceSchema,
  handleRequest: (context, { orgId, invoiceId, reason }) =>
    runAction(context, async ({ transaction, addNotification }) => {
      const { firestore } = context;
      await requireCoordinator(context, orgId, transaction);
      const invoiceReference = firestore.doc(`invoices/${invoiceId}`);
      const invoice = await getRecord(invoiceReference, transaction);
      assertCreditable(invoice, { orgId, invoiceId });
      const entriesQuery = firestore.collection('rosterEntries').where('invoiceId', '==', invoiceId);
      const lockedEntries = await listRecords(entriesQuery, transaction);

      const invoices = [buildCreditInvoice(invoice, reason)];
      const [credit] = await storeNumberedInvoices(context, { orgId, invoices }, transaction);
      transaction.update(invoiceReference, {
        creditInvoiceId: credit.id,
        creditInvoiceNumber: credit.number,
        isOutstanding: false,
      });
      for (const entry of lockedEntries) {
        transaction.update(firestore.doc(`rosterEntries/${entry.id}`), { invoiceId: null });
      }
      addNotification(buildInvoiceNotification('invoice_credited', [credit]));
      return { invoiceId: credit.id };
    }),
});
