import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  buildRegistration,
  callSignedOut,
  createVerifier,
  listAuthUserIds,
  storeInvite,
} from '../../support/accounts.js';
import { callFunction } from '../../support/backend.js';
import { createPoster, createUser, findRecords, generateRegisterNumber } from '../../support/factories.js';

const RACE_OPTIONS = { timeout: 180_000 };

async function assertOneAccountAfterRace(inviter, registrations) {
  await Promise.allSettled(registrations.map((registration) => callSignedOut('redeemInvite', registration)));

  const userIds = (await findRecords('users', { invitedBy: inviter.id })).map((user) => user.id);
  assert.equal(userIds.length, 1);
  assert.deepEqual(await listAuthUserIds(registrations.map((registration) => registration.email)), userIds);
}

test('twenty simultaneous registrations on one code give one account', RACE_OPTIONS, async () => {
  const inviter = await createPoster();
  const invite = await storeInvite(inviter);

  await assertOneAccountAfterRace(
    inviter,
    Array.from({ length: 20 }, () => buildRegistration(invite)),
  );
});

for (const [field, value] of [
  ['registerNumber', generateRegisterNumber()],
  ['email', 'shared@example.com'],
]) {
  test(`two simultaneous registrations with one ${field} give one account`, RACE_OPTIONS, async () => {
    const inviter = await createPoster();
    const invites = [await storeInvite(inviter), await storeInvite(inviter)];

    await assertOneAccountAfterRace(
      inviter,
      invites.map((invite) => buildRegistration(invite, { [field]: value })),
    );
  });
}

test('fifteen simultaneous invites give ten', RACE_OPTIONS, async () => {
  const inviter = await createPoster();

  await Promise.allSettled(
    Array.from({ length: 15 }, (_, index) =>
      callFunction(inviter, 'createInvite', { email: `gp${index}@example.com` }),
    ),
  );

  assert.equal((await findRecords('invites', { inviterId: inviter.id })).length, 10);
});

test('of a simultaneous approval and rejection, one is applied', RACE_OPTIONS, async () => {
  const verifier = await createVerifier();
  const { id: userId } = await createUser({ status: 'pending' });

  await Promise.allSettled([
    callFunction(verifier, 'reviewAccount', { userId, status: 'verified' }),
    callFunction(verifier, 'reviewAccount', { userId, status: 'rejected', reason: 'Onleesbaar' }),
  ]);

  assert.equal((await findRecords('auditLog', { userId })).length, 1);
});
