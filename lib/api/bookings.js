import { collection, query, where } from 'firebase/firestore';

import { watchRecords } from './records.js';

export function watchMatchedShifts(firebase, { userId, dateFrom }, observer) {
  const shiftsQuery = query(
    collection(firebase.firestore, 'shifts'),
    where('matchedUserId', '==', userId),
    where('date', '>=', dateFrom),
  );
  return watchRecords(shiftsQuery, observer);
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
