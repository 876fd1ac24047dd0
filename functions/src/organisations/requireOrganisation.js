import { getRecord } from '../infrastructure/records.js';
import { createRefusal } from '../infrastructure/refusals.js';

export async function requireOrganisation(firestore, orgId, transaction) {
  const organisation = await getRecord(firestore.doc(`organisations/${orgId}`), transaction);
  if (!organisation) {
    throw createRefusal('not-found', 'ORGANISATION_NOT_FOUND', `orgId=${orgId} does not exist`);
  }
  return organisation;
}
