import { collection, doc, query, where } from 'firebase/firestore';

import { splitIntoChunks } from '../../functions/domain/arrays.js';
import { getEarliestActiveDate } from '../../functions/domain/periods.js';
import { getEffectiveStatus } from '../../functions/domain/shifts.js';
import { isAccessError } from './errors.js';
import { fetchRecord, fetchRecords } from './records.js';

const CANDIDATES_PER_ROUND_TRIP = 15;

async function fetchBusyDates(firebase, userId, now) {
  const busyQuery = query(
    collection(firebase.firestore, 'availability'),
    where('userId', '==', userId),
    where('status', '==', 'busy'),
    where('date', '>=', getEarliestActiveDate(now)),
  );
  return (await fetchRecords(busyQuery)).map((day) => day.date);
}

/** Returns null for a shift that the rules hide, as they do once it is filled or cancelled. */
async function fetchVisibleShift(firebase, shiftId) {
  try {
    return await fetchRecord(doc(firebase.firestore, 'shifts', shiftId));
  } catch (error) {
    if (isAccessError(error)) {
      return null;
    }
    throw error;
  }
}

/** Returns an alert's first shift that is still open, on a date that the user has not marked busy, or null. */
export async function fetchAlertShift(firebase, { userId, notificationId, now }) {
  const [notification, busyDates] = await Promise.all([
    fetchRecord(doc(firebase.firestore, 'notifications', notificationId)),
    fetchBusyDates(firebase, userId, now),
  ]);
  const candidates = notification.parameters.candidates?.filter(({ date }) => !busyDates.includes(date)) ?? [];

  for (const candidateChunk of splitIntoChunks(candidates, CANDIDATES_PER_ROUND_TRIP)) {
    const shifts = await Promise.all(candidateChunk.map(({ id }) => fetchVisibleShift(firebase, id)));
    const openShift = shifts.find((shift) => shift && getEffectiveStatus(shift, now) === 'open');
    if (openShift) {
      return openShift;
    }
  }
  return null;
}
