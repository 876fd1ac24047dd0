import { object } from 'yup';

import { ACCESS } from '../../domain/access.js';
import { idSchema } from '../../domain/schemas/fields.js';
import { defineCallable } from '../infrastructure/defineCallable.js';
import { getRecordsByIds, listRecords } from '../infrastructure/records.js';
import { requireMember } from './memberships.js';

async function listAcceptedMembers(firestore, orgId) {
  const query = firestore.collection('memberships').where('orgId', '==', orgId).where('status', '==', 'accepted');
  return (await listRecords(query))
    .map(({ userId, userName, role, userRole }) => ({ id: userId, name: userName, role, userRole }))
    .toSorted((left, right) => left.name.localeCompare(right.name, 'nl'));
}

async function addCoordinatorFields(firestore, members) {
  const userIds = members.map((member) => member.id);
  const users = await getRecordsByIds(firestore.collection('users'), userIds);
  return members.map((member, index) => ({
    ...member,
    phone: users[index]?.phone ?? null,
    isSuspended: !ACCESS.verified(users[index]),
  }));
}

/** Returns `{ members }` by name. Only a coordinator receives each member's `phone` and `isSuspended`. */
export const listMembers = defineCallable({
  access: ACCESS.verified,
  schema: object({ orgId: idSchema }),
  async handleRequest(context, { orgId }) {
    const { role } = await requireMember(context, orgId);
    const members = await listAcceptedMembers(context.firestore, orgId);
    return { members: role === 'coordinator' ? await addCoordinatorFields(context.firestore, members) : members };
  },
});
