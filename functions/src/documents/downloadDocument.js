import { ACCESS } from '../../domain/access.js';
import { appendExtension } from '../../domain/files.js';
import { downloadDocumentSchema } from '../../domain/schemas/documents.js';
import { defineCallable } from '../infrastructure/defineCallable.js';
import { FILE_FUNCTION_OPTIONS, readFile } from '../infrastructure/fileStore.js';
import { getRecord } from '../infrastructure/records.js';
import { canReadDocument, createDocumentRefusal } from './documentAccess.js';

/** Returns `{ name, mime, base64, sizeBytes, title, uploadedAt }`. */
export const downloadDocument = defineCallable({
  access: ACCESS.notSuspended,
  schema: downloadDocumentSchema,
  options: FILE_FUNCTION_OPTIONS,
  handleRequest: async (context, { documentId, version }) => {
    const { firestore } = context;
    const [document, storedVersion] = await Promise.all([
      getRecord(firestore.doc(`documents/${documentId}`)),
      getRecord(firestore.doc(`documents/${documentId}/versions/${version}`)),
    ]);
    const isReadable = document && storedVersion && (await canReadDocument(context, document));
    const bytes = isReadable ? await readFile(firestore, storedVersion) : null;
    if (!bytes) {
      throw createDocumentRefusal(context, documentId);
    }
    const { title } = document;
    const { mime, sizeBytes, uploadedAt } = storedVersion;
    return { name: appendExtension(title, mime), mime, base64: bytes.toString('base64'), sizeBytes, title, uploadedAt };
  },
});
