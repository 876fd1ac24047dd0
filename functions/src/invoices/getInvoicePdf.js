import { ACCESS } from '../../domain/access.js';
import { isCoordinatorMembership } from '../../domain/organisations.js';
import { getInvoicePdfSchema } from '../../domain/schemas/invoices.js';
import { defineCallable } from '../infrastructure/defineCallable.js';
import { getRecord } from '../infrastructure/records.js';
import { createRefusal } from '../infrastructure/refusals.js';
import { getAcceptedMembership } from '../organisations/memberships.js';
import { renderInvoicePdf } from './renderInvoicePdf.js';

async function canReadInvoice({ firestore, user }, invoice) {
  if (invoice.userId === user.id) {
    return true;
  }
  const membership = await getAcceptedMembership(firestore, { orgId: invoice.orgId, userId: user.id });
  return isCoordinatorMembership(membership);
}

/** Returns `{ name, mime, base64 }` in the caller's language, for the invoice's member or a coordinator. */
export const getInvoicePdf = defineCallable({
  access: ACCESS.verified,
  schema: getInvoicePdfSchema,
  async handleRequest(context, { invoiceId }) {
    const invoice = await getRecord(context.firestore.doc(`invoices/${invoiceId}`));
    // Ids are sequential, so one refusal for both cases keeps an organisation's invoice count private.
    if (!invoice || !(await canReadInvoice(context, invoice))) {
      const message = `invoiceId=${invoiceId} is missing or not readable by userId=${context.user.id}`;
      throw createRefusal('not-found', 'INVOICE_NOT_FOUND', message);
    }
    return renderInvoicePdf(invoice, context.user.locale);
  },
});
