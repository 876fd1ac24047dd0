import { WriteBatch } from 'firebase-admin/firestore';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { DAY_MS } from '../../../functions/domain/amsterdamTime.js';
import { MAX_FILE_BYTES } from '../../../functions/domain/limits.js';
import { deleteFile, readFile, writeFile } from '../../../functions/src/infrastructure/fileStore.js';
import { assertRefusal } from '../../support/assertions.js';
import { backend, callFunction, runSchedule } from '../../support/backend.js';
import { buildPdfFile, countFileChunks, createDocument } from '../../support/documents.js';
import { createMembership, createOrganisation, createUser, findRecords, readRecord } from '../../support/factories.js';

function deleteDocument(user, document, fields) {
  return callFunction(user, 'deleteDocument', { documentId: document.id, ...fields });
}

function writeUnreferencedFile() {
  return writeFile({ firestore: backend.firestore, now: Date.now() }, { userId: 'owner', bytes: Buffer.from('bytes') });
}

test('deleteDocument removes the document with its versions and bytes', async () => {
  const initialChunkCount = await countFileChunks();
  const user = await createUser();
  const document = await createDocument(user);

  await deleteDocument(user, document);

  assert.equal(await readRecord(`documents/${document.id}`), null);
  assert.deepEqual(await findRecords(`documents/${document.id}/versions`), []);
  assert.equal(await countFileChunks(), initialChunkCount);
});

test('deleteDocument detaches the document from a membership', async () => {
  const user = await createUser();
  const document = await createDocument(user);
  const membership = await createMembership(await createOrganisation(), user, { documentIds: [document.id, 'other'] });

  await deleteDocument(user, document);

  assert.deepEqual((await readRecord(`memberships/${membership.id}`)).documentIds, ['other']);
});

test('a repeated deleteDocument request succeeds', async () => {
  const user = await createUser();
  const document = await createDocument(user);
  await deleteDocument(user, document, { requestId: 'first' });

  assert.deepEqual(await deleteDocument(user, document, { requestId: 'first' }), { documentId: document.id });
});

test("a verifier cannot delete a user's register proof", async () => {
  const document = await createDocument(await createUser(), { kind: 'register_proof' });

  await assertRefusal(deleteDocument(await createUser({ isVerifier: true }), document), 'DOCUMENT_NOT_FOUND');
});

test('a pending user cannot delete their only register proof', async () => {
  const user = await createUser({ status: 'pending' });
  const document = await createDocument(user, { kind: 'register_proof' });

  await assertRefusal(deleteDocument(user, document), 'PROOF_UNDER_REVIEW');
});

test('deleteOrphanedFiles deletes what an interrupted upload left', async () => {
  const storedFile = await writeUnreferencedFile();

  await runSchedule('deleteOrphanedFiles', Date.now() + DAY_MS);

  assert.equal(await readFile(backend.firestore, storedFile), null);
});

test('deleteOrphanedFiles keeps an upload in progress', async () => {
  const storedFile = await writeUnreferencedFile();

  await runSchedule('deleteOrphanedFiles');

  assert.equal(String(await readFile(backend.firestore, storedFile)), 'bytes');
});

test('deleteOrphanedFiles keeps the file of a document', async () => {
  const user = await createUser();
  const file = buildPdfFile();
  const result = await callFunction(user, 'uploadDocument', { kind: 'vog', title: 'VOG', file });

  await runSchedule('deleteOrphanedFiles', Date.now() + DAY_MS);

  assert.equal((await callFunction(user, 'downloadDocument', result)).base64, file.base64);
});

test('no commit deletes a whole 10 MB file, which would exceed the limit outside the emulator', async (testContext) => {
  const deleteSpy = testContext.mock.method(WriteBatch.prototype, 'delete');

  await deleteFile(backend.firestore, { fileKey: 'large', sizeBytes: MAX_FILE_BYTES });

  const batches = new Set(deleteSpy.mock.calls.map((call) => call.this));
  assert.deepEqual(
    { deleteCount: deleteSpy.mock.callCount(), commitCount: batches.size },
    { deleteCount: 13, commitCount: 13 },
  );
});
