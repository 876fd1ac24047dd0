import { ACCESS } from '../../domain/access.js';
import { reviewMembershipSchema } from '../../domain/schemas/organisations.js';
import { defineCallable } from '../infrastructure/defineCallable.js';
import { runAction } from '../infrastructure/runAction.js';
import { assertMembershipStatus, requireManagedMembership, requireVerifiedUser } from './membershipAccess.js';

/** Accepts or rejects an open application. The applicant sees the optional `reason` of a rejection. */
export const reviewMembership = defineCallable({
  access: ACCESS.verified,
  schema: reviewMembershipSchema,
  handleRequest: (context, { membershipId, status, reason }) =>
    runAction(context, async ({ transaction, addNotification }) => {
      const { firestore, now } = context;
      const membership = await requireManagedMembership(context, membershipId, transaction);
      const { orgId, orgName, userId } = membership;
      const isAccepted = status === 'accepted';
      assertMembershipStatus(membership, ['applied'], 'APPLICATION_NOT_OPEN');
      if (isAccepted) {
        await requireVerifiedUser(firestore, userId, transaction);
      }

      transaction.update(firestore.doc(`memberships/${membershipId}`), {
        status,
        rejectReason: isAccepted ? null : reason,
        decidedAt: new Date(now),
      });
      addNotification({
        userId,
        kind: isAccepted ? 'application_accepted' : 'application_rejected',
        path: isAccepted ? `organisation?orgId=${orgId}` : `organisations/${orgId}`,
        parameters: { orgName },
      });
      return { membershipId };
    }),
});
