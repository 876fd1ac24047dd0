// Search merges several sources by date: the public offer near a point, and each of the user's organisations.
// A source is `{ organisationId, cursor, readCount }`, with a null `organisationId` for the public offer.
import { collection, query, where } from 'firebase/firestore';

import { getBoundingBox, getCoveringCells, getDistanceKm } from '../../functions/domain/geo.js';
import { comparePeriods } from '../../functions/domain/periods.js';
import { fetchPage } from './records.js';

// Firestore allows 100 filters and sort orders in disjunctive normal form: here 9 filters a cell, and 5 sort orders.
const MAX_CELL_COUNT = 10;
const MIN_PAGE_SIZE = 30;
const MAX_PAGE_SIZE = 480;

/** A cursor has to include every field that has a range filter. */
export const SEARCH_ORDER_FIELDS = ['date', 'start', 'lat', 'lon'];

function getCursorFields({ cursor: [date, start, lat, lon, id] }) {
  return { date, start, lat, lon, id };
}

/** The order of the query. It has no ties, so a later page never inserts a shift above one that is shown. */
export function compareSearchOrder(left, right) {
  const idOrder = Number(left.id > right.id) - Number(left.id < right.id);
  return comparePeriods(left, right) || left.lat - right.lat || left.lon - right.lon || idOrder;
}

/** The cells limit the index entries that Firestore scans, and the bounding box the documents that it returns. */
export function listSearchFilters(scope, organisationId) {
  const { minLat, minLon, maxLat, maxLon } = getBoundingBox(scope, scope.radiusKm);
  return [
    ['geohashes', 'array-contains-any', getCoveringCells(scope, scope.radiusKm, MAX_CELL_COUNT)],
    ['status', '==', 'open'],
    ['organisationId', '==', organisationId],
    ['lat', '>=', minLat],
    ['lat', '<=', maxLat],
    ['lon', '>=', minLon],
    ['lon', '<=', maxLon],
    ['date', '>=', scope.dateFrom],
    ...(scope.dateTo ? [['date', '<=', scope.dateTo]] : []),
  ];
}

/** Each page doubles what has been read, so a filter that matches few shifts needs few round trips. */
async function fetchSourcePage(firebase, scope, { organisationId, cursor, readCount = 0 }) {
  const filters = listSearchFilters(scope, organisationId).map((filter) => where(...filter));
  const { items, nextCursor } = await fetchPage(query(collection(firebase.firestore, 'shifts'), ...filters), {
    orderFields: SEARCH_ORDER_FIELDS,
    cursor,
    pageSize: Math.min(Math.max(readCount, MIN_PAGE_SIZE), MAX_PAGE_SIZE),
  });
  return { items, source: { organisationId, cursor: nextCursor, readCount: readCount + items.length } };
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
    .sort((left, right) => compareSearchOrder(getCursorFields(left), getCursorFields(right)));
  return {
    items: pages.flatMap((page) => page.items).filter((shift) => getDistanceKm(scope, shift) <= scope.radiusKm),
    nextCursor: remainingSources.length > 0 ? remainingSources : null,
  };
}

/** Returns the shifts of `pages` in date order, up to where every source has been read. */
export function mergeSearchPages(pages) {
  const shifts = pages.flatMap((page) => page.items).sort(compareSearchOrder);
  const slowestSource = pages.at(-1).nextCursor?.[0];
  return slowestSource
    ? shifts.filter((shift) => compareSearchOrder(shift, getCursorFields(slowestSource)) <= 0)
    : shifts;
}
