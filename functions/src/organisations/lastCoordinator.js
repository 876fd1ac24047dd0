import { ACCESS } from '../../domain/access.js';
import { isCoordinatorMembership } from '../../domain/organisations.js';
import { getRecordsByIds } from '../infrastructure/records.js';
import { createRefusal } from '../infrastructure/refusals.js';
import { listCoordinatorIds } from './memberships.js';

/** Throws if ending or demoting `membership` would leave its organisation without a verified coordinator. */
export async function assertNotLastCoordinator(firestore, membership, transaction) {
  if (!isCoordinatorMembership(membership)) {
    return;
  }
  const { orgId, orgName, userId } = membership;
  const otherIds = (await listCoordinatorIds(firestore, orgId, transaction)).filter((id) => id !== userId);
  const otherCoordinators = await getRecordsByIds(firestore.collection('users'), otherIds, transaction);
  if (!otherCoordinators.some(ACCESS.verified)) {
    const message = `userId=${userId} is the last verified coordinator of orgId=${orgId}`;
    throw createRefusal('failed-precondition', 'LAST_COORDINATOR', message, { orgName });
  }
}
