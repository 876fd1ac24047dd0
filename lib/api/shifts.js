import { collection, doc, limit, orderBy, query, where } from 'firebase/firestore';

import { fetchRecords, watchRecord, watchRecords } from './records.js';

function createShiftsQuery(firebase, ...constraints) {
  return query(collection(firebase.firestore, 'shifts'), ...constraints);
}

export function watchShift(firebase, shiftId, observer) {
  return watchRecord(doc(firebase.firestore, 'shifts', shiftId), observer);
}

export function watchPostedShifts(firebase, { userId, dateFrom }, observer) {
  const shiftsQuery = createShiftsQuery(firebase, where('posterId', '==', userId), where('date', '>=', dateFrom));
  return watchRecords(shiftsQuery, observer);
}

/** Returns the shift that the user posted most recently outside any organisation, or null. */
export async function fetchLastPostedShift(firebase, userId) {
  const [shift] = await fetchRecords(
    createShiftsQuery(
      firebase,
      where('posterId', '==', userId),
      where('organisationId', '==', null),
      orderBy('createdAt', 'desc'),
      limit(1),
    ),
  );
  return shift ?? null;
}
