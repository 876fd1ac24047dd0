import { mergeBookings } from '../../domain/bookings.js';
import { addDaysToDate } from '../../domain/dates.js';
import { listRecords } from '../infrastructure/records.js';

/** Restricts `dateField` to the dates of `periods` and one day around them, because a night spans two dates. */
export function restrictToNearbyDates(query, dateField, periods) {
  const dates = periods.map((period) => period.date).sort();
  return query
    .where(dateField, '>=', addDaysToDate(dates[0], -1))
    .where(dateField, '<=', addDaysToDate(dates.at(-1), 1));
}

/** Returns the queries for bookings that could overlap one of `periods`. The caller adds the user filter. */
export function createBookingQueries(firestore, periods) {
  const publishedQuery = firestore.collection('rosterEntries').where('status', '==', 'published');
  return {
    shiftsQuery: restrictToNearbyDates(firestore.collection('shifts'), 'date', periods),
    entriesQuery: restrictToNearbyDates(publishedQuery, 'date', periods),
  };
}

/** Returns the bookings of `userId` that could overlap one of `periods`. Takes no lock; see `loadBookings`. */
export async function listBookings(firestore, { userId, periods }) {
  if (periods.length === 0) {
    return [];
  }
  const { shiftsQuery, entriesQuery } = createBookingQueries(firestore, periods);
  const [matchedShifts, rosterEntries] = await Promise.all([
    listRecords(shiftsQuery.where('matchedUserId', '==', userId)),
    listRecords(entriesQuery.where('userId', '==', userId)),
  ]);
  return mergeBookings({ matchedShifts, rosterEntries });
}
