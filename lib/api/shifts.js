import { collection, doc, limit, orderBy, query, where } from 'firebase/firestore';

import { fetchPage, fetchRecords, watchRecord, watchRecords } from './records.js';
import { callFunction } from './requests.js';

export function createShiftsQuery(firebase, ...constraints) {
  return query(collection(firebase.firestore, 'shifts'), ...constraints);
}

export function watchShift(firebase, shiftId, observer) {
  return watchRecord(doc(firebase.firestore, 'shifts', shiftId), observer);
}

/** The filters on `status` and `organisationId` let the rules allow this for everyone who may see the offer. */
export function watchOpenSeriesShifts(firebase, { posterId, organisationId, seriesId }, observer) {
  const shiftsQuery = createShiftsQuery(
    firebase,
    where('posterId', '==', posterId),
    where('seriesId', '==', seriesId),
    where('organisationId', '==', organisationId),
    where('status', '==', 'open'),
  );
  return watchRecords(shiftsQuery, observer);
}

export function watchPostedShifts(firebase, { userId, dateFrom }, observer) {
  const shiftsQuery = createShiftsQuery(firebase, where('posterId', '==', userId), where('date', '>=', dateFrom));
  return watchRecords(shiftsQuery, observer);
}

export function fetchPostedHistoryPage(firebase, { userId, dateBefore }, cursor) {
  const shiftsQuery = createShiftsQuery(firebase, where('posterId', '==', userId), where('date', '<', dateBefore));
  return fetchPage(shiftsQuery, { orderFields: ['date'], direction: 'desc', cursor });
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

export function updateShifts(firebase, input) {
  return callFunction(firebase, 'updateShifts', input);
}

export function cancelShifts(firebase, input) {
  return callFunction(firebase, 'cancelShifts', input);
}
