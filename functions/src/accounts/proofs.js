import { getTranslator } from '../../locales/index.js';
import { addDocumentVersion, storeUpload } from '../documents/storeUpload.js';
import { deleteFileIfUnreferenced } from '../infrastructure/fileStore.js';
import { getRecord, listRecords } from '../infrastructure/records.js';

const PROOF_KIND = 'register_proof';

/** Returns the register proofs of `userId`, most recently uploaded first. */
export async function listProofs(firestore, userId, transaction) {
  const proofsQuery = firestore.collection('documents').where('userId', '==', userId).where('kind', '==', PROOF_KIND);
  const proofs = await listRecords(proofsQuery, transaction);
  return proofs.toSorted((left, right) => right.updatedAt - left.updatedAt);
}

async function getProofSummary(firestore, { id, title, currentVersion }) {
  const { version, mime, sizeBytes } = await getRecord(firestore.doc(`documents/${id}/versions/${currentVersion}`));
  return { documentId: id, title, version, mime, sizeBytes };
}

export async function listProofSummaries(firestore, userId) {
  const proofs = await listProofs(firestore, userId);
  return Promise.all(proofs.map((proof) => getProofSummary(firestore, proof)));
}

/** Stores the file `proof` and awaits `commitProof(storedFile)`. The file is deleted again unless that refers to it. */
export async function runWithStoredProof(context, { userId, proof }, commitProof) {
  const storedFile = await storeUpload(context, { userId, file: proof, field: 'proof' });
  try {
    return await commitProof(storedFile);
  } finally {
    await deleteFileIfUnreferenced(context.firestore, storedFile);
  }
}

/** Adds `storedFile` as the next version of `document`, or as a new proof of `account` without one. */
export function addProofVersion(context, { account, document, storedFile }, transaction) {
  const title = document?.title ?? getTranslator(account.locale)('accounts.proofTitle');
  addDocumentVersion(context, { document, storedFile, userId: account.id, kind: PROOF_KIND, title }, transaction);
}
