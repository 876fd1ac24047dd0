import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getInstant } from '../../functions/domain/amsterdamTime.js';
import {
  findDateError,
  findTimesError,
  getDurationMinutes,
  hasEnded,
  hasOverlap,
  subtractPeriod,
} from '../../functions/domain/periods.js';

const DAY = { type: 'practice_day', date: '2027-07-05', start: '08:00', end: '17:00' };
const NIGHT = { type: 'night', date: '2027-07-05', start: '23:00', end: '08:00' };
const LATE_EVENING = { type: 'evening', date: '2027-07-05', start: '17:00', end: '00:00' };

for (const [period, expectedReason] of [
  [LATE_EVENING, null],
  [NIGHT, null],
  [{ ...DAY, start: '17:00', end: '08:00' }, 'END_BEFORE_START'],
  [{ ...DAY, end: '08:00' }, 'END_EQUALS_START'],
  [{ ...NIGHT, start: '08:00' }, 'END_EQUALS_START'],
]) {
  test(`findTimesError returns ${expectedReason} for ${period.type} ${period.start}–${period.end}`, () => {
    assert.equal(findTimesError(period), expectedReason);
  });
}

for (const [period, expectedMinutes] of [
  [LATE_EVENING, 420],
  [{ ...NIGHT, date: '2027-03-27' }, 480],
  [{ ...NIGHT, date: '2027-10-30' }, 600],
]) {
  test(`${period.start}–${period.end} on ${period.date} lasts ${expectedMinutes} minutes`, () => {
    assert.equal(getDurationMinutes(period), expectedMinutes);
  });
}

for (const [date, expectedReason] of [
  ['2027-07-04', 'DATE_IN_PAST'],
  ['2027-07-05', null],
  ['2029-07-05', null],
  ['2029-07-06', 'DATE_TOO_FAR_AHEAD'],
]) {
  test(`just after midnight on 2027-07-05, findDateError returns ${expectedReason} for ${date}`, () => {
    assert.equal(findDateError(date, getInstant('2027-07-05', '00:30')), expectedReason);
  });
}

test('periods that only touch do not overlap', () => {
  assert.equal(hasOverlap(DAY, { ...DAY, start: '17:00', end: '23:00' }), false);
});

test('periods that share one minute overlap', () => {
  assert.equal(hasOverlap(DAY, { ...DAY, start: '16:59', end: '23:00' }), true);
});

test('a night overlaps an early start on the next date', () => {
  assert.equal(hasOverlap(NIGHT, { date: '2027-07-06', start: '07:30', end: '12:00' }), true);
});

test('a night has not ended a minute before its end on the next date', () => {
  assert.equal(hasEnded(NIGHT, getInstant('2027-07-06', '07:59')), false);
});

test('subtractPeriod dates each part on the day it starts', () => {
  assert.deepEqual(subtractPeriod(NIGHT, { date: '2027-07-06', start: '00:00', end: '02:00' }), [
    { date: '2027-07-05', start: '23:00', end: '00:00' },
    { date: '2027-07-06', start: '02:00', end: '08:00' },
  ]);
});
