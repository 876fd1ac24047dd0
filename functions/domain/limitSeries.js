import { MAX_SERIES_SIZE } from './limits.js';

/**
 * Returns at most `MAX_SERIES_SIZE` consecutive `shifts`, starting as near to `shiftId` as possible. Only an
 * organisation's series can be longer than one call accepts.
 */
export function limitSeries(shifts, shiftId) {
  const shiftIndex = shifts.findIndex((shift) => shift.id === shiftId);
  const startIndex = Math.max(0, Math.min(shiftIndex, shifts.length - MAX_SERIES_SIZE));
  return shifts.slice(startIndex, startIndex + MAX_SERIES_SIZE);
}
