import assert from 'node:assert/strict';
import { test } from 'node:test';

import { DAY_MS } from '../../../functions/domain/amsterdamTime.js';
import { MAX_OPEN_INVITE_COUNT } from '../../../functions/domain/limits.js';
import { MAX_FAILED_ATTEMPT_COUNT, RATE_LIMIT_WINDOW_MS } from '../../../functions/src/accounts/limitFailedAttempts.js';
import { buildRegistration, callSignedOut, createVerifier, storeInvite } from '../../support/accounts.js';
import { assertRefusal } from '../../support/assertions.js';
import { callFunction, runAtInstant, runSchedule } from '../../support/backend.js';
import { createPoster, createUser, findRecords, generateTestId, readRecord } from '../../support/factories.js';

const NOW = Date.now();
const PAST_EXPIRY = { expiresAt: new Date(NOW - 1) };
const UNKNOWN_CODE = 'AAAAAAAA';

function createInvite(inviter, fields = {}) {
  return callFunction(inviter, 'createInvite', { email: 'tim@example.com', ...fields });
}

async function createInviterAtLimit(inviteFields) {
  const inviter = await createPoster();
  const invites = await Promise.all(
    Array.from({ length: MAX_OPEN_INVITE_COUNT }, () => storeInvite(inviter, inviteFields)),
  );
  return { inviter, invites };
}

function validateCode(code, forwardedFor) {
  return callSignedOut('validateInviteCode', { code }, forwardedFor);
}

/** Returns an address that has used up its failed attempts at `NOW`, and an open invite. */
async function createBlockedAddress() {
  const address = generateTestId();
  const failAttempts = () =>
    Array.from({ length: MAX_FAILED_ATTEMPT_COUNT }, () => validateCode(UNKNOWN_CODE, address));
  await runAtInstant(NOW, () => Promise.allSettled(failAttempts()));
  return { address, invite: await storeInvite(await createPoster()) };
}

test('createInvite returns a code of 8 unambiguous characters', async () => {
  const { code } = await createInvite(await createPoster());

  assert.match(code, /^[2-9A-HJKMNP-Z]{8}$/);
});

test('an invite expires after 14 days', async () => {
  const { code } = await createInvite(await createVerifier());

  const invite = await readRecord(`invites/${code}`);
  assert.equal(invite.expiresAt - invite.createdAt, 14 * DAY_MS);
});

test('a repeated createInvite request stores one invite', async () => {
  const inviter = await createPoster();
  await createInvite(inviter, { requestId: 'request' });

  await createInvite(inviter, { requestId: 'request' });

  assert.equal((await findRecords('invites', { inviterId: inviter.id })).length, 1);
});

for (const [fields, expectedReason] of [
  [{ role: 'staff' }, 'NOT_ALLOWED'],
  [{ status: 'pending' }, 'ACCOUNT_NOT_VERIFIED'],
  [{ status: 'rejected' }, 'ACCOUNT_NOT_VERIFIED'],
]) {
  test(`a user with ${JSON.stringify(fields)} cannot invite`, async () => {
    await assertRefusal(createInvite(await createUser(fields)), expectedReason);
  });
}

test('an eleventh open invite is refused', async () => {
  const { inviter } = await createInviterAtLimit();

  await assertRefusal(createInvite(inviter), 'TOO_MANY_INVITES');
});

for (const [description, inviteFields] of [
  ['expired', PAST_EXPIRY],
  ['used', { status: 'used' }],
]) {
  test(`${description} invites do not count towards the limit`, async () => {
    const { inviter } = await createInviterAtLimit(inviteFields);

    await assert.doesNotReject(createInvite(inviter));
  });
}

test('revoking an invite allows a new one at the limit', async () => {
  const { inviter, invites } = await createInviterAtLimit();

  await callFunction(inviter, 'revokeInvite', { code: invites[0].code });

  await assert.doesNotReject(createInvite(inviter));
});

