import { ACCESS } from '../../domain/access.js';
import { MAX_DOCUMENT_COUNT } from '../../domain/limits.js';
import { uploadDocumentSchema } from '../../domain/schemas/documents.js';
import { defineCallable } from '../infrastructure/defineCallable.js';
import { deleteFileIfUnreferenced, FILE_FUNCTION_OPTIONS } from '../infrastructure/fileStore.js';
import { createRefusal } from '../infrastructure/refusals.js';
import { runAction } from '../infrastructure/runAction.js';
import { requireOwnDocument } from './documentAccess.js';
import { addDocumentVersion, storeUpload } from './storeUpload.js';

async function assertBelowDocumentLimit({ firestore, user }, transaction) {
  const snapshot = await transaction.get(firestore.collection('documents').where('userId', '==', user.id).count());
  const documentCount = snapshot.data().count;
  if (documentCount >= MAX_DOCUMENT_COUNT) {
    const message = `userId=${user.id} has documentCount=${documentCount}`;
    throw createRefusal('failed-precondition', 'TOO_MANY_DOCUMENTS', message, { max: MAX_DOCUMENT_COUNT });
  }
}

/** Adds a version to `documentId`, or creates a document without one. Returns `{ documentId, version }`. */
export const uploadDocument = defineCallable({
  access: ACCESS.notSuspended,
  schema: uploadDocumentSchema,
  options: FILE_FUNCTION_OPTIONS,
  handleRequest: async (context, { documentId, file, ...details }) => {
    const userId = context.user.id;
    const storedFile = await storeUpload(context, { userId, file });
    try {
      return await runAction(context, async ({ transaction }) => {
        const document = documentId && (await requireOwnDocument(context, documentId, transaction));
        if (!document) {
          await assertBelowDocumentLimit(context, transaction);
        }
        return addDocumentVersion(context, { document, storedFile, userId, ...details }, transaction);
      });
    } finally {
      // A refused or repeated request has added no version.
      await deleteFileIfUnreferenced(context.firestore, storedFile);
    }
  },
});
