import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getInstant } from '../../../functions/domain/amsterdamTime.js';
import { listFutureDates } from '../../support/alerts.js';
import { assertRefusal } from '../../support/assertions.js';
import { callFunction, runAtInstant } from '../../support/backend.js';
import {
  createOrganisation,
  createPoster,
  createRosterEntry,
  createSeries,
  createShift,
  createUser,
  findRecords,
  getRelativeDate,
} from '../../support/factories.js';
import {
  createContestedShift,
  createMatch,
  EVENING_TIMES,
  listIds,
  listSkipReasons,
  MORNING,
  NIGHT_TIMES,
  readResponse,
  readShift,
  summariseInbox,
  updateShifts,
} from '../../support/planning.js';
import { assertFields } from '../../support/planningAssertions.js';

function respondToShifts(user, shifts, window) {
  const availability = window ? 'partial' : 'full';
  return callFunction(user, 'respondToShifts', { shiftIds: listIds(shifts), availability, ...window });
}

function withdrawResponse(user, shift) {
  return callFunction(user, 'withdrawResponse', { shiftId: shift.id });
}

test('respondToShifts counts the response on the shift', async () => {
  const shift = await createShift(await createPoster());

  await respondToShifts(await createUser(), [shift]);

  assert.equal((await readShift(shift)).responseCount, 1);
});

test('respondToShifts clamps the window to the shift', async () => {
  const shift = await createShift(await createPoster(), NIGHT_TIMES);

  await respondToShifts(await createUser(), [shift], { availFrom: '22:00', availTo: '03:00' });

  const [response] = await findRecords('responses', { shiftId: shift.id });
  assertFields(response, { availFrom: '23:00', availTo: '03:00' });
});

test('respondToShifts notifies the poster once for a series', async () => {
  const poster = await createPoster();

  await respondToShifts(await createUser(), await createSeries(poster, listFutureDates(3)));

  assert.deepEqual(await summariseInbox(poster), ['response_received:3']);
});

test("respondToShifts skips the caller's own shift", async () => {
  const poster = await createPoster();
  const shift = await createShift(poster);

  const { skipped } = await respondToShifts(poster, [shift]);

  assert.deepEqual(skipped, [{ id: shift.id, reason: 'OWN_SHIFT' }]);
});

test('respondToShifts skips a shift that ended before the nightly job ran', async () => {
  const shift = await createShift(await createPoster(), { date: getRelativeDate(-1) });

  assert.deepEqual(listSkipReasons(await respondToShifts(await createUser(), [shift])), ['SHIFT_NOT_OPEN']);
});

test('respondToShifts skips a window outside the shift', async () => {
  const shift = await createShift(await createPoster(), EVENING_TIMES);

  const result = await respondToShifts(await createUser(), [shift], MORNING);

  assert.deepEqual(listSkipReasons(result), ['WINDOW_OUTSIDE_SHIFT']);
});

test('respondToShifts skips a window that has ended in a running shift', async () => {
  const [shift, locum] = [await createShift(await createPoster()), await createUser()];

  const result = await runAtInstant(getInstant(shift.date, '13:00'), () => respondToShifts(locum, [shift], MORNING));

  assert.deepEqual(listSkipReasons(result), ['SHIFT_ALREADY_ENDED']);
});

for (const [start, expectedReasons] of [
  ['17:00', []],
  ['16:59', ['ALREADY_BOOKED']],
]) {
  test(`responding from ${start} after a match until 17:00 gives skip reasons [${expectedReasons}]`, async () => {
    const { poster, locum } = await createMatch();
    const shift = await createShift(poster, { ...EVENING_TIMES, start });

    assert.deepEqual(listSkipReasons(await respondToShifts(locum, [shift])), expectedReasons);
  });
}

for (const [status, expectedReasons] of [
  ['draft', []],
  ['published', ['ALREADY_BOOKED']],
]) {
  test(`responding during a ${status} roster entry gives skip reasons [${expectedReasons}]`, async () => {
    const locum = await createUser();
    await createRosterEntry(await createOrganisation(), locum, { status });
    const shift = await createShift(await createPoster(), EVENING_TIMES);

    assert.deepEqual(listSkipReasons(await respondToShifts(locum, [shift])), expectedReasons);
  });
}

test('respondToShifts skips a second response', async () => {
  const { locum, shift } = await createContestedShift();

  assert.deepEqual(listSkipReasons(await respondToShifts(locum, [shift])), ['ALREADY_RESPONDED']);
});

test('a withdrawn response that is sent again counts as the latest', async () => {
  const { locum, shift, response, otherResponse } = await createContestedShift();
  await withdrawResponse(locum, shift);

  await respondToShifts(locum, [shift]);

  assert.ok((await readResponse(response)).createdAt > otherResponse.createdAt.getTime());
});

test('a full response can be replaced after the shift was lengthened, and keeps its rank', async () => {
  const { poster, locum, shift, response } = await createContestedShift();
  await updateShifts(poster, [shift], { end: '18:00' });

  await respondToShifts(locum, [shift]);

  assertFields(await readResponse(response), { availTo: '18:00', createdAt: response.createdAt.getTime() });
  assert.equal((await readShift(shift)).responseCount, 2);
});

test('respondToShifts refuses a pending user', async () => {
  const shift = await createShift(await createPoster());

  await assertRefusal(respondToShifts(await createUser({ status: 'pending' }), [shift]), 'ACCOUNT_NOT_VERIFIED');
});

test('respondToShifts refuses staff', async () => {
  const shift = await createShift(await createPoster());

  await assertRefusal(respondToShifts(await createUser({ role: 'staff' }), [shift]), 'NOT_ALLOWED');
});

test('withdrawResponse removes the response from the count', async () => {
  const { locum, shift, response } = await createContestedShift();

  await withdrawResponse(locum, shift);

  assert.equal((await readResponse(response)).status, 'withdrawn');
  assert.equal((await readShift(shift)).responseCount, 1);
});

test('withdrawResponse refuses a matched response', async () => {
  const { locum, shift } = await createMatch();

  await assertRefusal(withdrawResponse(locum, shift), 'RESPONSE_MATCHED');
});

test('withdrawResponses skips a shift without a response of the caller', async () => {
  const { poster, locum, shift } = await createContestedShift();
  const otherShift = await createShift(poster);

  const result = await callFunction(locum, 'withdrawResponses', { shiftIds: [shift.id, otherShift.id] });

  assert.deepEqual(result, { shiftIds: [shift.id], skipped: [{ id: otherShift.id, reason: 'RESPONSE_NOT_FOUND' }] });
});
