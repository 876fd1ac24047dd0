/** Queries that are stored on the phone, so that they open without a network. */
export const PERSISTED_QUERY_NAMES = [
  'account',
  'lastPostedShift',
  'matchedShifts',
  'ownMemberships',
  'ownResponses',
  'ownRosterEntries',
  'postedShifts',
  'profile',
  'search',
  'shift',
];

/** Queries that stay in memory. */
const TRANSIENT_QUERY_NAMES = ['shiftResponses'];

/** `queryKeys.shift(shiftId)` is `['shift', shiftId]`. With fewer parameters, it is a prefix to invalidate. */
export const queryKeys = Object.fromEntries(
  [...PERSISTED_QUERY_NAMES, ...TRANSIENT_QUERY_NAMES].map((name) => [name, (...parameters) => [name, ...parameters]]),
);
