import { ACCESS } from '../../domain/access.js';
import { getRecord, listRecords } from '../infrastructure/records.js';
import { createRefusal } from '../infrastructure/refusals.js';

/** Returns a notification for each verifier, saying that `registrant` awaits a review. */
export async function buildVerifierNotifications(firestore, registrant) {
  const verifiersQuery = firestore
    .collection('users')
    .where('isVerifier', '==', true)
    .where('status', '==', 'verified');
  const verifiers = await listRecords(verifiersQuery.select());
  return verifiers.map((verifier) => ({
    userId: verifier.id,
    kind: 'account_submitted',
    path: `verifier/accounts/${registrant.id}`,
    actor: registrant,
  }));
}

export function getQueueQuery(firestore) {
  return firestore.collection('users').where('status', '==', 'pending').orderBy('submittedAt');
}

/** The fields of a `users` record that a verifier sees in a list. */
export function getAccountSummary({ id, name, role, status, isVerifier, registerNumber, homePlace, submittedAt }) {
  return { id, name, role, status, isVerifier, registerNumber, placeName: homePlace, submittedAt };
}

/** An account whose deletion has started counts as missing, so that it cannot be reinstated. */
export async function requireAccount(firestore, userId, transaction) {
  const account = await getRecord(firestore.doc(`users/${userId}`), transaction);
  if (!account || ACCESS.beingDeleted(account)) {
    throw createRefusal('not-found', 'ACCOUNT_NOT_FOUND', `userId=${userId} has no account`);
  }
  return account;
}
