import assert from 'node:assert/strict';
import { test } from 'node:test';

import { listWeekdayDates, listWorkdays, toggleDates } from '../../functions/domain/dateSelection.js';

const WEEK = ['2027-12-27', '2027-12-28', '2027-12-29', '2027-12-30', '2027-12-31'];

test('a working week runs from Monday to Friday', () => {
  assert.deepEqual(listWorkdays('2027-12-27'), WEEK);
});

test('toggling a partly selected week completes it, in order', () => {
  assert.deepEqual(toggleDates(['2027-12-29', '2028-01-03'], WEEK), [...WEEK, '2028-01-03']);
});

test('toggling a fully selected week removes only that week', () => {
  assert.deepEqual(toggleDates([...WEEK, '2028-01-03'], WEEK), ['2028-01-03']);
});

test('a repeated weekday includes both ends of the range, across a clock change', () => {
  const dates = listWeekdayDates(2, { dateFrom: '2027-03-23', dateTo: '2027-04-06' });

  assert.deepEqual(dates, ['2027-03-23', '2027-03-30', '2027-04-06']);
});

test('a range without the weekday has no dates', () => {
  assert.deepEqual(listWeekdayDates(1, { dateFrom: '2027-03-23', dateTo: '2027-03-28' }), []);
});
