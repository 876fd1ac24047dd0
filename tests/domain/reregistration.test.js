import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getInstant } from '../../functions/domain/amsterdamTime.js';
import { listFormYears, summariseRosteredWork } from '../../functions/domain/reregistration.js';

const NOW = getInstant('2027-11-15', '20:00');
const EVENING = { type: 'evening', date: '2027-02-01', start: '17:00', end: '23:00' };

test('listFormYears starts a new year at midnight in Amsterdam', () => {
  assert.deepEqual(listFormYears(Date.parse('2027-12-31T23:30:00Z')), [2028, 2027, 2026, 2025, 2024, 2023]);
});

test('summariseRosteredWork leaves out an entry that is still running', () => {
  assert.equal(summariseRosteredWork([EVENING, { ...EVENING, date: '2027-11-15' }], NOW).entryCount, 1);
});

test('summariseRosteredWork rounds the total once', () => {
  const entry = { ...EVENING, end: '22:30' };

  assert.equal(summariseRosteredWork([entry, entry], NOW).hours, 11);
});

test('summariseRosteredWork totals elapsed time for each type that occurs', () => {
  const clockChangeNight = { type: 'night', date: '2027-10-30', start: '23:00', end: '08:00' };

  assert.deepEqual(summariseRosteredWork([clockChangeNight, EVENING], NOW).typeTotals, [
    { type: 'evening', entryCount: 1, minutes: 360 },
    { type: 'night', entryCount: 1, minutes: 600 },
  ]);
});
