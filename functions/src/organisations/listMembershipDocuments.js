import { ACCESS } from '../../domain/access.js';
import { membershipReferenceSchema } from '../../domain/schemas/organisations.js';
import { defineCallable } from '../infrastructure/defineCallable.js';
import { listOwnedDocuments } from './attachedDocuments.js';
import { assertMembershipStatus, requireOwnOrManagedMembership } from './membershipAccess.js';

function describeDocument({ id, kind, title, expiresOn, currentVersion }) {
  return { id, kind, title, expiresOn, currentVersion };
}

/** Returns `{ documents }`: what is attached to an `applied` or `accepted` membership, without the files. */
export const listMembershipDocuments = defineCallable({
  access: ACCESS.verified,
  schema: membershipReferenceSchema,
  async handleRequest(context, { membershipId }) {
    const membership = await requireOwnOrManagedMembership(context, membershipId);
    assertMembershipStatus(membership, ['applied', 'accepted']);
    const documents = await listOwnedDocuments(context.firestore, membership);
    return { documents: documents.map(describeDocument) };
  },
});
