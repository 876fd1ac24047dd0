import { ACCESS } from '../../domain/access.js';
import { isActiveMembership } from '../../domain/organisations.js';
import { getRecord, listRecords } from '../infrastructure/records.js';
import { createRefusal } from '../infrastructure/refusals.js';
import { listAcceptedMemberships } from '../organisations/memberships.js';

/** A missing document and a forbidden one get the same refusal, so that an id reveals nothing. */
export function createDocumentRefusal({ user }, documentId) {
  const message = `documentId=${documentId} does not exist or is not available to userId=${user.id}`;
  return createRefusal('not-found', 'DOCUMENT_NOT_FOUND', message);
}

export async function requireOwnDocument(context, documentId, transaction) {
  const document = await getRecord(context.firestore.doc(`documents/${documentId}`), transaction);
  if (document?.userId !== context.user.id) {
    throw createDocumentRefusal(context, documentId);
  }
  return document;
}

/** Returns the memberships, of any status, that `document` is attached to. */
export async function listAttachingMemberships(firestore, document, transaction) {
  const query = firestore.collection('memberships').where('userId', '==', document.userId);
  const memberships = await listRecords(query, transaction);
  return memberships.filter((membership) => membership.documentIds.includes(document.id));
}

async function isSharedWithCoordinator({ firestore, user }, document) {
  const [ownerMemberships, callerMemberships] = await Promise.all([
    listAttachingMemberships(firestore, document),
    listAcceptedMemberships(firestore, user.id),
  ]);
  const orgIds = ownerMemberships.filter(isActiveMembership).map(({ orgId }) => orgId);
  return callerMemberships.some(({ role, orgId }) => role === 'coordinator' && orgIds.includes(orgId));
}

export async function canReadDocument(context, document) {
  const { user } = context;
  if (document.userId === user.id || (ACCESS.verifier(user) && document.kind === 'register_proof')) {
    return true;
  }
  return ACCESS.verified(user) && isSharedWithCoordinator(context, document);
}
