import { matchesShiftFilter } from '../../functions/domain/shiftFilter.js';
import { listRecords } from '../../functions/src/infrastructure/records.js';
import { compareSearchOrder, fetchSearchPage, mergeSearchPages } from '../../lib/api/search.js';
import { backend } from './backend.js';

/** The plain date query: every open shift in the country from `dateFrom` onwards, in the order of search. */
export async function listBaselineShifts(dateFrom) {
  const query = backend.firestore.collection('shifts').where('date', '>=', dateFrom);
  const shifts = await listRecords(query);
  return shifts.filter((shift) => shift.status === 'open').sort(compareSearchOrder);
}

/** Pages as the search screen does, until `resultCount` shifts match `filter` or the range ends. */
export async function fetchSearchResults(firebase, filter, resultCount, fetchPage = fetchSearchPage) {
  const pages = [];
  let shifts;
  do {
    pages.push(await fetchPage(firebase, filter, pages.at(-1)?.nextCursor));
    shifts = mergeSearchPages(pages).filter((shift) => matchesShiftFilter(shift, filter));
  } while (shifts.length < resultCount && pages.at(-1).nextCursor);
  return shifts.slice(0, resultCount);
}
