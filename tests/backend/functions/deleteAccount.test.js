import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';

import { DAY_MS } from '../../../functions/domain/amsterdamTime.js';
import { DELETED_USER_NAME } from '../../../functions/src/privacy/eraseAccount.js';
import { buildRegistration, callSignedOut, listAuthUserIds, storeInvite } from '../../support/accounts.js';
import { assertRefusal } from '../../support/assertions.js';
import { backend, callFunction, runSchedule } from '../../support/backend.js';
import { createDocument } from '../../support/documents.js';
import {
  createMember,
  createOrganisation,
  createUser,
  findRecords,
  readRecord,
  updateRecord,
} from '../../support/factories.js';
import { callAsCoordinator, createInvoice, createInvoicingSetup } from '../../support/invoices.js';
import { createActiveUser, dumpDocuments } from '../../support/privacy.js';

function deleteAccount(user, requestFields) {
  return callFunction(user, 'deleteAccount', {}, requestFields);
}

async function assertDeleted(user) {
  assert.equal(await readRecord(`users/${user.id}`), null);
  assert.deepEqual(await listAuthUserIds([user.email]), []);
}

/** Runs `deleteAccount` while `target[methodName]` throws. */
async function interruptDeletion(testContext, user, target, methodName) {
  const failingMethod = testContext.mock.method(target, methodName, () => {
    throw new Error('Injected fault');
  });
  await assert.rejects(deleteAccount(user), /Injected fault/);
  failingMethod.mock.restore();
}

function createCoordinator(organisation, fields) {
  return createMember(organisation, { role: 'coordinator' }, fields);
}

describe('after the deletion of an active account', () => {
  let setup;
  let documents;

  function listCollectionsContaining(...values) {
    const matches = documents.filter(({ text }) => values.some((value) => text.includes(value)));
    return [...new Set(matches.map(({ path }) => path.split('/')[0]))].sort();
  }

  before(async () => {
    setup = await createActiveUser();
    await storeInvite(await createUser(), { email: setup.user.email });
    await deleteAccount(setup.user);
    documents = await dumpDocuments();
  });

  test('the name, e-mail address and register number occur only in invoices', () => {
    const { name, email, registerNumber } = setup.user;

    assert.deepEqual(listCollectionsContaining(name, email, registerNumber), ['invoices']);
  });

  test("the user's id occurs only in collections that other people keep", () => {
    assert.deepEqual(listCollectionsContaining(setup.user.id), [
      'auditLog',
      'chatThreads',
      'invites',
      'invoices',
      'notifications',
      'responses',
      'rosterEntries',
      'shifts',
      'users',
    ]);
  });

  test('the user document and the Auth account are gone', () => assertDeleted(setup.user));

  test('the inbox is empty', async () => {
    assert.deepEqual(await findRecords('notifications', { userId: setup.user.id }), []);
  });

  test('an issued invoice is unchanged', async () => {
    assert.deepEqual(await readRecord(`invoices/${setup.invoice.id}`), setup.invoice);
  });

  test("the user's posted shift is cancelled", async () => {
    assert.equal((await readRecord(`shifts/${setup.postedShift.id}`)).status, 'cancelled');
  });

  test('the shift that the user was matched to is open again', async () => {
    assert.equal((await readRecord(`shifts/${setup.matchedShift.id}`)).status, 'open');
  });

  test("the user's future roster entry is vacant", async () => {
    assert.equal((await readRecord(`rosterEntries/${setup.entry.id}`)).userId, null);
  });

  test('the chat shows an anonymous name', async () => {
    assert.equal((await readRecord(`chatThreads/${setup.threadId}`)).memberNames[setup.user.id], DELETED_USER_NAME);
  });

  test('the e-mail address and register number can register again', async () => {
    const { email, registerNumber } = setup.user;
    const invite = await storeInvite(await createUser());

    await callSignedOut('redeemInvite', buildRegistration(invite, { email, registerNumber }));

    assert.equal((await findRecords('users', { email, registerNumber })).length, 1);
  });
});

