import assert from 'node:assert/strict';
import { test } from 'node:test';

import { isAvailableForShift, listBusyBookings } from '../../functions/domain/availability.js';
import { findConflictingBooking } from '../../functions/domain/bookings.js';

const DATE = '2027-07-05';

for (const [dayParts, date, start, end, isExpectedToFit] of [
  [['day'], DATE, '08:00', '17:00', true],
  [['day'], DATE, '07:30', '18:00', true],
  [['day'], DATE, '12:00', '22:00', false],
  [['day', 'evening'], DATE, '12:00', '22:00', true],
  [['day'], DATE, '19:00', '20:00', false],
  [['evening'], DATE, '17:00', '00:00', true],
  [['night'], DATE, '23:00', '08:00', true],
  [['night'], '2027-07-06', '02:00', '08:00', true],
  [['night'], DATE, '02:00', '08:00', false],
]) {
  test(`availability for ${dayParts} on ${DATE} ${isExpectedToFit ? 'fits' : 'does not fit'} ${date} ${start}–${end}`, () => {
    assert.equal(
      isAvailableForShift([{ date: DATE, status: 'available', dayParts }], { date, start, end }),
      isExpectedToFit,
    );
  });
}

const BUSY_BOOKINGS = listBusyBookings([{ date: DATE, status: 'busy', dayParts: [] }]);

test('a busy date conflicts with the night that starts on it', () => {
  assert.equal(findConflictingBooking(BUSY_BOOKINGS, { date: DATE, start: '23:00', end: '08:00' }).source, 'busy');
});

test('a busy date does not conflict with the night before', () => {
  assert.equal(findConflictingBooking(BUSY_BOOKINGS, { date: '2027-07-04', start: '23:00', end: '08:00' }), null);
});
