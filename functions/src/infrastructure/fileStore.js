// A file is a `files` document with its bytes in a `chunks` subcollection. `unreferencedAt` is set while no
// document version refers to it, which is how the remains of an interrupted upload or deletion are found.
import { getRecord, iteratePages } from './records.js';

// A Firestore document holds at most 1 MiB.
const CHUNK_BYTES = 900 * 1024;

/** Options for a function that holds a whole file in memory, several times over, for each request. */
export const FILE_FUNCTION_OPTIONS = { memory: '1GiB', concurrency: 3, timeoutSeconds: 180 };

function getFileReference(firestore, fileKey) {
  return firestore.collection('files').doc(fileKey);
}

function listChunkReferences(firestore, { fileKey, sizeBytes }) {
  const chunks = getFileReference(firestore, fileKey).collection('chunks');
  return Array.from({ length: Math.ceil(sizeBytes / CHUNK_BYTES) }, (_, index) => chunks.doc(String(index)));
}

/** Stores `bytes` as an unreferenced file of `userId`, and returns `{ fileKey, sizeBytes }`. */
export async function writeFile({ firestore, now }, { userId, bytes }) {
  const sizeBytes = bytes.length;
  const { id: fileKey } = await firestore.collection('files').add({ userId, sizeBytes, unreferencedAt: new Date(now) });
  // One commit for each chunk, because a whole file exceeds the size limit of a request.
  await Promise.all(
    listChunkReferences(firestore, { fileKey, sizeBytes }).map((reference, index) =>
      reference.set({ bytes: bytes.subarray(index * CHUNK_BYTES, (index + 1) * CHUNK_BYTES) }),
    ),
  );
  return { fileKey, sizeBytes };
}

/** Returns the bytes of `storedFile`, or null if it has been deleted. */
export async function readFile(firestore, storedFile) {
  const chunks = await Promise.all(listChunkReferences(firestore, storedFile).map((reference) => getRecord(reference)));
  return chunks.includes(null) ? null : Buffer.concat(chunks.map((chunk) => chunk.bytes));
}

export function markFileReferenced({ firestore }, fileKey, transaction) {
  transaction.update(getFileReference(firestore, fileKey), { unreferencedAt: null });
}

export function markFileUnreferenced({ firestore, now }, fileKey, transaction) {
  transaction.update(getFileReference(firestore, fileKey), { unreferencedAt: new Date(now) });
}

/** Uses one commit for each chunk too: Firestore counts deleted documents towards the 10 MiB limit of a commit. */
export async function deleteFile(firestore, storedFile) {
  await Promise.all(listChunkReferences(firestore, storedFile).map((reference) => reference.delete()));
  await getFileReference(firestore, storedFile.fileKey).delete();
}

export async function deleteFileIfUnreferenced(firestore, storedFile) {
  const file = await getRecord(getFileReference(firestore, storedFile.fileKey));
  if (file?.unreferencedAt) {
    await deleteFile(firestore, storedFile);
  }
}

async function deleteMatchingFiles(firestore, query) {
  for await (const files of iteratePages(query, 20)) {
    await Promise.all(files.map(({ id, sizeBytes }) => deleteFile(firestore, { fileKey: id, sizeBytes })));
  }
}

export function deleteFilesUnreferencedBefore(firestore, instant) {
  return deleteMatchingFiles(firestore, firestore.collection('files').where('unreferencedAt', '<', new Date(instant)));
}

export function deleteUserFiles(firestore, userId) {
  return deleteMatchingFiles(firestore, firestore.collection('files').where('userId', '==', userId));
}