test('a chat is deleted with its last member', async () => {
  const [user, colleague] = await Promise.all([createUser(), createUser()]);
  const { threadId } = await callFunction(user, 'openThread', { userId: colleague.id });
  await deleteAccount(colleague);

  await deleteAccount(user);

  assert.equal(await readRecord(`chatThreads/${threadId}`), null);
});

test('a chat is deleted while the deletion of its other member is in progress', async () => {
  const [user, colleague] = await Promise.all([createUser(), createUser()]);
  const { threadId } = await callFunction(user, 'openThread', { userId: colleague.id });
  await updateRecord(`users/${colleague.id}`, { status: 'suspended', deletionStartedAt: new Date() });

  await deleteAccount(user);

  assert.equal(await readRecord(`chatThreads/${threadId}`), null);
});

test('paying the invoice of a deleted account leaves its inbox empty', async () => {
  const setup = await createInvoicingSetup();
  const invoice = await createInvoice(setup);
  await deleteAccount(setup.member);

  await callAsCoordinator(setup, 'markInvoicesPaid', { invoiceIds: [invoice.id] });

  assert.deepEqual(await findRecords('notifications', { userId: setup.member.id }), []);
});

test('deleteAccount refuses a sign-in that is over five minutes old', async () => {
  const user = await createUser();
  const auth = { uid: user.id, token: { auth_time: Date.now() / 1000 - 301 } };

  await assertRefusal(deleteAccount(user, { auth }), 'RECENT_SIGN_IN_REQUIRED');
});

test('the last coordinator is refused and keeps their account', async () => {
  const user = await createCoordinator(await createOrganisation());

  await assertRefusal(deleteAccount(user), 'LAST_COORDINATOR');

  assert.equal((await readRecord(`users/${user.id}`)).status, 'verified');
});

test('only one of two coordinators who delete their accounts simultaneously succeeds', async () => {
  const organisation = await createOrganisation();
  const users = await Promise.all([createCoordinator(organisation), createCoordinator(organisation)]);

  const results = await Promise.allSettled(users.map((user) => deleteAccount(user)));

  assert.deepEqual(results.map((result) => result.status).sort(), ['fulfilled', 'rejected']);
});

test('a suspended coordinator can delete their account without a successor', async () => {
  const user = await createCoordinator(await createOrganisation(), { status: 'suspended' });

  await deleteAccount(user);

  await assertDeleted(user);
});

for (const [stepName, target, methodName] of [
  ['erasing data', backend.firestore, 'batch'],
  ['deleting the Auth account', backend.auth, 'deleteUser'],
]) {
  test(`deleteAccount can be repeated after failing at ${stepName}`, async (testContext) => {
    const user = await createUser();
    await createDocument(user);
    await interruptDeletion(testContext, user, target, methodName);

    await deleteAccount(user);

    await assertDeleted(user);
    assert.deepEqual(await findRecords('files', { userId: user.id }), []);
  });
}

test('finishAccountDeletions finishes an interrupted deletion', async (testContext) => {
  const user = await createUser();
  await interruptDeletion(testContext, user, backend.auth, 'deleteUser');

  await runSchedule('finishAccountDeletions', Date.now() + DAY_MS);

  await assertDeleted(user);
});

test('finishAccountDeletions erases the other accounts when one fails', async (testContext) => {
  const [failingUser, user] = await Promise.all(
    [1, 2].map((instant) => createUser({ status: 'suspended', deletionStartedAt: new Date(instant) })),
  );
  const deleteUser = backend.auth.deleteUser.bind(backend.auth);
  testContext.mock.method(backend.auth, 'deleteUser', (userId) =>
    userId === failingUser.id ? Promise.reject(new Error('Injected fault')) : deleteUser(userId),
  );

  await assert.rejects(runSchedule('finishAccountDeletions'), /failed for 1 of 2/);

  await assertDeleted(user);
});

test('finishAccountDeletions keeps an account that is only suspended', async () => {
  const user = await createUser({ status: 'suspended' });

  await runSchedule('finishAccountDeletions', Date.now() + DAY_MS);

  assert.notEqual(await readRecord(`users/${user.id}`), null);
});
