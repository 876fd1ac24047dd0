import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertRefusal } from '../../support/assertions.js';
import { callFunction } from '../../support/backend.js';
import { createDocument } from '../../support/documents.js';
import { createMembership, createOrganisation, createUser } from '../../support/factories.js';

function downloadDocument(user, document, version = 1) {
  return callFunction(user, 'downloadDocument', { documentId: document.id, version });
}

async function assertReadable(user, document) {
  assert.equal((await downloadDocument(user, document)).name, 'VOG.pdf');
}

function assertHidden(user, document) {
  return assertRefusal(downloadDocument(user, document), 'DOCUMENT_NOT_FOUND');
}

/** Returns a document attached to its owner's membership, and a coordinator of that organisation as `reader`. */
async function createAttachedDocument({ ownerMembership, readerMembership, readerFields } = {}) {
  const [organisation, owner, reader] = await Promise.all([
    createOrganisation(),
    createUser(),
    createUser(readerFields),
  ]);
  const document = await createDocument(owner);
  await createMembership(organisation, owner, { documentIds: [document.id], ...ownerMembership });
  await createMembership(organisation, reader, { role: 'coordinator', ...readerMembership });
  return { document, reader };
}

test("a colleague cannot read another user's register proof", async () => {
  await assertHidden(await createUser(), await createDocument(await createUser(), { kind: 'register_proof' }));
});

test('a verifier reads a register proof', async () => {
  const document = await createDocument(await createUser({ status: 'pending' }), { kind: 'register_proof' });

  await assertReadable(await createUser({ isVerifier: true }), document);
});

test('a verifier cannot read another kind of document', async () => {
  await assertHidden(await createUser({ isVerifier: true }), await createDocument(await createUser()));
});

for (const status of ['applied', 'accepted']) {
  test(`a coordinator reads a document attached to a membership with status ${status}`, async () => {
    const { document, reader } = await createAttachedDocument({ ownerMembership: { status } });

    await assertReadable(reader, document);
  });
}

for (const [description, options] of Object.entries({
  'a coordinator, once the application is rejected': { ownerMembership: { status: 'rejected' } },
  'a coordinator, once the owner has left': { ownerMembership: { status: 'left' } },
  'a coordinator, if it is not attached': { ownerMembership: { documentIds: [] } },
  'a fellow member': { readerMembership: { role: 'member' } },
  'a coordinator who has left': { readerMembership: { status: 'left' } },
  'a coordinator whose account is not verified': { readerFields: { status: 'rejected' } },
})) {
  test(`a member's document is hidden from ${description}`, async () => {
    const { document, reader } = await createAttachedDocument(options);

    await assertHidden(reader, document);
  });
}

test("a member's document is hidden from the coordinator of another organisation", async () => {
  const { document } = await createAttachedDocument();
  const { reader } = await createAttachedDocument();

  await assertHidden(reader, document);
});

test('a version that does not exist is refused', async () => {
  const user = await createUser();

  await assertRefusal(downloadDocument(user, await createDocument(user), 2), 'DOCUMENT_NOT_FOUND');
});
