// A match is `{ userId, filterId, shifts }`: the new shifts, in date order, that fit a user's saved filters.
import { groupByKey, removeDuplicates, splitIntoChunks } from '../../domain/arrays.js';
import { matchesShiftFilter } from '../../domain/shiftFilter.js';
import { listRecords } from '../infrastructure/records.js';

/** The most values that Firestore accepts in one `in` or `array-contains-any` filter. */
export const MAX_DISJUNCTION_COUNT = 30;

async function listNearbyFilters(firestore, shifts) {
  const cells = removeDuplicates(shifts.flatMap((shift) => shift.geohashes));
  const filtersQuery = firestore.collection('savedFilters').where('notify', '==', true);
  const filterChunks = await Promise.all(
    splitIntoChunks(cells, MAX_DISJUNCTION_COUNT).map((cellChunk) =>
      listRecords(filtersQuery.where('geohashes', 'array-contains-any', cellChunk)),
    ),
  );
  return filterChunks.flat();
}

function buildMatch(userId, filters, shifts) {
  const findFilter = (shift) => filters.find((filter) => matchesShiftFilter(shift, filter));
  const matchingShifts = shifts.filter((shift) => shift.posterId !== userId && findFilter(shift));
  return matchingShifts.length > 0
    ? { userId, filterId: findFilter(matchingShifts[0]).id, shifts: matchingShifts }
    : null;
}

/** Returns one match per user. It reads only the filters whose cells cover one of `shifts`. */
export async function findAlertMatches(firestore, shifts) {
  const filtersByUserId = groupByKey(await listNearbyFilters(firestore, shifts), (filter) => filter.userId);
  return [...filtersByUserId].map(([userId, filters]) => buildMatch(userId, filters, shifts)).filter(Boolean);
}
