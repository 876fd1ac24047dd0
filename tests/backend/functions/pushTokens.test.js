import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertRefusal } from '../../support/assertions.js';
import { callFunction } from '../../support/backend.js';
import { createUser, generateTestId, readRecord } from '../../support/factories.js';

async function readPushToken(user) {
  return (await readRecord(`users/${user.id}`)).pushToken;
}

test('a pending user can set a token, to hear of their approval', async () => {
  const user = await createUser({ status: 'pending' });

  await callFunction(user, 'setPushToken', { token: 'ios:pending' });

  assert.equal(await readPushToken(user), 'ios:pending');
});

test('a token moves to the account that sets it last', async () => {
  const token = generateTestId();
  const [previousUser, nextUser] = await Promise.all([createUser({ pushToken: token }), createUser()]);

  await callFunction(nextUser, 'setPushToken', { token });

  assert.deepEqual([await readPushToken(previousUser), await readPushToken(nextUser)], [null, token]);
});

test('setting the same token again keeps it', async () => {
  const user = await createUser({ pushToken: generateTestId() });

  await callFunction(user, 'setPushToken', { token: user.pushToken });

  assert.equal(await readPushToken(user), user.pushToken);
});

test('setPushToken needs a sign-in', () =>
  assertRefusal(callFunction(null, 'setPushToken', { token: 'ios:token' }), 'NOT_SIGNED_IN'));

test('a signed-out phone releases its token', async () => {
  const user = await createUser({ pushToken: generateTestId() });

  await callFunction(null, 'releasePushToken', { userId: user.id, token: user.pushToken });

  assert.equal(await readPushToken(user), null);
});

test("releasing an old token keeps the token of the user's other phone", async () => {
  const user = await createUser({ pushToken: generateTestId() });

  await callFunction(null, 'releasePushToken', { userId: user.id, token: 'ios:old' });

  assert.equal(await readPushToken(user), user.pushToken);
});

test('releasing the token of a deleted account succeeds without recreating it', async () => {
  await callFunction(null, 'releasePushToken', { userId: 'deleted', token: 'ios:old' });

  assert.equal(await readRecord('users/deleted'), null);
});
