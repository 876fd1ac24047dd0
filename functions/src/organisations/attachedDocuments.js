import { getRecordsByIds } from '../infrastructure/records.js';
import { createRefusal } from '../infrastructure/refusals.js';

/** Returns those of `documentIds` that still exist and belong to `userId`. */
export async function listOwnedDocuments(firestore, { userId, documentIds }, transaction) {
  const documents = await getRecordsByIds(firestore.collection('documents'), documentIds, transaction);
  return documents.filter((document) => document?.userId === userId);
}

export async function assertOwnDocuments({ firestore, user }, documentIds, transaction) {
  const documents = await listOwnedDocuments(firestore, { userId: user.id, documentIds }, transaction);
  if (documents.length < documentIds.length) {
    const message = `userId=${user.id} owns ${documents.length} of ${documentIds.length} documentIds`;
    throw createRefusal('failed-precondition', 'ATTACHMENT_NOT_FOUND', message, { field: 'documentIds' });
  }
}
