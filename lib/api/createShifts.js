import { doc, serverTimestamp, writeBatch } from 'firebase/firestore';

import { buildShift, getSeriesFields } from '../../functions/domain/shifts.js';
import { getErrorReason } from './errors.js';
import { fetchRecord } from './records.js';
import { awaitRequest } from './requests.js';

/**
 * Writes one shift per date in one batch, and returns their ids. The ids derive from `formId`, so a retry
 * after a lost reply addresses the same documents.
 */
export async function createShifts(firebase, { formId, poster, dates, place, ...fields }) {
  const sortedDates = [...dates].sort();
  const shiftIds = sortedDates.map((_, index) => `${formId}-${index}`);
  const references = shiftIds.map((shiftId) => doc(firebase.firestore, 'shifts', shiftId));
  const commonFields = {
    ...fields,
    ...getSeriesFields(shiftIds),
    posterId: poster.id,
    posterName: poster.name,
    placeName: place.placeName,
    postcode: place.postcode,
    lat: place.lat,
    lon: place.lon,
    createdAt: serverTimestamp(),
  };

  const batch = writeBatch(firebase.firestore);
  sortedDates.forEach((date, index) => batch.set(references[index], buildShift({ ...commonFields, date })));
  try {
    await awaitRequest(batch.commit());
  } catch (error) {
    // The rules deny a repeated create as an update, so a denial can mean that an earlier attempt arrived.
    const storedShift = getErrorReason(error) === 'NOT_ALLOWED' ? await fetchRecord(references[0]) : null;
    if (!storedShift) {
      throw error;
    }
  }
  return shiftIds;
}
