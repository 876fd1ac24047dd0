// A booking is a period that a user works: a shift matched to them, or their published roster entry.
import { HOUR_MS } from './amsterdamTime.js';
import { addDaysToDate } from './dates.js';
import { comparePeriods, getEndInstant, getStartInstant, hasOverlap } from './periods.js';

const MIN_REST_AFTER_NIGHT_MS = 8 * HOUR_MS;

/** An organisation's shift is left out, because its roster entry stands for the same work. */
export function mergeBookings({ matchedShifts, rosterEntries }) {
  const shiftBookings = matchedShifts
    .filter((shift) => !shift.rosterEntryId && !shift.cancelledAt)
    .map((shift) => ({ ...shift, source: 'shift' }));
  const rosterBookings = rosterEntries.map((entry) => ({ ...entry, source: 'roster' }));
  return [...shiftBookings, ...rosterBookings].sort(comparePeriods);
}

function listNearbyBookings(bookings, period) {
  const dateFrom = addDaysToDate(period.date, -2);
  const dateTo = addDaysToDate(period.date, 2);
  return bookings.filter((booking) => booking.date >= dateFrom && booking.date <= dateTo);
}

export function findConflictingBooking(bookings, period) {
  return listNearbyBookings(bookings, period).find((booking) => hasOverlap(booking, period)) ?? null;
}

function isRestTooShort(earlierPeriod, laterPeriod) {
  const restMs = getStartInstant(laterPeriod) - getEndInstant(earlierPeriod);
  return earlierPeriod.type === 'night' && restMs >= 0 && restMs < MIN_REST_AFTER_NIGHT_MS;
}

/** True when working `shift` leaves under 8 hours between a night shift and the next booking. */
export function hasShortRest(bookings, shift) {
  return listNearbyBookings(bookings, shift).some(
    (booking) => isRestTooShort(booking, shift) || isRestTooShort(shift, booking),
  );
}
