import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createVerifier } from '../../support/accounts.js';
import { assertRefusal } from '../../support/assertions.js';
import { CALLABLE_NAMES, callFunction } from '../../support/backend.js';
import { createUser } from '../../support/factories.js';

const PUBLIC_CALLABLES = ['redeemInvite', 'releasePushToken', 'validateInviteCode'];
const SUSPENDED_CALLABLES = [
  'deleteAccount',
  'exportAccountData',
  'releasePushToken',
  'setPushToken',
  'validateInviteCode',
];
const UNVERIFIED_CALLABLES = [
  ...SUSPENDED_CALLABLES,
  'deleteDocument',
  'downloadDocument',
  'resubmitAccount',
  'uploadDocument',
];

/** Access is checked before input, so only a caller with access is told that `unknownField` is invalid. */
async function listAccessibleCallables(user) {
  const errors = await Promise.all(
    CALLABLE_NAMES.map((name) => callFunction(user, name, { unknownField: true }).catch((error) => error)),
  );
  return CALLABLE_NAMES.filter((_, index) => !['unauthenticated', 'permission-denied'].includes(errors[index].code));
}

for (const [description, user, expectedNames] of [
  ['a signed-out caller', null, PUBLIC_CALLABLES],
  ['an Auth account made without an invite', { id: 'uninvited' }, PUBLIC_CALLABLES],
  ['a pending user', await createUser({ status: 'pending' }), UNVERIFIED_CALLABLES],
  ['a rejected user', await createUser({ status: 'rejected' }), UNVERIFIED_CALLABLES],
  ['a suspended verifier', await createVerifier({ status: 'suspended' }), SUSPENDED_CALLABLES],
]) {
  test(`${description} can call only ${expectedNames.join(', ')}`, async () => {
    assert.deepEqual((await listAccessibleCallables(user)).toSorted(), expectedNames.toSorted());
  });
}

for (const name of ['listAccounts', 'getAccountReview', 'reviewAccount', 'correctAccount']) {
  test(`${name} refuses a verified GP who is no verifier`, async () => {
    await assertRefusal(callFunction(await createUser(), name), 'NOT_ALLOWED');
  });
}
