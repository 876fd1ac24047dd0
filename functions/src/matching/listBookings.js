import { mergeBookings } from '../../domain/bookings.js';
import { addDaysToDate } from '../../domain/dates.js';
import { listRecords } from '../infrastructure/records.js';

/** Returns the bookings of `userId` that could overlap one of `periods`. */
export async function listBookings(firestore, { userId, periods }, transaction) {
  if (periods.length === 0) {
    return [];
  }
  const dates = periods.map((period) => period.date).sort();
  const listInRange = (query) =>
    listRecords(
      query.where('date', '>=', addDaysToDate(dates[0], -1)).where('date', '<=', addDaysToDate(dates.at(-1), 1)),
      transaction,
    );
  const [matchedShifts, rosterEntries] = await Promise.all([
    listInRange(firestore.collection('shifts').where('matchedUserId', '==', userId)),
    listInRange(firestore.collection('rosterEntries').where('userId', '==', userId).where('status', '==', 'published')),
  ]);
  return mergeBookings({ matchedShifts, rosterEntries });
}
