import { ACCESS } from '../../domain/access.js';
import { membershipReferenceSchema } from '../../domain/schemas/organisations.js';
import { defineCallable } from '../infrastructure/defineCallable.js';
import { runAction } from '../infrastructure/runAction.js';
import { releaseUserWork } from '../matching/releaseUserWork.js';
import { assertNotLastCoordinator } from './lastCoordinator.js';
import { assertMembershipStatus, requireOwnOrManagedMembership } from './membershipAccess.js';

/** Accepts status `left` too, so that a repeated call can finish a release that failed halfway. */
function markMembershipLeft(context, membershipId) {
  return runAction(context, async ({ transaction, addNotification }) => {
    const { firestore, user } = context;
    const membership = await requireOwnOrManagedMembership(context, membershipId, transaction);
    const { orgId, orgName, userId } = membership;
    const isOwn = userId === user.id;
    assertMembershipStatus(membership, isOwn ? ['applied', 'accepted', 'left'] : ['accepted', 'left']);
    await assertNotLastCoordinator(firestore, membership, transaction);

    transaction.update(firestore.doc(`memberships/${membershipId}`), {
      status: 'left',
      role: 'member',
      documentIds: [],
    });
    if (!isOwn && membership.status === 'accepted') {
      addNotification({ userId, kind: 'membership_ended', path: `organisations/${orgId}`, parameters: { orgName } });
    }
    return { orgId, userId };
  });
}

/** Withdraws the caller's application, ends their own membership, or ends a member's as their coordinator. */
export const endMembership = defineCallable({
  access: ACCESS.verified,
  schema: membershipReferenceSchema,
  async handleRequest(context, { membershipId }) {
    const { orgId, userId } = await markMembershipLeft(context, membershipId);
    await releaseUserWork(context, { userId, orgId });
    return { membershipId };
  },
});
