import '../../support/api/appProject.js';

import { deleteApp } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createEmulatorFirebase } from '../../../dev/emulatorFirebase.js';
import { TEST_PASSWORD } from '../../../dev/testLogins.js';
import { isRetryableError } from '../../../lib/api/errors.js';
import { changePassword, deleteAccount } from '../../../lib/api/privacy.js';
import { registerAccount } from '../../../lib/api/registration.js';
import { requestPasswordReset, signInUser } from '../../../lib/api/session.js';
import { buildRegistration, storeInvite } from '../../support/accounts.js';
import { getFunctionsAs, setNextCallFault } from '../../support/api/callableTransport.js';
import { createUser, findRecords, generateTestId } from '../../support/factories.js';

const PASSWORD_ERROR = { details: { reason: 'PASSWORD_INCORRECT' } };

async function createClient(context, user) {
  const firebase = createEmulatorFirebase({
    profile: 'test',
    persistence: inMemoryPersistence,
    appName: generateTestId(),
  });
  context.after(() => deleteApp(firebase.app));
  if (user) {
    await signInUser(firebase, { email: user.email, password: TEST_PASSWORD });
  }
  return { ...firebase, functions: getFunctionsAs(firebase.app, user) };
}

for (const fault of ['refusal', 'lostReply']) {
  test(`registerAccount signs in to one new account on a retry after fault=${fault}`, async (context) => {
    const firebase = await createClient(context, null);
    const input = buildRegistration(await storeInvite(await createUser()), { requestId: generateTestId() });
    setNextCallFault(fault);
    await assert.rejects(registerAccount(firebase, input), isRetryableError);

    await registerAccount(firebase, input);

    const userIds = (await findRecords('users', { email: input.email })).map((user) => user.id);
    assert.deepEqual(userIds, [firebase.auth.currentUser.uid]);
  });

  test(`deleteAccount succeeds and signs out on a retry after fault=${fault}`, async (context) => {
    const user = await createUser();
    const firebase = await createClient(context, user);
    const input = { userId: user.id, currentPassword: TEST_PASSWORD };
    setNextCallFault(fault);
    await assert.rejects(deleteAccount(firebase, input), isRetryableError);

    await deleteAccount(firebase, input);

    assert.equal(firebase.auth.currentUser, null);
  });
}

test('deleteAccount refuses a wrong password', async (context) => {
  const user = await createUser();
  const firebase = await createClient(context, user);

  await assert.rejects(deleteAccount(firebase, { userId: user.id, currentPassword: 'wrong' }), PASSWORD_ERROR);
});

test('changePassword succeeds on a retry of a change that was already applied', async (context) => {
  const firebase = await createClient(context, await createUser());
  const input = { currentPassword: TEST_PASSWORD, password: 'another password' };
  await changePassword(firebase, input);

  await assert.doesNotReject(changePassword(firebase, input));
});

test('changePassword refuses a wrong current password', async (context) => {
  const firebase = await createClient(context, await createUser());

  await assert.rejects(changePassword(firebase, { currentPassword: 'wrong', password: 'another one' }), PASSWORD_ERROR);
});

test('signInUser can be repeated', async (context) => {
  const user = await createUser();
  const firebase = await createClient(context, user);

  await signInUser(firebase, { email: user.email, password: TEST_PASSWORD });

  assert.equal(firebase.auth.currentUser.uid, user.id);
});

test('requestPasswordReset can be repeated', async (context) => {
  const firebase = await createClient(context, null);
  const input = { email: (await createUser()).email, language: 'nl' };
  await requestPasswordReset(firebase, input);

  await assert.doesNotReject(requestPasswordReset(firebase, input));
});
