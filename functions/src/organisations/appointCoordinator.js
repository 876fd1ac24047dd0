import { ACCESS } from '../../domain/access.js';
import { getMembershipId } from '../../domain/ids.js';
import { buildMembership } from '../../domain/organisations.js';
import { appointCoordinatorSchema } from '../../domain/schemas/coordinators.js';
import { addAuditEntry } from '../accounts/auditLog.js';
import { defineCallable } from '../infrastructure/defineCallable.js';
import { createRefusal } from '../infrastructure/refusals.js';
import { runAction } from '../infrastructure/runAction.js';
import { buildAppointmentNotification, listCoordinatorAccounts } from './coordinators.js';
import { requireVerifiedUser } from './membershipAccess.js';
import { getAcceptedMembership } from './memberships.js';
import { requireOrganisation } from './requireOrganisation.js';

/** The role opens members' documents, so a verifier can neither take it nor overrule a working coordinator. */
async function assertCanAppoint({ firestore, user }, { orgId, userId }, transaction) {
  if (userId === user.id) {
    throw createRefusal('permission-denied', 'SELF_APPOINTMENT', `userId=${userId} is the caller`);
  }
  const coordinators = await listCoordinatorAccounts(firestore, orgId, transaction);
  if (coordinators.some(ACCESS.verified)) {
    throw createRefusal('failed-precondition', 'COORDINATOR_EXISTS', `orgId=${orgId} has a verified coordinator`);
  }
}

/** Gives an organisation without a verified coordinator a new one, member or not. Returns `{ membershipId }`. */
export const appointCoordinator = defineCallable({
  access: ACCESS.verifier,
  schema: appointCoordinatorSchema,
  handleRequest: (context, { orgId, userId }) =>
    runAction(context, async ({ transaction, addNotification }) => {
      const { firestore } = context;
      const organisation = await requireOrganisation(firestore, orgId, transaction);
      await assertCanAppoint(context, { orgId, userId }, transaction);
      const user = await requireVerifiedUser(firestore, userId, transaction);
      const reference = firestore.doc(`memberships/${getMembershipId(orgId, userId)}`);

      if (await getAcceptedMembership(firestore, { orgId, userId }, transaction)) {
        transaction.update(reference, { role: 'coordinator' });
      } else {
        const createdAt = new Date(context.now);
        const fields = { role: 'coordinator', status: 'accepted', createdAt, decidedAt: createdAt };
        transaction.set(reference, buildMembership({ organisation, user, ...fields }));
      }
      addAuditEntry(context, { action: 'coordinator_appointed', userId }, transaction);
      addNotification(buildAppointmentNotification({ orgId, orgName: organisation.name, userId }));
      return { membershipId: reference.id };
    }),
});
