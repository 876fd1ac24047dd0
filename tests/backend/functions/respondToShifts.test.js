import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertRefusal } from '../../support/assertions.js';
import { callFunction } from '../../support/backend.js';
import { createPoster, createShift, createUser, readRecord } from '../../support/factories.js';

function respondInFull(user, shift) {
  return callFunction(user, 'respondToShifts', { shiftIds: [shift.id], availability: 'full' });
}

test('respondToShifts counts the response on the shift', async () => {
  const shift = await createShift(await createPoster());

  await respondInFull(await createUser(), shift);

  assert.equal((await readRecord(`shifts/${shift.id}`)).responseCount, 1);
});

test("respondToShifts skips the caller's own shift", async () => {
  const poster = await createPoster();
  const shift = await createShift(poster);

  const { skipped } = await respondInFull(poster, shift);

  assert.deepEqual(skipped, [{ id: shift.id, reason: 'OWN_SHIFT' }]);
});

test('respondToShifts refuses a pending user', async () => {
  const shift = await createShift(await createPoster());

  await assertRefusal(respondInFull(await createUser({ status: 'pending' }), shift), 'ACCOUNT_NOT_VERIFIED');
});
