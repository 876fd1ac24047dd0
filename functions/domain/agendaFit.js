import { findConflictingBooking, hasShortRest } from './bookings.js';

/**
 * Returns `{ kind, booking }`: how `period` (with a `type`) fits the user's `bookings`. From worst to best, `kind`
 * is conflict, busy, shortRest, sameDay or free. Only a conflict prevents a response.
 */
export function getAgendaFit(bookings, period) {
  const workBookings = bookings.filter((booking) => booking.source !== 'busy');
  const conflictingBooking = findConflictingBooking(workBookings, period);
  if (conflictingBooking) {
    return { kind: 'conflict', booking: conflictingBooking };
  }
  if (findConflictingBooking(bookings, period)) {
    return { kind: 'busy', booking: null };
  }
  if (hasShortRest(workBookings, period)) {
    return { kind: 'shortRest', booking: null };
  }
  const booking = workBookings.find(({ date }) => date === period.date) ?? null;
  return { kind: booking ? 'sameDay' : 'free', booking };
}
