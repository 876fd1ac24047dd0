import assert from 'node:assert/strict';
import { test } from 'node:test';

import { limitSeries } from '../../functions/domain/limitSeries.js';

const SHIFTS = Array.from({ length: 100 }, (_, index) => ({ id: `shift-${index}` }));

test('a series within the limit is kept whole', () => {
  assert.deepEqual(limitSeries(SHIFTS.slice(0, 60), 'shift-30'), SHIFTS.slice(0, 60));
});

test('a longer series gives 60 shifts from the given one', () => {
  assert.deepEqual(limitSeries(SHIFTS, 'shift-10'), SHIFTS.slice(10, 70));
});

test('a shift near the end gives the last 60 shifts', () => {
  assert.deepEqual(limitSeries(SHIFTS, 'shift-95'), SHIFTS.slice(40));
});
