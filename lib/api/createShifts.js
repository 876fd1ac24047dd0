import { doc, serverTimestamp, where, writeBatch } from 'firebase/firestore';

import { ReasonError } from '../../functions/domain/errors.js';
import { buildShift, getSeriesFields } from '../../functions/domain/shifts.js';
import { getErrorReason } from './errors.js';
import { fetchRecord, fetchRecords } from './records.js';
import { awaitRequest } from './requests.js';
import { createShiftsQuery } from './shifts.js';

/** Returns the fields that the form decides, for each shift id. */
function buildDraftsById({ formId, poster, dates, place: { placeName, postcode, lat, lon }, ...fields }) {
  const shiftIds = dates.map((_, index) => `${formId}-${index}`);
  const commonFields = {
    ...fields,
    ...getSeriesFields(shiftIds),
    posterId: poster.id,
    posterName: poster.name,
    placeName,
    postcode,
    lat,
    lon,
  };
  return new Map([...dates].sort().map((date, index) => [shiftIds[index], { ...commonFields, date }]));
}

/** Returns the shifts of the batch that starts with `firstShiftId`, and none if it never arrived. */
async function fetchStoredBatch(firebase, firstShiftId) {
  const firstShift = await fetchRecord(doc(firebase.firestore, 'shifts', firstShiftId));
  if (!firstShift?.seriesId) {
    return firstShift ? [firstShift] : [];
  }
  return fetchRecords(
    createShiftsQuery(firebase, where('posterId', '==', firstShift.posterId), where('seriesId', '==', firstShiftId)),
  );
}

function matchesDraft(shift, draft) {
  return Boolean(draft) && Object.entries(draft).every(([field, value]) => shift[field] === value);
}

/**
 * Writes one shift per date in one batch, and returns their ids. The ids derive from `formId`, so a retry after
 * a lost reply addresses the same documents. If an attempt with other values already arrived, this rejects
 * with the `dates` that it posted.
 */
export async function createShifts(firebase, input) {
  const draftsById = buildDraftsById(input);
  const shiftIds = [...draftsById.keys()];
  const batch = writeBatch(firebase.firestore);
  for (const [shiftId, draft] of draftsById) {
    batch.set(doc(firebase.firestore, 'shifts', shiftId), buildShift({ ...draft, createdAt: serverTimestamp() }));
  }

  try {
    await awaitRequest(batch.commit());
  } catch (error) {
    // The rules deny a repeated create as an update, so a denial can mean that an earlier attempt arrived.
    const storedShifts = getErrorReason(error) === 'NOT_ALLOWED' ? await fetchStoredBatch(firebase, shiftIds[0]) : [];
    if (storedShifts.length === 0) {
      throw error;
    }
    if (!storedShifts.every((shift) => matchesDraft(shift, draftsById.get(shift.id)))) {
      throw new ReasonError('EARLIER_ATTEMPT_POSTED', `formId=${input.formId} was already posted with other values`, {
        count: storedShifts.length,
        dates: storedShifts.map((shift) => shift.date),
      });
    }
  }
  return shiftIds;
}
