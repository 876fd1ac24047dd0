import { markFileReferenced, writeFile } from '../functions/src/infrastructure/fileStore.js';

/** Stores a ready-made document and returns its record. Each of `versions` is `{ mime, bytes, uploadedAt }`. */
export async function storeDocument({ firestore }, { id, versions, ...fields }) {
  const context = { firestore, now: Date.now() };
  const document = {
    expiresOn: null,
    currentVersion: versions.length,
    createdAt: versions[0].uploadedAt,
    updatedAt: versions.at(-1).uploadedAt,
    ...fields,
  };
  const batch = firestore.batch();
  batch.set(firestore.doc(`documents/${id}`), document);
  for (const [index, { bytes, ...versionFields }] of versions.entries()) {
    const version = index + 1;
    const storedFile = await writeFile(context, { userId: fields.userId, bytes });
    const reference = firestore.doc(`documents/${id}/versions/${version}`);
    batch.set(reference, { ...storedFile, ...versionFields, documentId: id, version });
    markFileReferenced(context, storedFile.fileKey, batch);
  }
  await batch.commit();
  return { ...document, id };
}
