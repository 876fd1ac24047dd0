// Search merges several sources by date: the public offer near a point, and each of the user's organisations.
// A source is `{ organisationId, cursor }`, with a null `organisationId` for the public offer.
import { collection, query, where } from 'firebase/firestore';

import { getCoveringCells, getDistanceKm } from '../../functions/domain/geo.js';
import { comparePeriods } from '../../functions/domain/periods.js';
import { fetchPage } from './records.js';

function getCursorPeriod({ cursor: [date, start] }) {
  return { date, start };
}

async function fetchSourcePage(firebase, scope, { organisationId, cursor }) {
  const shiftsQuery = query(
    collection(firebase.firestore, 'shifts'),
    where('status', '==', 'open'),
    where('organisationId', '==', organisationId),
    where('geohashes', 'array-contains-any', getCoveringCells(scope, scope.radiusKm)),
    where('date', '>=', scope.dateFrom),
    ...(scope.dateTo ? [where('date', '<=', scope.dateTo)] : []),
  );
  const { items, nextCursor } = await fetchPage(shiftsQuery, { orderFields: ['date', 'start'], cursor });
  return { items, source: { organisationId, cursor: nextCursor } };
}

/**
 * Returns the next open shifts within `scope`: `{ lat, lon, radiusKm, dateFrom, dateTo, organisationIds }`.
 * The first page reads every source, and a later page only the one that is furthest behind. The cursor lists
 * the sources that have more, in that order.
 */
export async function fetchSearchPage(firebase, scope, cursor) {
  const initialSources = [null, ...scope.organisationIds].map((organisationId) => ({ organisationId, cursor: null }));
  const sourcesToRead = cursor ? cursor.slice(0, 1) : initialSources;
  const unreadSources = cursor ? cursor.slice(1) : [];
  const pages = await Promise.all(sourcesToRead.map((source) => fetchSourcePage(firebase, scope, source)));

  const remainingSources = [...pages.map((page) => page.source), ...unreadSources]
    .filter((source) => source.cursor !== null)
    .sort((left, right) => comparePeriods(getCursorPeriod(left), getCursorPeriod(right)));
  return {
    items: pages.flatMap((page) => page.items).filter((shift) => getDistanceKm(scope, shift) <= scope.radiusKm),
    nextCursor: remainingSources.length > 0 ? remainingSources : null,
  };
}

/** Returns the shifts of `pages` in date order, up to where every source has been read. */
export function mergeSearchPages(pages) {
  const shifts = pages.flatMap((page) => page.items).sort(comparePeriods);
  const slowestSource = pages.at(-1).nextCursor?.[0];
  return slowestSource ? shifts.filter((shift) => comparePeriods(shift, getCursorPeriod(slowestSource)) <= 0) : shifts;
}
