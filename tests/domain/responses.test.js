import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getDurationMinutes } from '../../functions/domain/periods.js';
import { getCoverage, rankCandidates, resolveResponseWindow } from '../../functions/domain/responses.js';

const DAY = { type: 'practice_day', date: '2027-07-05', start: '08:00', end: '17:00' };
const NIGHT = { type: 'night', date: '2027-07-05', start: '23:00', end: '08:00' };

function resolvePartialWindow(shift, availFrom, availTo) {
  return resolveResponseWindow(shift, { availability: 'partial', availFrom, availTo });
}

function createDayResponse(id, availTo, createdAt) {
  return { id, availDate: DAY.date, availFrom: '08:00', availTo, createdAt };
}

for (const [availFrom, availTo] of [
  ['02:00', '06:00'],
  ['22:00', '03:00'],
]) {
  test(`${availFrom}–${availTo} covers 240 minutes of a night from 23:00 to 08:00`, () => {
    assert.equal(getDurationMinutes(resolvePartialWindow(NIGHT, availFrom, availTo)), 240);
  });
}

test('a window outside the shift does not resolve', () => {
  assert.equal(resolvePartialWindow(NIGHT, '09:00', '12:00'), null);
});

test('a reversed window does not resolve for a practice day', () => {
  assert.equal(resolvePartialWindow(DAY, '13:00', '09:00'), null);
});

test('a full response counts as partial once the shift is lengthened', () => {
  assert.equal(getCoverage(createDayResponse('full', '17:00', 0), { ...DAY, end: '18:00' }).hasFullCoverage, false);
});

test('rankCandidates orders by full coverage, covered minutes and earliest response', () => {
  const responses = [
    createDayResponse('short', '10:00', 1),
    createDayResponse('lateFull', '17:00', 4),
    createDayResponse('long', '15:00', 2),
    createDayResponse('earlyFull', '17:00', 3),
  ];

  const rankedIds = rankCandidates(responses, DAY).map((candidate) => candidate.id);

  assert.deepEqual(rankedIds, ['earlyFull', 'lateFull', 'long', 'short']);
});
