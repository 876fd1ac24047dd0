import assert from 'node:assert/strict';
import { test } from 'node:test';

import { hasShortRest, mergeBookings } from '../../functions/domain/bookings.js';
import { sumDurationMinutes } from '../../functions/domain/periods.js';

const NIGHT = { type: 'night', date: '2027-07-05', start: '23:00', end: '08:00' };

function sumBookedHours(matchedShifts, rosterEntries = []) {
  return sumDurationMinutes(mergeBookings({ matchedShifts, rosterEntries })) / 60;
}

test('a taken-over roster entry and its shift count once', () => {
  assert.equal(sumBookedHours([{ ...NIGHT, rosterEntryId: 'entry' }], [{ ...NIGHT, id: 'entry' }]), 9);
});

test('a cancelled shift does not count', () => {
  assert.equal(sumBookedHours([{ ...NIGHT, status: 'past', cancelledAt: 1 }]), 0);
});

for (const [date, expectedHours] of [
  ['2027-03-27', 8],
  ['2027-10-30', 10],
]) {
  test(`the clock-change night of ${date} counts as ${expectedHours} hours`, () => {
    assert.equal(sumBookedHours([{ ...NIGHT, date }]), expectedHours);
  });
}

for (const [start, isExpectedToBeShort] of [
  ['15:59', true],
  ['16:00', false],
]) {
  test(`hasShortRest is ${isExpectedToBeShort} for a start at ${start} after a night until 08:00`, () => {
    assert.equal(
      hasShortRest([NIGHT], { type: 'evening', date: '2027-07-06', start, end: '23:00' }),
      isExpectedToBeShort,
    );
  });
}
