import { getDistanceKm } from './geo.js';
import { matchesSearchText } from './text.js';

/**
 * The one predicate behind search results and alerts.
 * `filter` is `{ lat, lon, radiusKm, nameText, dateFrom, dateTo, types }`; null or empty means unrestricted.
 */
export function matchesShiftFilter(shift, filter) {
  return (
    (!filter.dateFrom || shift.date >= filter.dateFrom) &&
    (!filter.dateTo || shift.date <= filter.dateTo) &&
    (filter.types.length === 0 || filter.types.includes(shift.type)) &&
    getDistanceKm(filter, shift) <= filter.radiusKm &&
    matchesSearchText([shift.practiceName, shift.posterName], filter.nameText)
  );
}
