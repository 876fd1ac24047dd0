import { ACCESS } from '../../domain/access.js';
import { setMemberRoleSchema } from '../../domain/schemas/organisations.js';
import { defineCallable } from '../infrastructure/defineCallable.js';
import { runAction } from '../infrastructure/runAction.js';
import { buildAppointmentNotification } from './coordinators.js';
import { assertNotLastCoordinator } from './lastCoordinator.js';
import { assertMembershipStatus, requireManagedMembership, requireVerifiedUser } from './membershipAccess.js';

function buildDemotionNotification({ orgId, orgName, userId }) {
  return { userId, kind: 'coordinator_removed', path: `organisation?orgId=${orgId}`, parameters: { orgName } };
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
        addNotification(
          role === 'coordinator' ? buildAppointmentNotification(membership) : buildDemotionNotification(membership),
        );
      }
      return { membershipId };
    }),
});
