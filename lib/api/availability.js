import { collection, doc, query, where, writeBatch } from 'firebase/firestore';

import { getAvailabilityId } from '../../functions/domain/ids.js';
import { watchRecords } from './records.js';
import { awaitRequest, callFunction } from './requests.js';

export function watchAvailabilityDays(firebase, { userId, dateFrom }, observer) {
  const daysQuery = query(
    collection(firebase.firestore, 'availability'),
    where('userId', '==', userId),
    where('date', '>=', dateFrom),
  );
  return watchRecords(daysQuery, observer);
}

/** A null `status` clears the dates. */
export function saveAvailability(firebase, { userId, dates, status, dayParts }) {
  const batch = writeBatch(firebase.firestore);
  for (const date of dates) {
    const reference = doc(firebase.firestore, 'availability', getAvailabilityId(userId, date));
    if (status === null) {
      batch.delete(reference);
    } else {
      batch.set(reference, { userId, date, status, dayParts: status === 'available' ? dayParts : [] });
    }
  }
  return awaitRequest(batch.commit());
}

/** Returns the next page that lists someone. The server scans a fixed number of candidates per call. */
export async function fetchAvailableLocums(firebase, shiftIds, cursor) {
  const page = await callFunction(firebase, 'listAvailableLocums', { shiftIds, cursor });
  return page.items.length === 0 && page.nextCursor ? fetchAvailableLocums(firebase, shiftIds, page.nextCursor) : page;
}

export function inviteLocumToShifts(firebase, input) {
  return callFunction(firebase, 'inviteLocumToShifts', input);
}
