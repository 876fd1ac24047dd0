import { ACCESS } from '../../domain/access.js';
import { setMemberRoleSchema } from '../../domain/schemas/organisations.js';
import { defineCallable } from '../infrastructure/defineCallable.js';
import { runAction } from '../infrastructure/runAction.js';
import { assertNotLastCoordinator } from './lastCoordinator.js';
import { assertMembershipStatus, requireManagedMembership, requireVerifiedUser } from './membershipAccess.js';

function buildRoleNotification({ orgId, orgName, userId }, role) {
  const fields = { userId, parameters: { orgName } };
  return role === 'coordinator'
    ? { ...fields, kind: 'coordinator_appointed', path: `organisations/${orgId}/console` }
    : { ...fields, kind: 'coordinator_removed', path: `organisation?orgId=${orgId}` };
}

export const setMemberRole = defineCallable({
  access: ACCESS.verified,
  schema: setMemberRoleSchema,
  handleRequest: (context, { membershipId, role }) =>
    runAction(context, async ({ transaction, addNotification }) => {
      const { firestore, user } = context;
      const membership = await requireManagedMembership(context, membershipId, transaction);
      assertMembershipStatus(membership, ['accepted']);
      if (role === 'coordinator') {
        await requireVerifiedUser(firestore, membership.userId, transaction);
      } else {
        await assertNotLastCoordinator(firestore, membership, transaction);
      }

      transaction.update(firestore.doc(`memberships/${membershipId}`), { role });
      if (membership.role !== role && membership.userId !== user.id) {
        addNotification(buildRoleNotification(membership, role));
      }
      return { membershipId };
    }),
});
