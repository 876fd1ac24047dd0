import assert from 'node:assert/strict';
import { test } from 'node:test';

import { listFutureDates } from '../../support/alerts.js';
import { assertRefusal } from '../../support/assertions.js';
import { createPoster, createSeries, createShift, findRecords, getRelativeDate } from '../../support/factories.js';
import {
  createContestedShift,
  createMatch,
  findNotification,
  listIds,
  listSkipReasons,
  MORNING,
  readResponse,
  readShift,
  summariseInbox,
  updateShifts,
} from '../../support/planning.js';
import { assertFields } from '../../support/planningAssertions.js';

test('updateShifts changes the open shifts and skips the filled one', async () => {
  const { poster, shift: filledShift } = await createMatch();
  const openShifts = await createSeries(poster, listFutureDates(3));

  const result = await updateShifts(poster, [...openShifts, filledShift], { start: '09:00' });

  assert.deepEqual(result.skipped, [{ id: filledShift.id, reason: 'SHIFT_FILLED' }]);
  const changedShifts = await findRecords('shifts', { posterId: poster.id, start: '09:00' });
  assert.deepEqual(listIds(changedShifts).sort(), listIds(openShifts).sort());
});

test('updateShifts keeps every field that is not in changes', async () => {
  const poster = await createPoster();
  const { updatedAt, ...shift } = await readShift(await createShift(poster, { rateText: '€ 85', notes: 'Medicom' }));

  await updateShifts(poster, [shift], { start: '09:00' });

  assertFields(await readShift(shift), { ...shift, start: '09:00' });
});

test('updateShifts clears a blank rate', async () => {
  const poster = await createPoster();
  const shift = await createShift(poster, { rateText: '€ 85' });

  await updateShifts(poster, [shift], { rateText: ' ' });

  assert.equal((await readShift(shift)).rateText, null);
});

test('updateShifts writes nothing when the values are the same', async () => {
  const { poster, shift } = await createContestedShift();

  await updateShifts(poster, [shift], { start: shift.start });

  assert.equal((await readShift(shift)).updatedAt, shift.updatedAt.getTime());
});

test('updateShifts refuses empty changes', async () => {
  const poster = await createPoster();

  await assertRefusal(updateShifts(poster, [await createShift(poster)], {}), 'CHANGES_REQUIRED');
});

for (const [shiftFields, expectedReason] of [
  [{ end: '12:00' }, 'END_BEFORE_START'],
  [{ end: '13:00' }, 'END_EQUALS_START'],
  [{ status: 'cancelled' }, 'SHIFT_CANCELLED'],
  [{ date: getRelativeDate(-1) }, 'SHIFT_ENDED'],
  [{ posterId: 'other-poster' }, 'NOT_ALLOWED'],
]) {
  test(`updateShifts skips a shift with ${expectedReason}`, async () => {
    const poster = await createPoster();

    const result = await updateShifts(poster, [await createShift(poster, shiftFields)], { start: '13:00' });

    assert.deepEqual(listSkipReasons(result), [expectedReason]);
  });
}

test("lengthening a shift updates a response's summary and keeps its window", async () => {
  const { poster, shift, response } = await createContestedShift();

  await updateShifts(poster, [shift], { end: '18:00' });

  assertFields(await readResponse(response), { shift: { ...response.shift, end: '18:00' }, availTo: '17:00' });
});

test('lengthening a shift tells a full responder that the response is now partial', async () => {
  const { poster, locum, shift } = await createContestedShift();

  await updateShifts(poster, [shift], { end: '18:00' });

  assert.match((await findNotification(locum, 'shift_changed')).body, /now 08:00–18:00\. .* no longer covers/);
});

test('a response that is left without overlap is withdrawn', async () => {
  const { poster, shift, response } = await createContestedShift({ window: MORNING });

  await updateShifts(poster, [shift], { start: '12:00' });

  assert.equal((await readResponse(response)).status, 'withdrawn');
  assert.equal((await readShift(shift)).responseCount, 1);
});

test('responders are told the new rate', async () => {
  const { poster, locum, shift } = await createContestedShift();

  await updateShifts(poster, [shift], { rateText: '€ 95 per uur' });

  assert.match((await findNotification(locum, 'shift_changed')).body, /New rate: € 95 per uur/);
});

test('responders are not told of changed notes', async () => {
  const { poster, locum, shift } = await createContestedShift();

  await updateShifts(poster, [shift], { notes: 'Parkeren achter het pand' });

  assert.deepEqual(await summariseInbox(locum), []);
});
