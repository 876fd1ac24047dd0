// Criteria are what the user chose, as `searchFilterSchema` describes. A filter has the place resolved.
import { getHomePlace } from '../../../functions/domain/users.js';

export const RADIUS_OPTIONS_KM = [5, 10, 15, 20, 25, 30, 40, 50, 75, 100];

export const DEFAULT_CRITERIA = { nameText: null, place: null, radiusKm: 25, dateFrom: null, dateTo: null, types: [] };

export function resolveFilter({ place, ...criteria }, account) {
  const { placeName, lat, lon } = place ?? getHomePlace(account);
  return { ...criteria, placeName, lat, lon };
}

/** True when anything besides place and distance restricts the results. */
export function hasRestrictions({ nameText, dateFrom, dateTo, types }) {
  return Boolean(nameText || dateFrom || dateTo) || types.length > 0;
}
