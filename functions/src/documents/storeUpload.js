import { fileTypeFromBuffer } from 'file-type';

import { countDecodedBytes, UPLOAD_MIMES } from '../../domain/files.js';
import { MAX_DOCUMENT_VERSION_COUNT } from '../../domain/limits.js';
import { markFileReferenced, writeFile } from '../infrastructure/fileStore.js';
import { createRefusal } from '../infrastructure/refusals.js';

/**
 * Checks the bytes of `file`, which has passed `fileSchema`, stores them and returns `{ fileKey, mime, sizeBytes }`.
 * A refusal names `field`. The file counts as orphaned until `addDocumentVersion` commits.
 */
export async function storeUpload(context, { userId, file, field = 'file' }) {
  const bytes = Buffer.from(file.base64, 'base64');
  // `Buffer.from` silently skips characters that are not base64.
  if (bytes.length !== countDecodedBytes(file.base64)) {
    throw createRefusal('invalid-argument', 'FILE_UNREADABLE', `${field}.base64 is malformed`, { field });
  }
  const mime = (await fileTypeFromBuffer(bytes))?.mime;
  if (!UPLOAD_MIMES.includes(mime)) {
    const message = `${field} has detected mime=${mime}, expected one of ${UPLOAD_MIMES}`;
    throw createRefusal('invalid-argument', 'FILE_TYPE_UNSUPPORTED', message, { field });
  }
  return { ...(await writeFile(context, { userId, bytes })), mime };
}

/**
 * Writes `storedFile` as the next version of `document`, a record read in `transaction`, or as version 1 of a new
 * document if there is none. An existing document keeps its `userId` and `kind`. Returns `{ documentId, version }`.
 */
export function addDocumentVersion(context, { document, storedFile, userId, kind, ...details }, transaction) {
  const version = (document?.currentVersion ?? 0) + 1;
  if (version > MAX_DOCUMENT_VERSION_COUNT) {
    const message = `documentId=${document.id} has currentVersion=${document.currentVersion}`;
    throw createRefusal('failed-precondition', 'TOO_MANY_VERSIONS', message, { max: MAX_DOCUMENT_VERSION_COUNT });
  }

  const documents = context.firestore.collection('documents');
  const reference = document ? documents.doc(document.id) : documents.doc();
  const uploadedAt = new Date(context.now);
  const changes = { ...details, currentVersion: version, updatedAt: uploadedAt };
  if (document) {
    transaction.update(reference, changes);
  } else {
    transaction.create(reference, { userId, kind, expiresOn: null, createdAt: uploadedAt, ...changes });
  }
  transaction.create(reference.collection('versions').doc(String(version)), {
    ...storedFile,
    documentId: reference.id,
    version,
    uploadedAt,
  });
  markFileReferenced(context, storedFile.fileKey, transaction);
  return { documentId: reference.id, version };
}
