import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

import { MAX_DOCUMENT_COUNT, MAX_DOCUMENT_VERSION_COUNT, MAX_FILE_BYTES } from '../../../functions/domain/limits.js';
import { assertRefusal } from '../../support/assertions.js';
import { callFunction } from '../../support/backend.js';
import { buildPdfFile, countFileChunks, createDocument } from '../../support/documents.js';
import { createUser, findRecords, readRecord, storeRecords } from '../../support/factories.js';

function uploadDocument(user, fields) {
  return callFunction(user, 'uploadDocument', { kind: 'vog', title: 'VOG', file: buildPdfFile(), ...fields });
}

test('a 10 MB PDF comes back byte for byte', async () => {
  const user = await createUser();
  const file = buildPdfFile(MAX_FILE_BYTES);

  const downloadedFile = await callFunction(user, 'downloadDocument', await uploadDocument(user, { file }));

  assert.ok(downloadedFile.base64 === file.base64, 'The downloaded bytes differ from the uploaded bytes');
});

test('an earlier version stays readable after a new upload', async () => {
  const user = await createUser();
  const file = buildPdfFile();
  const { documentId } = await uploadDocument(user, { file });

  await uploadDocument(user, { documentId });

  assert.equal((await callFunction(user, 'downloadDocument', { documentId, version: 1 })).base64, file.base64);
});

test('two simultaneous uploads become versions 2 and 3', async () => {
  const user = await createUser();
  const { id: documentId } = await createDocument(user);

  const results = await Promise.all([uploadDocument(user, { documentId }), uploadDocument(user, { documentId })]);

  assert.deepEqual(results.map((result) => result.version).sort(), [2, 3]);
});

test('a repeated request stores one file', async () => {
  const user = await createUser();

  await uploadDocument(user, { requestId: 'first' });
  await uploadDocument(user, { requestId: 'first' });

  assert.equal((await findRecords('files', { userId: user.id })).length, 1);
});

test('a new version replaces the expiry date', async () => {
  const user = await createUser();
  const document = await createDocument(user, { expiresOn: '2027-02-28' });

  await uploadDocument(user, { documentId: document.id, expiresOn: '2028-02-29' });

  assert.equal((await readRecord(`documents/${document.id}`)).expiresOn, '2028-02-29');
});

test('a new version cannot change the kind, which decides who may read it', async () => {
  const user = await createUser();
  const document = await createDocument(user, { kind: 'register_proof' });

  await uploadDocument(user, { documentId: document.id, kind: 'other' });

  assert.equal((await readRecord(`documents/${document.id}`)).kind, 'register_proof');
});

test('the stored type comes from the bytes, not from the declared mime', async () => {
  const file = { mime: 'application/pdf', base64: readFileSync('assets/logo.png', 'base64') };

  const { documentId } = await uploadDocument(await createUser(), { file });

  assert.equal((await readRecord(`documents/${documentId}/versions/1`)).mime, 'image/png');
});

for (const [description, base64, expectedReason] of [
  ['one byte over 10 MB', buildPdfFile(MAX_FILE_BYTES + 1).base64, 'FILE_TOO_LARGE'],
  ['an empty file', '', 'FILE_EMPTY'],
  ['text declared as a PDF', btoa('Dit is gewone tekst.'), 'FILE_TYPE_UNSUPPORTED'],
  ['a single byte', btoa('%'), 'FILE_TYPE_UNSUPPORTED'],
  ['a GIF', btoa('GIF89a, and so on'), 'FILE_TYPE_UNSUPPORTED'],
  ['a truncated PNG', btoa('\x89PNG\r\n\x1a\n'), 'FILE_TYPE_UNSUPPORTED'],
  ['a truncated ZIP archive', btoa('PK\x03\x04'), 'FILE_TYPE_UNSUPPORTED'],
  ['malformed base64', `${btoa('%PDF-1.4\n')}****`, 'FILE_UNREADABLE'],
]) {
  test(`${description} is refused with ${expectedReason} before anything is stored`, async () => {
    const user = await createUser();

    await assertRefusal(uploadDocument(user, { file: { mime: 'application/pdf', base64 } }), expectedReason);

    assert.deepEqual(await findRecords('files', { userId: user.id }), []);
  });
}

test("an upload to another user's document is refused and leaves no chunks", async () => {
  const document = await createDocument(await createUser());
  const initialChunkCount = await countFileChunks();

  await assertRefusal(uploadDocument(await createUser(), { documentId: document.id }), 'DOCUMENT_NOT_FOUND');

  assert.equal(await countFileChunks(), initialChunkCount);
});

test('the 51st version is refused', async () => {
  const user = await createUser();
  const document = await createDocument(user, { currentVersion: MAX_DOCUMENT_VERSION_COUNT });

  await assertRefusal(uploadDocument(user, { documentId: document.id }), 'TOO_MANY_VERSIONS');
});

test('the 51st document is refused', async () => {
  const user = await createUser();
  await storeRecords('documents', Array(MAX_DOCUMENT_COUNT).fill({ userId: user.id }));

  await assertRefusal(uploadDocument(user), 'TOO_MANY_DOCUMENTS');
});

test('a pending user can upload', async () => {
  assert.equal((await uploadDocument(await createUser({ status: 'pending' }))).version, 1);
});

test('a suspended user cannot upload', async () => {
  await assertRefusal(uploadDocument(await createUser({ status: 'suspended' })), 'ACCOUNT_NOT_VERIFIED');
});
