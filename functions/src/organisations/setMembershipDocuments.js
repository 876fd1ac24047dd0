import { ACCESS } from '../../domain/access.js';
import { setMembershipDocumentsSchema } from '../../domain/schemas/organisations.js';
import { defineCallable } from '../infrastructure/defineCallable.js';
import { runAction } from '../infrastructure/runAction.js';
import { assertOwnDocuments } from './attachedDocuments.js';
import { assertMembershipStatus, requireOwnMembership } from './membershipAccess.js';

/** Replaces the documents that the caller shares with an organisation's coordinators. */
export const setMembershipDocuments = defineCallable({
  access: ACCESS.verified,
  schema: setMembershipDocumentsSchema,
  handleRequest: (context, { membershipId, documentIds }) =>
    runAction(context, async ({ transaction }) => {
      const membership = await requireOwnMembership(context, membershipId, transaction);
      assertMembershipStatus(membership, ['applied', 'accepted']);
      await assertOwnDocuments(context, documentIds, transaction);

      transaction.update(context.firestore.doc(`memberships/${membershipId}`), { documentIds });
      return { membershipId };
    }),
});
