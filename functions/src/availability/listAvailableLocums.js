import { FieldPath } from 'firebase-admin/firestore';

import { ACCESS } from '../../domain/access.js';
import { getToday } from '../../domain/amsterdamTime.js';
import { removeDuplicates } from '../../domain/arrays.js';
import { listAvailableLocumsSchema } from '../../domain/schemas/availability.js';
import { defineCallable } from '../infrastructure/defineCallable.js';
import { getRecord, getRecordsByIds, listRecords } from '../infrastructure/records.js';
import { getRequestNotificationId } from './getRequestNotificationId.js';
import { listCoverableShifts } from './listCoverableShifts.js';
import { readOpenSeries } from './readOpenSeries.js';

const CANDIDATE_PAGE_SIZE = 30;
const RECENT_MATCH_COUNT = 100;

async function listFormerLocumIds({ firestore, now }, posterId) {
  const responses = await listRecords(
    firestore
      .collection('responses')
      .where('posterId', '==', posterId)
      .where('status', '==', 'matched')
      .where('shift.date', '<', getToday(now))
      .orderBy('shift.date', 'desc')
      .limit(RECENT_MATCH_COUNT),
  );
  return removeDuplicates(responses.map((response) => response.userId));
}

function listNearbyLocums(firestore, shift, cursor) {
  const query = firestore
    .collection('users')
    .where('settings.travelGeohashes', 'array-contains-any', shift.geohashes)
    .orderBy(FieldPath.documentId())
    .limit(CANDIDATE_PAGE_SIZE);
  return listRecords(cursor ? query.startAfter(cursor) : query);
}

/** Returns what the poster may know of `locum`: the profile and the poster's own shifts. Null if none fits. */
async function describeLocum(firestore, { locum, shifts, hasWorkedBefore }) {
  const coverableShifts = await listCoverableShifts(firestore, locum, shifts);
  if (coverableShifts.length === 0) {
    return null;
  }
  const [{ name, role, placeName }, request] = await Promise.all([
    getRecord(firestore.doc(`profiles/${locum.id}`)),
    getRecord(firestore.doc(`notifications/${getRequestNotificationId(shifts[0], locum.id)}`)),
  ]);
  const shiftIds = coverableShifts.map((shift) => shift.id);
  return { id: locum.id, name, role, placeName, hasWorkedBefore, isAsked: request !== null, shiftIds };
}

function compareLocums(left, right) {
  return Number(right.hasWorkedBefore) - Number(left.hasWorkedBefore) || right.shiftIds.length - left.shiftIds.length;
}

/** Returns one page as `{ items, nextCursor }`. Everyone who worked for the poster before is on the first. */
export const listAvailableLocums = defineCallable({
  access: ACCESS.verified,
  schema: listAvailableLocumsSchema,
  async handleRequest(context, { shiftIds, cursor }) {
    const { firestore, user } = context;
    const shifts = await readOpenSeries(context, shiftIds);
    if (shifts.length === 0) {
      return { items: [], nextCursor: null };
    }
    const [formerLocumIds, nearbyLocums] = await Promise.all([
      listFormerLocumIds(context, shifts[0].posterId),
      listNearbyLocums(firestore, shifts[0], cursor),
    ]);
    const formerLocums = await getRecordsByIds(firestore.collection('users'), cursor ? [] : formerLocumIds);
    const candidates = [...formerLocums, ...nearbyLocums.filter((locum) => !formerLocumIds.includes(locum.id))];
    const items = await Promise.all(
      candidates
        .filter((locum) => locum && locum.id !== user.id)
        .map((locum) =>
          describeLocum(firestore, { locum, shifts, hasWorkedBefore: formerLocumIds.includes(locum.id) }),
        ),
    );
    return {
      items: items.filter(Boolean).sort(compareLocums),
      nextCursor: nearbyLocums[CANDIDATE_PAGE_SIZE - 1]?.id ?? null,
    };
  },
});
