import { ACCESS } from '../../domain/access.js';
import { groupByKey } from '../../domain/arrays.js';
import { isCreditInvoice } from '../../domain/invoices.js';
import { markInvoicesPaidSchema } from '../../domain/schemas/invoices.js';
import { defineCallable } from '../infrastructure/defineCallable.js';
import { getRecordsByIds } from '../infrastructure/records.js';
import { runAction } from '../infrastructure/runAction.js';
import { requireCoordinator } from '../organisations/memberships.js';
import { buildInvoiceNotification } from './buildInvoiceNotification.js';

function findSkipReason(invoice, { orgId, isPaid }) {
  if (invoice?.orgId !== orgId) {
    return 'INVOICE_NOT_FOUND';
  }
  if (invoice.creditInvoiceId) {
    return 'INVOICE_ALREADY_CREDITED';
  }
  if (isPaid) {
    return invoice.isOutstanding ? null : 'INVOICE_NOT_OUTSTANDING';
  }
  return invoice.status === 'paid' ? null : 'INVOICE_NOT_PAID';
}

/** Records payments, or with `isPaid: false` undoes a mistaken one. Returns `{ invoiceIds, skipped }`. */
export const markInvoicesPaid = defineCallable({
  access: ACCESS.verified,
  schema: markInvoicesPaidSchema,
  handleRequest: (context, { orgId, invoiceIds, isPaid }) =>
    runAction(context, async ({ transaction, addNotification }) => {
      const { firestore, now } = context;
      await requireCoordinator(context, orgId, transaction);
      const invoices = await getRecordsByIds(firestore.collection('invoices'), invoiceIds, transaction);
      const outcomes = invoiceIds.map((id, index) => ({
        id,
        reason: findSkipReason(invoices[index], { orgId, isPaid }),
      }));
      const changedInvoices = invoices.filter((invoice, index) => outcomes[index].reason === null);

      const changes = isPaid
        ? { status: 'paid', paidAt: new Date(now), isOutstanding: false }
        : { status: 'issued', paidAt: null, isOutstanding: true };
      changedInvoices.forEach((invoice) => transaction.update(firestore.doc(`invoices/${invoice.id}`), changes));

      // The member settles a credit invoice themselves, so its payment is no news to them.
      const notifiedInvoices = changedInvoices.filter((invoice) => !isCreditInvoice(invoice));
      for (const memberInvoices of groupByKey(notifiedInvoices, (invoice) => invoice.userId).values()) {
        addNotification(buildInvoiceNotification(isPaid ? 'invoice_paid' : 'invoice_reopened', memberInvoices));
      }
      return {
        invoiceIds: changedInvoices.map((invoice) => invoice.id),
        skipped: outcomes.filter((outcome) => outcome.reason !== null),
      };
    }),
});
