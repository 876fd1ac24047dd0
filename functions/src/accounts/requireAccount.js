import { ACCESS } from '../../domain/access.js';
import { getRecord } from '../infrastructure/records.js';
import { createRefusal } from '../infrastructure/refusals.js';

/** An account whose deletion has started counts as missing, so that it cannot be reinstated. */
export async function requireAccount(firestore, userId, transaction) {
  const account = await getRecord(firestore.doc(`users/${userId}`), transaction);
  if (!account || ACCESS.beingDeleted(account)) {
    throw createRefusal('not-found', 'ACCOUNT_NOT_FOUND', `userId=${userId} has no account`);
  }
  return account;
}
