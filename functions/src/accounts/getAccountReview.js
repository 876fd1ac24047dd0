import { ACCESS } from '../../domain/access.js';
import { removeDuplicates } from '../../domain/arrays.js';
import { isCoordinatorMembership } from '../../domain/organisations.js';
import { getAccountReviewSchema } from '../../domain/schemas/accounts.js';
import { defineCallable } from '../infrastructure/defineCallable.js';
import { getRecordsByIds, listRecords } from '../infrastructure/records.js';
import { listAcceptedMemberships } from '../organisations/memberships.js';
import { listProofSummaries } from './proofs.js';
import { requireAccount } from './requireAccount.js';
import { getAccountSummary, getQueueQuery } from './verifiers.js';

const MAX_HISTORY_LENGTH = 10;

async function countRecords(query) {
  return (await query.count().get()).data().count;
}

/** `nextUserId` is the oldest other pending account, so the verifier can work through the queue. */
async function getQueueState(firestore, account) {
  const queueQuery = getQueueQuery(firestore);
  const [size, earlierCount, oldestAccounts] = await Promise.all([
    countRecords(queueQuery),
    countRecords(queueQuery.endBefore(new Date(account.submittedAt))),
    listRecords(queueQuery.select().limit(2)),
  ]);
  const nextAccount = oldestAccounts.find(({ id }) => id !== account.id);
  return { position: earlierCount + 1, size, nextUserId: nextAccount?.id ?? null };
}

async function listHistory(firestore, userId) {
  const entries = await listRecords(
    firestore
      .collection('auditLog')
      .where('userId', '==', userId)
      .orderBy('createdAt', 'desc')
      .limit(MAX_HISTORY_LENGTH),
  );
  const actorIds = removeDuplicates(entries.map((entry) => entry.actorId).filter(Boolean));
  const actors = await getRecordsByIds(firestore.collection('profiles'), actorIds);
  return entries.map(({ id, action, actorId, createdAt }) => ({
    id,
    action,
    createdAt,
    actorName: actors[actorIds.indexOf(actorId)]?.name ?? null,
  }));
}

/** Tells the verifier which organisations a suspension could leave without a coordinator. */
async function listCoordinatedOrganisations(firestore, userId) {
  const memberships = await listAcceptedMemberships(firestore, userId);
  return memberships.filter(isCoordinatorMembership).map(({ orgId, orgName }) => ({ id: orgId, name: orgName }));
}

/** Returns what a verifier may see of one account: its registration details, register proofs and latest decisions. */
export const getAccountReview = defineCallable({
  access: ACCESS.verifier,
  schema: getAccountReviewSchema,
  async handleRequest({ firestore }, { userId }) {
    const account = await requireAccount(firestore, userId);
    const [proofs, history, coordinatedOrganisations, queue] = await Promise.all([
      listProofSummaries(firestore, userId),
      listHistory(firestore, userId),
      listCoordinatedOrganisations(firestore, userId),
      account.status === 'pending' ? getQueueState(firestore, account) : null,
    ]);
    const { email, postcode, houseNumber, invitedByName, rejectReason, revision } = account;
    const details = { email, postcode, houseNumber, invitedByName, rejectReason, revision };
    return { ...getAccountSummary(account), ...details, proofs, history, coordinatedOrganisations, queue };
  },
});
