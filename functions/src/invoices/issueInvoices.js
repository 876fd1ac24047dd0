import { ACCESS } from '../../domain/access.js';
import { getMembershipId } from '../../domain/ids.js';
import { listEntryIds } from '../../domain/invoiceProposals.js';
import { listMissingBillingDetails } from '../../domain/invoices.js';
import { hasEnded } from '../../domain/periods.js';
import { issueInvoicesSchema } from '../../domain/schemas/invoices.js';
import { defineCallable } from '../infrastructure/defineCallable.js';
import { getRecord, getRecordsByIds } from '../infrastructure/records.js';
import { runAction } from '../infrastructure/runAction.js';
import { requireCoordinator } from '../organisations/memberships.js';
import { buildInvoice } from './buildInvoice.js';
import { buildInvoiceNotification } from './buildInvoiceNotification.js';
import { createKeyedQueue } from './createKeyedQueue.js';
import { getBillingSettings } from './getBillingSettings.js';
import { storeNumberedInvoices } from './storeNumberedInvoices.js';

const enqueueRun = createKeyedQueue();

function listDraftEntryIds(draft) {
  return draft.lines.map((line) => line.rosterEntryId).filter(Boolean);
}

async function readRunState(firestore, { orgId, drafts }, transaction) {
  const userIds = drafts.map((draft) => draft.userId);
  const membershipIds = userIds.map((userId) => getMembershipId(orgId, userId));
  const entryIds = drafts.flatMap(listDraftEntryIds);
  const [organisation, { vatNote }, members, memberships, entries] = await Promise.all([
    getRecord(firestore.doc(`organisations/${orgId}`), transaction),
    getBillingSettings(firestore, orgId, transaction),
    getRecordsByIds(firestore.collection('users'), userIds, transaction),
    getRecordsByIds(firestore.collection('memberships'), membershipIds, transaction),
    getRecordsByIds(firestore.collection('rosterEntries'), entryIds, transaction),
  ]);
  const entriesById = new Map(entryIds.map((entryId, index) => [entryId, entries[index]]));
  return { organisation, vatNote, members, memberships, entriesById };
}

function findEntryError(entry, { orgId, draft, now }) {
  const isHeldByMember = entry?.orgId === orgId && entry.status === 'published' && entry.userId === draft.userId;
  if (!isHeldByMember || entry.date < draft.periodFrom || entry.date > draft.periodTo) {
    return 'PROPOSAL_OUTDATED';
  }
  if (entry.invoiceId) {
    return 'ALREADY_INVOICED';
  }
  return hasEnded(entry, now) ? null : 'WORK_NOT_ENDED';
}

function findMemberError({ member, membership, entries }) {
  // Someone who has left is still paid for rostered work, but gets no invoice without any.
  if (!member || (membership?.status !== 'accepted' && entries.length === 0)) {
    return 'SUPPLIER_NOT_A_MEMBER';
  }
  return listMissingBillingDetails(member.billing).length > 0 ? 'BILLING_INCOMPLETE' : null;
}

function partitionDrafts({ orgId, drafts, now }, { members, memberships, ...state }) {
  const invoices = [];
  const skipped = [];
  for (const [index, draft] of drafts.entries()) {
    const member = members[index];
    const entries = listDraftEntryIds(draft).map((entryId) => state.entriesById.get(entryId));
    const entryError = entries.map((entry) => findEntryError(entry, { orgId, draft, now })).find(Boolean);
    const reason = entryError ?? findMemberError({ member, membership: memberships[index], entries });
    if (reason === 'BILLING_INCOMPLETE') {
      skipped.push({ id: draft.userId, reason, missingDetails: listMissingBillingDetails(member.billing) });
    } else if (reason) {
      skipped.push({ id: draft.userId, reason });
    } else {
      invoices.push(buildInvoice(draft, { member, ...state }));
    }
  }
  return { invoices, skipped };
}

function issueDrafts(context, { orgId, invoices: drafts }) {
  return runAction(context, async ({ transaction, addNotification }) => {
    const { firestore, now } = context;
    await requireCoordinator(context, orgId, transaction);
    const state = await readRunState(firestore, { orgId, drafts }, transaction);
    const { invoices, skipped } = partitionDrafts({ orgId, drafts, now }, state);
    const storedInvoices = await storeNumberedInvoices(context, { orgId, invoices }, transaction);

    for (const invoice of storedInvoices) {
      for (const entryId of listEntryIds(invoice.lines)) {
        transaction.update(firestore.doc(`rosterEntries/${entryId}`), { invoiceId: invoice.id });
      }
      addNotification(buildInvoiceNotification('invoice_issued', [invoice]));
    }
    return { invoiceIds: storedInvoices.map((invoice) => invoice.id), skipped };
  });
}

/** Issues one invoice per member and locks its roster entries. Returns `{ invoiceIds, skipped }`, by `userId`. */
export const issueInvoices = defineCallable({
  access: ACCESS.verified,
  schema: issueInvoicesSchema,
  options: { timeoutSeconds: 120 },
  // The transaction alone keeps numbers gapless, but twenty that contend for the counter can exhaust their
  // retries. So within an instance, one caller's runs are serialised.
  handleRequest: (context, input) => enqueueRun(context.user.id, () => issueDrafts(context, input)),
});
