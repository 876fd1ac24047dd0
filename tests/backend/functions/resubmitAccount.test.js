import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createVerifier } from '../../support/accounts.js';
import { assertRefusal } from '../../support/assertions.js';
import { callFunction } from '../../support/backend.js';
import { buildPdfFile, createDocument } from '../../support/documents.js';
import { createUser, findRecords, generateRegisterNumber, readRecord } from '../../support/factories.js';

async function createRejectedUser() {
  const user = await createUser({ status: 'rejected', rejectReason: 'Onleesbaar' });
  await createDocument(user, { kind: 'register_proof' });
  return user;
}

function resubmitAccount(user, fields = {}) {
  return callFunction(user, 'resubmitAccount', { name: user.name, registerNumber: user.registerNumber, ...fields });
}

test('a resubmitted account joins the end of the queue', async () => {
  const user = await createRejectedUser();
  await createUser({ status: 'pending' });

  await resubmitAccount(user);

  const { items } = await callFunction(await createVerifier(), 'listAccounts', { status: 'pending' });
  assert.equal(items.at(-1).id, user.id);
});

test('a resubmission clears the reason of the rejection', async () => {
  const user = await createRejectedUser();

  await resubmitAccount(user);

  assert.equal((await readRecord(`users/${user.id}`)).rejectReason, null);
});

test('a resubmission stores the corrected register number', async () => {
  const user = await createRejectedUser();
  const registerNumber = generateRegisterNumber();

  await resubmitAccount(user, { registerNumber });

  assert.equal((await readRecord(`users/${user.id}`)).registerNumber, registerNumber);
});

test('a new proof becomes the next version of the rejected one', async () => {
  const user = await createRejectedUser();

  await resubmitAccount(user, { proof: buildPdfFile() });

  const documents = await findRecords('documents', { userId: user.id });
  assert.deepEqual(
    documents.map((document) => document.currentVersion),
    [2],
  );
});

test('a repeated resubmission stores its proof once', async () => {
  const user = await createUser({ status: 'rejected' });
  const fields = { proof: buildPdfFile(), requestId: 'request' };
  await resubmitAccount(user, fields);

  await resubmitAccount(user, fields);

  assert.equal((await findRecords('files', { userId: user.id })).length, 1);
});

test('a user who has deleted their proof must send a new one', async () => {
  await assertRefusal(resubmitAccount(await createUser({ status: 'rejected' })), 'PROOF_REQUIRED');
});

test("a resubmission cannot take another account's register number", async () => {
  const { registerNumber } = await createUser();

  await assertRefusal(resubmitAccount(await createRejectedUser(), { registerNumber }), 'REGISTER_NUMBER_IN_USE');
});

for (const [status, expectedReason] of [
  ['pending', 'ACCOUNT_NOT_REJECTED'],
  ['verified', 'NOT_ALLOWED'],
  ['suspended', 'ACCOUNT_NOT_VERIFIED'],
]) {
  test(`a ${status} user cannot resubmit`, async () => {
    await assertRefusal(resubmitAccount(await createUser({ status })), expectedReason);
  });
}
