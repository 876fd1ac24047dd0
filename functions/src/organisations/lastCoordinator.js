import { ACCESS } from '../../domain/access.js';
import { isCoordinatorMembership } from '../../domain/organisations.js';
import { createRefusal } from '../infrastructure/refusals.js';
import { listCoordinatorAccounts } from './coordinators.js';

/** Throws if ending or demoting `membership` would leave its organisation without a verified coordinator. */
export async function assertNotLastCoordinator(firestore, membership, transaction) {
  if (!isCoordinatorMembership(membership)) {
    return;
  }
  const { orgId, orgName, userId } = membership;
  const coordinators = await listCoordinatorAccounts(firestore, orgId, transaction);
  if (!coordinators.some((account) => account.id !== userId && ACCESS.verified(account))) {
    const message = `userId=${userId} is the last verified coordinator of orgId=${orgId}`;
    throw createRefusal('failed-precondition', 'LAST_COORDINATOR', message, { orgName });
  }
}
