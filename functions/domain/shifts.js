import { getGeohashes } from './geo.js';
import { hasEnded } from './periods.js';

export const SHIFT_TYPES = ['practice_day', 'evening', 'night', 'weekend', 'other'];

export const DEFAULT_TIMES_BY_TYPE = {
  practice_day: { start: '08:00', end: '17:00' },
  evening: { start: '17:00', end: '23:00' },
  night: { start: '23:00', end: '08:00' },
  weekend: { start: '08:00', end: '16:00' },
  other: { start: '09:00', end: '13:00' },
};

/** Returns a complete, open `shifts` document. `createdAt` is a `Date` or a server timestamp sentinel. */
export function buildShift({ createdAt, ...fields }) {
  return {
    organisationId: null,
    rosterEntryId: null,
    post: null,
    seriesId: null,
    seriesSize: 1,
    postcode: null,
    address: null,
    rateText: null,
    notes: null,
    ...fields,
    geohashes: getGeohashes(fields),
    status: 'open',
    responseCount: 0,
    matchedUserId: null,
    matchedUserName: null,
    partialMatch: null,
    cancelledAt: null,
    createdAt,
    updatedAt: createdAt,
  };
}

/** Returns `seriesId` and `seriesSize` for the shifts that one action creates. */
export function getSeriesFields(shiftIds) {
  return { seriesId: shiftIds.length > 1 ? shiftIds[0] : null, seriesSize: shiftIds.length };
}

/** Includes `posterId` because clients choose `seriesId`. A single shift is its own series. */
export function getSeriesKey(shift) {
  return `${shift.posterId}/${shift.seriesId ?? shift.id}`;
}

/** Returns `past` as soon as the shift has ended, before the nightly job stores that status. */
export function getEffectiveStatus(shift, now) {
  return hasEnded(shift, now) ? 'past' : shift.status;
}
