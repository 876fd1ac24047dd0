import { FieldValue } from 'firebase-admin/firestore';

import { ACCESS } from '../../domain/access.js';
import { deleteDocumentSchema } from '../../domain/schemas/documents.js';
import { listProofs } from '../accounts/proofs.js';
import { defineCallable } from '../infrastructure/defineCallable.js';
import { deleteFile, markFileUnreferenced } from '../infrastructure/fileStore.js';
import { listRecords } from '../infrastructure/records.js';
import { createRefusal } from '../infrastructure/refusals.js';
import { runAction } from '../infrastructure/runAction.js';
import { listAttachingMemberships, requireOwnDocument } from './documentAccess.js';

/** A verifier cannot review a pending account that has no register proof. */
async function assertNotRequiredForReview({ firestore, user }, document, transaction) {
  if (user.status !== 'pending' || document.kind !== 'register_proof') {
    return;
  }
  if ((await listProofs(firestore, user.id, transaction)).length === 1) {
    const message = `documentId=${document.id} is the only register proof of pending userId=${user.id}`;
    throw createRefusal('failed-precondition', 'PROOF_UNDER_REVIEW', message);
  }
}

/** Deletes a document with its versions and files, and detaches it from the owner's memberships. */
export const deleteDocument = defineCallable({
  access: ACCESS.notSuspended,
  schema: deleteDocumentSchema,
  handleRequest: async (context, { documentId }) => {
    const { firestore } = context;
    const reference = firestore.doc(`documents/${documentId}`);

    const deletedVersions = await runAction(context, async ({ transaction }) => {
      const document = await requireOwnDocument(context, documentId, transaction);
      await assertNotRequiredForReview(context, document, transaction);
      const [versions, memberships] = await Promise.all([
        listRecords(reference.collection('versions'), transaction),
        listAttachingMemberships(firestore, document, transaction),
      ]);

      transaction.delete(reference);
      for (const version of versions) {
        transaction.delete(reference.collection('versions').doc(version.id));
        markFileUnreferenced(context, version.fileKey, transaction);
      }
      for (const { id } of memberships) {
        transaction.update(firestore.doc(`memberships/${id}`), { documentIds: FieldValue.arrayRemove(documentId) });
      }
      return versions;
    });

    await Promise.all(deletedVersions.map((version) => deleteFile(firestore, version)));
    return { documentId };
  },
});
