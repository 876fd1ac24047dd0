import { ACCESS } from '../../domain/access.js';
import { isCoordinatorMembership } from '../../domain/organisations.js';
import { shiftIdSchema } from '../../domain/schemas/matching.js';
import { defineCallable } from '../infrastructure/defineCallable.js';
import { getRecord } from '../infrastructure/records.js';
import { getAcceptedMembership } from '../organisations/memberships.js';
import { createItemRefusal } from './processItems.js';

/** True if the caller coordinates the shift's organisation and the matched GP is still a member of it. */
async function isLocumCoordinator({ firestore, user }, { organisationId: orgId, matchedUserId }) {
  if (!orgId || !matchedUserId) {
    return false;
  }
  const [callerMembership, locumMembership] = await Promise.all(
    [user.id, matchedUserId].map((userId) => getAcceptedMembership(firestore, { orgId, userId })),
  );
  return isCoordinatorMembership(callerMembership) && locumMembership !== null;
}

async function findRefusalReason(context, shift) {
  if (!shift) {
    return 'SHIFT_NOT_FOUND';
  }
  const isParty = [shift.posterId, shift.matchedUserId].includes(context.user.id);
  if (!isParty && !(await isLocumCoordinator(context, shift))) {
    return 'NOT_ALLOWED';
  }
  return shift.matchedUserId ? null : 'SHIFT_NOT_FILLED';
}

/** Returns `{ userId, name, phone }` of the other party. `phone` is null once that account is suspended or deleted. */
export const getMatchContact = defineCallable({
  access: ACCESS.verified,
  schema: shiftIdSchema,
  async handleRequest(context, { shiftId }) {
    const { firestore, user } = context;
    const shift = await getRecord(firestore.doc(`shifts/${shiftId}`));
    const reason = await findRefusalReason(context, shift);
    if (reason) {
      throw createItemRefusal({ id: shiftId, reason });
    }

    const contact =
      shift.matchedUserId === user.id
        ? { userId: shift.posterId, name: shift.posterName }
        : { userId: shift.matchedUserId, name: shift.matchedUserName };
    const account = await getRecord(firestore.doc(`users/${contact.userId}`));
    return { ...contact, phone: ACCESS.verified(account) ? account.phone : null };
  },
});
