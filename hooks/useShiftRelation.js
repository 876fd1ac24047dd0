import { findConflictingBooking } from '../functions/domain/bookings.js';
import { useUserId } from '../providers/SessionProvider.js';
import { useUpcomingBookings } from './bookings.js';
import { useOwnResponses } from './ownResponses.js';

/** Returns `getRelation(shift)`: what an open shift is to the user, as own, responded, conflict, busy or null. */
export function useShiftRelation() {
  const userId = useUserId();
  const { data: responses = [] } = useOwnResponses();
  const bookings = useUpcomingBookings() ?? [];

  return function getRelation(shift) {
    if (shift.posterId === userId) {
      return 'own';
    }
    if (responses.some((response) => response.shiftId === shift.id && response.status === 'sent')) {
      return 'responded';
    }
    const booking = findConflictingBooking(bookings, shift);
    if (!booking) {
      return null;
    }
    return booking.source === 'busy' ? 'busy' : 'conflict';
  };
}
