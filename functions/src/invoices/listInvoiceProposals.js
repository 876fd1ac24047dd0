import { ACCESS } from '../../domain/access.js';
import { groupByKey } from '../../domain/arrays.js';
import { getMonthRange } from '../../domain/dates.js';
import { buildProposalLines, isInvoiceable } from '../../domain/invoiceProposals.js';
import { listMissingBillingDetails } from '../../domain/invoices.js';
import { listInvoiceProposalsSchema } from '../../domain/schemas/invoices.js';
import { defineCallable } from '../infrastructure/defineCallable.js';
import { getRecordsByIds, listRecords } from '../infrastructure/records.js';
import { requireCoordinator } from '../organisations/memberships.js';
import { getBillingSettings } from './getBillingSettings.js';

/**
 * Returns `{ proposals }` by member name, for the month's ended entries that are not yet invoiced. Of a member's
 * billing details it reveals only which are missing.
 */
export const listInvoiceProposals = defineCallable({
  access: ACCESS.verified,
  schema: listInvoiceProposalsSchema,
  async handleRequest(context, { orgId, month }) {
    const { firestore, now } = context;
    await requireCoordinator(context, orgId);

    const { dateFrom, dateTo } = getMonthRange(month);
    const entriesQuery = firestore
      .collection('rosterEntries')
      .where('orgId', '==', orgId)
      .where('date', '>=', dateFrom)
      .where('date', '<=', dateTo);
    const [entries, { ratesCents }] = await Promise.all([
      listRecords(entriesQuery),
      getBillingSettings(firestore, orgId),
    ]);
    const invoiceableEntries = entries.filter((entry) => isInvoiceable(entry, now));
    const entriesByUserId = groupByKey(invoiceableEntries, (entry) => entry.userId);
    const members = await getRecordsByIds(firestore.collection('users'), [...entriesByUserId.keys()]);

    // A deleted account has no record, and nobody to invoice.
    const proposals = members.filter(Boolean).map((member) => ({
      id: `${month}_${member.id}`,
      userId: member.id,
      userName: member.name,
      periodFrom: dateFrom,
      periodTo: dateTo,
      lines: buildProposalLines(entriesByUserId.get(member.id), ratesCents),
      missingDetails: listMissingBillingDetails(member.billing),
    }));
    return { proposals: proposals.toSorted((left, right) => left.userName.localeCompare(right.userName, 'nl')) };
  },
});
