import { collection, query, where } from 'firebase/firestore';

import { mergeBookings } from '../../functions/domain/bookings.js';
import { fetchRecords, watchRecords } from './records.js';
import { fetchPublishedEntries } from './roster.js';

function createMatchedShiftsQuery(firebase, { userId, dateFrom }) {
  return query(
    collection(firebase.firestore, 'shifts'),
    where('matchedUserId', '==', userId),
    where('date', '>=', dateFrom),
  );
}

export async function fetchBookings(firebase, range) {
  const [matchedShifts, rosterEntries] = await Promise.all([
    fetchRecords(query(createMatchedShiftsQuery(firebase, range), where('date', '<=', range.dateTo))),
    fetchPublishedEntries(firebase, range),
  ]);
  return mergeBookings({ matchedShifts, rosterEntries });
}

export function watchMatchedShifts(firebase, range, observer) {
  return watchRecords(createMatchedShiftsQuery(firebase, range), observer);
}

export function watchOwnRosterEntries(firebase, { userId, dateFrom }, observer) {
  const entriesQuery = query(
    collection(firebase.firestore, 'rosterEntries'),
    where('userId', '==', userId),
    where('status', '==', 'published'),
    where('date', '>=', dateFrom),
  );
  return watchRecords(entriesQuery, observer);
}
