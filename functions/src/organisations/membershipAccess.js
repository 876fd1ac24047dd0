// Access is checked before existence, so that a refusal does not reveal who applied where.
import { ACCESS } from '../../domain/access.js';
import { getMembershipId } from '../../domain/ids.js';
import { getRecord } from '../infrastructure/records.js';
import { createRefusal } from '../infrastructure/refusals.js';
import { requireCoordinator } from './memberships.js';

/** Returns the first part of a `memberships` or `reregForms` id. Organisation ids have no underscore. */
export function parseOrgId(compositeId) {
  return compositeId.split('_')[0];
}

function isOwnMembershipId(user, membershipId) {
  return membershipId === getMembershipId(parseOrgId(membershipId), user.id);
}

async function requireMembership(firestore, membershipId, transaction) {
  const membership = await getRecord(firestore.doc(`memberships/${membershipId}`), transaction);
  if (!membership) {
    throw createRefusal('not-found', 'MEMBERSHIP_NOT_ACTIVE', `membershipId=${membershipId} does not exist`);
  }
  return membership;
}

/** Returns the membership if it is the caller's own, or throws. */
export async function requireOwnMembership({ firestore, user }, membershipId, transaction) {
  if (!isOwnMembershipId(user, membershipId)) {
    throw createRefusal(
      'permission-denied',
      'NOT_ALLOWED',
      `userId=${user.id} does not own membershipId=${membershipId}`,
    );
  }
  return requireMembership(firestore, membershipId, transaction);
}

/** Returns the membership if the caller coordinates its organisation, or throws. */
export async function requireManagedMembership(context, membershipId, transaction) {
  await requireCoordinator(context, parseOrgId(membershipId), transaction);
  return requireMembership(context.firestore, membershipId, transaction);
}

export function requireOwnOrManagedMembership(context, membershipId, transaction) {
  return isOwnMembershipId(context.user, membershipId)
    ? requireOwnMembership(context, membershipId, transaction)
    : requireManagedMembership(context, membershipId, transaction);
}

export function assertMembershipStatus({ id, status }, expectedStatuses, reason = 'MEMBERSHIP_NOT_ACTIVE') {
  if (!expectedStatuses.includes(status)) {
    const message = `membershipId=${id} has status=${status}, expected ${expectedStatuses.join(' or ')}`;
    throw createRefusal('failed-precondition', reason, message);
  }
}

/** Returns the user who is about to receive a membership or role, or throws unless they are verified. */
export async function requireVerifiedUser(firestore, userId, transaction) {
  const user = await getRecord(firestore.doc(`users/${userId}`), transaction);
  if (!ACCESS.verified(user)) {
    const message = `userId=${userId} has status=${user?.status}, expected verified`;
    throw createRefusal('failed-precondition', 'MEMBER_NOT_VERIFIED', message);
  }
  return user;
}
