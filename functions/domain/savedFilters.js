// Criteria are what the user chose, as `searchFilterSchema` describes. A filter has the place resolved.
import { getCoveringCells } from './geo.js';
import { MAX_SAVED_FILTER_COUNT } from './limits.js';
import { getHomePlace } from './users.js';

export function resolveFilter({ place, ...criteria }, account) {
  const { placeName, lat, lon } = place ?? getHomePlace(account);
  return { ...criteria, placeName, lat, lon };
}

function normaliseNameText(nameText) {
  return nameText?.trim() || null;
}

/** Returns a complete `savedFilters` document. */
export function buildSavedFilter({ account, criteria, notify }) {
  const filter = resolveFilter(criteria, account);
  return {
    ...filter,
    nameText: normaliseNameText(filter.nameText),
    userId: account.id,
    notify,
    usesHomeLocation: criteria.place === null,
    geohashes: getCoveringCells(filter, filter.radiusKm),
  };
}

export function getSavedCriteria({ usesHomeLocation, placeName, lat, lon, ...savedFilter }) {
  const { nameText, radiusKm, dateFrom, dateTo, types } = savedFilter;
  const place = usesHomeLocation ? null : { placeName, postcode: null, lat, lon };
  return { nameText, place, radiusKm, dateFrom, dateTo, types };
}

function serialiseCriteria({ nameText, place, radiusKm, dateFrom, dateTo, types }) {
  const sortedTypes = [...types].sort();
  return JSON.stringify([normaliseNameText(nameText), place?.lat, place?.lon, radiusKm, dateFrom, dateTo, sortedTypes]);
}

/** Returns the one of `savedFilters` that has exactly `criteria`, or null. */
export function findSavedFilter(savedFilters, criteria) {
  const criteriaText = serialiseCriteria(criteria);
  return savedFilters.find((savedFilter) => serialiseCriteria(getSavedCriteria(savedFilter)) === criteriaText) ?? null;
}

/** Returns the first of the user's 20 document ids that `savedFilters` leaves unused, or null. */
export function findUnusedFilterId(userId, savedFilters) {
  const filterIds = Array.from({ length: MAX_SAVED_FILTER_COUNT }, (_, index) => `${userId}_${index}`);
  return filterIds.find((filterId) => savedFilters.every((savedFilter) => savedFilter.id !== filterId)) ?? null;
}
