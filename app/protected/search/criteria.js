export const DEFAULT_CRITERIA = { nameText: null, place: null, radiusKm: 25, dateFrom: null, dateTo: null, types: [] };

/** True when anything besides place and distance restricts the results. */
export function hasRestrictions({ nameText, dateFrom, dateTo, types }) {
  return Boolean(nameText || dateFrom || dateTo) || types.length > 0;
}
