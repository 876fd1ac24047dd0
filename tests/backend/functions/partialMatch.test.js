import assert from 'node:assert/strict';
import { test } from 'node:test';

import { addDaysToDate } from '../../../functions/domain/dates.js';
import { callFunction } from '../../support/backend.js';
import { findRecords } from '../../support/factories.js';
import {
  AFTERNOON,
  cancelShifts,
  createContestedShift,
  createMatch,
  findNotification,
  matchResponse,
  MORNING,
  NIGHT_TIMES,
  readResponse,
  readShift,
  summariseInbox,
  undoMatch,
  updateShifts,
} from '../../support/planning.js';
import { assertFields } from '../../support/planningAssertions.js';

const MIDDAY = { availFrom: '10:00', availTo: '14:00' };

test('a partial match trims the shift to the covered window', async () => {
  const { shift } = await createMatch({ window: MORNING });

  assertFields(await readShift(shift), { status: 'filled', start: '08:00', end: '12:00' });
});

test('the parts before and after a partial match become an open series with the same terms', async () => {
  const { remainders } = await createMatch({ window: MIDDAY, shiftFields: { rateText: '€ 85' } });

  const commonFields = { status: 'open', rateText: '€ 85', seriesId: remainders[0].id, seriesSize: 2 };
  assertFields(remainders[0], { ...commonFields, start: '08:00', end: '10:00' });
  assertFields(remainders[1], { ...commonFields, start: '14:00', end: '17:00' });
});

test('a single remainder leaves the series of its shift', async () => {
  const { remainders } = await createMatch({ window: MORNING, shiftFields: { seriesId: 'series', seriesSize: 5 } });

  assertFields(remainders[0], { seriesId: null, seriesSize: 1 });
});

test('a remainder names its source shift and the period that was posted', async () => {
  const { shift, remainders } = await createMatch({ window: MORNING });

  const originalPeriod = { date: shift.date, start: '08:00', end: '17:00' };
  assertFields(remainders[0], { sourceShiftId: shift.id, originalPeriod });
});

test('each piece of a night takes the date that it starts on', async () => {
  const { shift, remainders } = await createMatch({
    window: { availFrom: '02:00', availTo: '06:00' },
    shiftFields: NIGHT_TIMES,
  });

  const dates = [remainders[0], await readShift(shift), remainders[1]].map((piece) => piece.date);
  assert.deepEqual(dates, [shift.date, addDaysToDate(shift.date, 1), addDaysToDate(shift.date, 1)]);
});

test('repostRemainder=false creates no remainder', async () => {
  const { poster, response } = await createContestedShift({ window: MORNING });

  await matchResponse(poster, response, { repostRemainder: false });

  assert.equal((await findRecords('shifts', { posterId: poster.id })).length, 1);
});

test('a response that overlaps the remainder is declined, and copied to it with its rank', async () => {
  const { otherResponse, remainders } = await createMatch({ window: MORNING, otherWindow: MIDDAY });

  const [copy] = await findRecords('responses', { shiftId: remainders[0].id, status: 'sent' });
  assertFields(copy, { availFrom: '12:00', availTo: '14:00', createdAt: otherResponse.createdAt.getTime() });
  assert.equal((await readResponse(otherResponse)).status, 'declined');
});

test('a response outside the remainder is not copied', async () => {
  const { remainders } = await createMatch({ window: MORNING, otherWindow: MORNING });

  assert.deepEqual(await findRecords('responses', { shiftId: remainders[0].id }), []);
});

test('matchResponses counts the carried responses', async () => {
  const { poster, response } = await createContestedShift({ window: MIDDAY });

  const { carriedResponseCount } = await callFunction(poster, 'matchResponses', { responseIds: [response.id] });

  assert.equal(carriedResponseCount, 2);
});

test('repeating a partial match after a lost reply returns the same remainder', async () => {
  const { poster, response } = await createContestedShift({ window: MORNING });
  const remainders = await matchResponse(poster, response, { requestId: 'request' });

  assert.deepEqual(await matchResponse(poster, response, { requestId: 'request' }), remainders);
});

test('undoing a partial match restores the times and cancels the remainder', async () => {
  const { poster, shift, remainders } = await createMatch({ window: MORNING });

  await undoMatch(poster, shift);

  assertFields(await readShift(shift), { status: 'open', end: '17:00', partialMatch: null, responseCount: 2 });
  assertFields(await readShift(remainders[0]), { status: 'cancelled', responseCount: 0 });
});

test('undoing a partial match tells a carried responder of the reopening, not of the cancelled remainder', async () => {
  const { poster, otherLocum, shift } = await createMatch({ window: MORNING });

  await undoMatch(poster, shift);

  assert.deepEqual(await summariseInbox(otherLocum), ['response_declined:1', 'shift_reopened:1']);
});

test('the poster is told the restored times when the locum undoes a partial match', async () => {
  const { poster, locum, shift } = await createMatch({ window: MORNING });

  await undoMatch(locum, shift);

  assert.match((await findNotification(poster, 'match_returned')).body, /08:00–17:00 is open again\.$/);
});

for (const [description, changeRemainder] of Object.entries({
  edited: (poster, remainder) => updateShifts(poster, [remainder], { rateText: '€ 95' }),
  cancelled: (poster, remainder) => cancelShifts(poster, [remainder]),
  filled: async (poster, remainder) =>
    matchResponse(poster, (await findRecords('responses', { shiftId: remainder.id }))[0]),
})) {
  test(`only the trimmed part reopens once the remainder was ${description}`, async () => {
    const { poster, shift, remainders } = await createMatch({ window: MORNING, otherWindow: AFTERNOON });
    await changeRemainder(poster, remainders[0]);
    const changedRemainder = await readShift(remainders[0]);

    await undoMatch(poster, shift);

    assertFields(await readShift(shift), { status: 'open', end: '12:00', responseCount: 1 });
    assert.deepEqual(await readShift(remainders[0]), changedRemainder);
  });
}

test('a locum who withdrew from the remainder does not return to the restored shift', async () => {
  const { poster, otherLocum, shift, otherResponse, remainders } = await createMatch({ window: MORNING });
  await callFunction(otherLocum, 'withdrawResponse', { shiftId: remainders[0].id });

  await undoMatch(poster, shift);

  assert.equal((await readResponse(otherResponse)).status, 'withdrawn');
});
