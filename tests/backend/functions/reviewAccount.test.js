import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createVerifier } from '../../support/accounts.js';
import { assertRefusal } from '../../support/assertions.js';
import { backend, callFunction } from '../../support/backend.js';
import { createPoster, createShift, createUser, findRecords, readRecord } from '../../support/factories.js';
import { listNotificationKinds } from '../../support/organisations.js';

const verifier = await createVerifier();

function reviewAccount(user, status, fields = {}) {
  return callFunction(verifier, 'reviewAccount', { userId: user.id, status, reason: 'Onleesbaar', ...fields });
}

for (const [initialStatus, status, expectedKind] of [
  ['pending', 'verified', 'account_approved'],
  ['pending', 'rejected', 'account_rejected'],
  ['verified', 'suspended', 'account_suspended'],
  ['suspended', 'verified', 'account_reinstated'],
]) {
  test(`a ${initialStatus} account can become ${status}`, async () => {
    const user = await createUser({ status: initialStatus });

    await reviewAccount(user, status);

    assert.equal((await readRecord(`users/${user.id}`)).status, status);
  });

  test(`a ${initialStatus} user is notified of becoming ${status}`, async () => {
    const user = await createUser({ status: initialStatus });

    await reviewAccount(user, status);

    assert.deepEqual(await listNotificationKinds(user), [expectedKind]);
  });
}

for (const [initialStatus, status] of [
  ['pending', 'suspended'],
  ['rejected', 'verified'],
  ['verified', 'rejected'],
  ['suspended', 'rejected'],
]) {
  test(`a ${initialStatus} account cannot become ${status}`, async () => {
    await assertRefusal(reviewAccount(await createUser({ status: initialStatus }), status), 'ACCOUNT_CHANGED');
  });
}

test('approval sets the status claim', async () => {
  const user = await createUser({ status: 'pending' });

  await reviewAccount(user, 'verified');

  assert.deepEqual((await backend.auth.getUser(user.id)).customClaims, { status: 'verified' });
});

test('approval notifies the inviter', async () => {
  const inviter = await createPoster();

  await reviewAccount(await createUser({ status: 'pending', invitedBy: inviter.id }), 'verified');

  assert.deepEqual(await listNotificationKinds(inviter), ['invitee_approved']);
});

test('a rejection needs a reason', async () => {
  const user = await createUser({ status: 'pending' });

  await assertRefusal(reviewAccount(user, 'rejected', { reason: ' ' }), 'VALUE_REQUIRED');
});

test('the audit log records a decision with ids only', async () => {
  const user = await createUser({ status: 'pending' });

  await reviewAccount(user, 'rejected');

  const [{ id, createdAt, ...entry }] = await findRecords('auditLog', { userId: user.id });
  assert.deepEqual(entry, { action: 'account_rejected', userId: user.id, actorId: verifier.id });
});

test('a repeated decision is logged once', async () => {
  const user = await createUser({ status: 'pending' });
  await reviewAccount(user, 'verified', { revision: 0 });

  await reviewAccount(user, 'verified', { revision: 0 });

  assert.equal((await findRecords('auditLog', { userId: user.id })).length, 1);
});

test('a decision on details that have changed since is refused', async () => {
  const user = await createUser({ status: 'pending' });
  await callFunction(verifier, 'correctAccount', { userId: user.id, name: 'Iris Vermeulen' });

  await assertRefusal(reviewAccount(user, 'verified', { revision: user.revision }), 'ACCOUNT_CHANGED');
});

test('a verifier cannot review their own account', () =>
  assertRefusal(reviewAccount(verifier, 'suspended'), 'OWN_ACCOUNT'));

test('an account whose deletion has started cannot be reinstated', async () => {
  const user = await createUser({ status: 'suspended', deletionStartedAt: new Date() });

  await assertRefusal(reviewAccount(user, 'verified'), 'ACCOUNT_NOT_FOUND');
});

for (const [description, status] of [
  ['a suspension', 'verified'],
  ['repeating an interrupted suspension', 'suspended'],
]) {
  test(`${description} cancels the user's upcoming shifts`, async () => {
    const poster = await createPoster({ status });
    const shift = await createShift(poster);

    await reviewAccount(poster, 'suspended');

    assert.equal((await readRecord(`shifts/${shift.id}`)).status, 'cancelled');
  });
}

test('a suspension request that is repeated after reinstatement releases nothing', async () => {
  const poster = await createPoster();
  await reviewAccount(poster, 'suspended', { requestId: 'suspension' });
  await reviewAccount(poster, 'verified');
  const shift = await createShift(poster);

  await reviewAccount(poster, 'suspended', { requestId: 'suspension' });

  assert.equal((await readRecord(`shifts/${shift.id}`)).status, 'open');
});

test("a suspended user's token is refused although its claim says verified", async () => {
  const user = await createUser();
  const auth = { uid: user.id, token: { status: 'verified' } };

  await reviewAccount(user, 'suspended');

  await assertRefusal(
    callFunction(user, 'createInvite', { email: 'tim@example.com' }, { auth }),
    'ACCOUNT_NOT_VERIFIED',
  );
});
