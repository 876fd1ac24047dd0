import { getRecordsByIds } from '../infrastructure/records.js';
import { listCoordinatorIds } from './memberships.js';

/** Returns the `users` records of an organisation's coordinators, suspended ones included. */
export async function listCoordinatorAccounts(firestore, orgId, transaction) {
  const userIds = await listCoordinatorIds(firestore, orgId, transaction);
  return (await getRecordsByIds(firestore.collection('users'), userIds, transaction)).filter(Boolean);
}

export function buildAppointmentNotification({ orgId, orgName, userId }) {
  return { userId, kind: 'coordinator_appointed', path: `organisations/${orgId}/console`, parameters: { orgName } };
}
