import { ACCESS } from '../../domain/access.js';
import { getMembershipId } from '../../domain/ids.js';
import { buildMembership, isActiveMembership } from '../../domain/organisations.js';
import { applyToOrganisationSchema } from '../../domain/schemas/organisations.js';
import { defineCallable } from '../infrastructure/defineCallable.js';
import { getRecord } from '../infrastructure/records.js';
import { createRefusal } from '../infrastructure/refusals.js';
import { runAction } from '../infrastructure/runAction.js';
import { assertOwnDocuments } from './attachedDocuments.js';
import { listCoordinatorIds } from './memberships.js';
import { requireOrganisation } from './requireOrganisation.js';

function assertCanApply(membership) {
  if (isActiveMembership(membership)) {
    const reason = membership.status === 'applied' ? 'ALREADY_APPLIED' : 'ALREADY_MEMBER';
    throw createRefusal('already-exists', reason, `membershipId=${membership.id} has status=${membership.status}`);
  }
}

/** Opens an application, in place of a rejected or ended membership if there is one. Returns `{ membershipId }`. */
export const applyToOrganisation = defineCallable({
  access: ACCESS.verified,
  schema: applyToOrganisationSchema,
  handleRequest: (context, { orgId, motivation, documentIds }) =>
    runAction(context, async ({ transaction, addNotification }) => {
      const { firestore, user, now } = context;
      const membershipReference = firestore.doc(`memberships/${getMembershipId(orgId, user.id)}`);
      const [organisation, membership, coordinatorIds] = await Promise.all([
        requireOrganisation(firestore, orgId, transaction),
        getRecord(membershipReference, transaction),
        listCoordinatorIds(firestore, orgId, transaction),
      ]);
      assertCanApply(membership);
      await assertOwnDocuments(context, documentIds, transaction);

      transaction.set(
        membershipReference,
        buildMembership({ organisation, user, motivation, documentIds, createdAt: new Date(now) }),
      );
      for (const userId of coordinatorIds) {
        addNotification({
          userId,
          kind: 'application_received',
          path: `organisations/${orgId}/members/${user.id}`,
          actor: user,
          parameters: { orgName: organisation.name },
        });
      }
      return { membershipId: membershipReference.id };
    }),
});