test('a revoked code is no longer valid', async () => {
  const inviter = await createPoster();
  const { code } = await storeInvite(inviter);

  await callFunction(inviter, 'revokeInvite', { code });

  await assertRefusal(validateCode(code), 'INVITE_INVALID');
});

test("revokeInvite refuses another user's invite", async () => {
  const { code } = await storeInvite(await createPoster());

  await assertRefusal(callFunction(await createUser(), 'revokeInvite', { code }), 'INVITE_INVALID');
});

test('revokeInvite refuses a used invite', async () => {
  const inviter = await createPoster();
  const { code } = await storeInvite(inviter, { status: 'used' });

  await assertRefusal(callFunction(inviter, 'revokeInvite', { code }), 'INVITE_ALREADY_USED');
});

test('validateInviteCode reveals only the inviter and the expiry', async () => {
  const invite = await storeInvite(await createPoster());

  const result = await validateCode(invite.code.toLowerCase());

  assert.deepEqual(result, { inviterName: 'Marieke de Vries', expiresAt: invite.expiresAt.getTime() });
});

for (const [description, inviterFields, inviteFields] of [
  ['a used invite', {}, { status: 'used' }],
  ['an invite past its expiry', {}, PAST_EXPIRY],
  ['the invite of a suspended user', { status: 'suspended' }, {}],
]) {
  test(`validateInviteCode refuses ${description}`, async () => {
    const { code } = await storeInvite(await createPoster(inviterFields), inviteFields);

    await assertRefusal(validateCode(code), 'INVITE_INVALID');
  });
}

test('validateInviteCode refuses an unknown code', () => assertRefusal(validateCode(UNKNOWN_CODE), 'INVITE_INVALID'));

test('too many failed attempts block even a valid code', async () => {
  const { address, invite } = await createBlockedAddress();

  await assertRefusal(
    runAtInstant(NOW, () => validateCode(invite.code, address)),
    'TOO_MANY_ATTEMPTS',
  );
});

test('too many failed attempts block registration too', async () => {
  const { address, invite } = await createBlockedAddress();

  const registration = runAtInstant(NOW, () => callSignedOut('redeemInvite', buildRegistration(invite), address));

  await assertRefusal(registration, 'TOO_MANY_ATTEMPTS');
});

test('the rate limit ignores forwarded addresses that the client supplies', async () => {
  const { address, invite } = await createBlockedAddress();

  await assertRefusal(
    runAtInstant(NOW, () => validateCode(invite.code, `other, ${address}`)),
    'TOO_MANY_ATTEMPTS',
  );
});

test('the rate limit leaves other addresses alone', async () => {
  const { invite } = await createBlockedAddress();

  await assert.doesNotReject(runAtInstant(NOW, () => validateCode(invite.code)));
});

test('the rate limit ends with its window', async () => {
  const { address, invite } = await createBlockedAddress();

  await assert.doesNotReject(runAtInstant(NOW + RATE_LIMIT_WINDOW_MS, () => validateCode(invite.code, address)));
});

test('successful attempts do not count towards the rate limit', async () => {
  const { code } = await storeInvite(await createPoster());

  for (let attemptIndex = 0; attemptIndex <= MAX_FAILED_ATTEMPT_COUNT; attemptIndex += 1) {
    await assert.doesNotReject(validateCode(code, 'shared-address'));
  }
});

for (const [description, inviteFields, expectedStatus] of [
  ['an overdue invite', PAST_EXPIRY, 'expired'],
  ['a current invite', {}, 'open'],
  ['a used invite', { ...PAST_EXPIRY, status: 'used' }, 'used'],
]) {
  test(`after expireInvites, ${description} is ${expectedStatus}`, async () => {
    const { code } = await storeInvite(await createPoster(), inviteFields);

    await runSchedule('expireInvites');

    assert.equal((await readRecord(`invites/${code}`)).status, expectedStatus);
  });
}
