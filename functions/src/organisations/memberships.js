// Membership checks for every area. Each takes an optional transaction as its last parameter.
import { getMembershipId } from '../../domain/ids.js';
import { getRecord, listRecords } from '../infrastructure/records.js';
import { createRefusal } from '../infrastructure/refusals.js';

/** Returns the membership if its status is `accepted`, or null. */
export async function getAcceptedMembership(firestore, { orgId, userId }, transaction) {
  const membership = await getRecord(firestore.doc(`memberships/${getMembershipId(orgId, userId)}`), transaction);
  return membership?.status === 'accepted' ? membership : null;
}

/** Returns the caller's accepted membership, or throws. */
export async function requireMember({ firestore, user }, orgId, transaction) {
  const membership = await getAcceptedMembership(firestore, { orgId, userId: user.id }, transaction);
  if (!membership) {
    throw createRefusal('permission-denied', 'NOT_A_MEMBER', `userId=${user.id} is not a member of orgId=${orgId}`);
  }
  return membership;
}

/** Returns the caller's accepted membership if its role is `coordinator`, or throws. */
export async function requireCoordinator({ firestore, user }, orgId, transaction) {
  const membership = await getAcceptedMembership(firestore, { orgId, userId: user.id }, transaction);
  if (membership?.role !== 'coordinator') {
    const message = `userId=${user.id} is not a coordinator of orgId=${orgId}`;
    throw createRefusal('permission-denied', 'NOT_A_COORDINATOR', message);
  }
  return membership;
}

export function listAcceptedMemberships(firestore, userId, transaction) {
  const query = firestore.collection('memberships').where('userId', '==', userId).where('status', '==', 'accepted');
  return listRecords(query, transaction);
}

export async function listCoordinatorIds(firestore, orgId, transaction) {
  const query = firestore
    .collection('memberships')
    .where('orgId', '==', orgId)
    .where('status', '==', 'accepted')
    .where('role', '==', 'coordinator');
  return (await listRecords(query, transaction)).map((membership) => membership.userId);
}
