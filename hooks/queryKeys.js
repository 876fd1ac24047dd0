/** Queries that are stored on the phone, so that they open without a network. */
export const PERSISTED_QUERY_NAMES = [
  'account',
  'agenda',
  'availability',
  'chatThreads',
  'documents',
  'inbox',
  'invoice',
  'lastPostedShift',
  'matchedShifts',
  'organisation',
  'organisationOffer',
  'ownInvoices',
  'ownMemberships',
  'ownResponses',
  'ownRosterEntries',
  'postedHistory',
  'postedShifts',
  'profile',
  'respondedHistory',
  'roster',
  'savedFilters',
  'search',
  'seriesShifts',
  'shift',
];

/** Queries that stay in memory. */
const TRANSIENT_QUERY_NAMES = [
  'accountReviews',
  'applications',
  'availableLocums',
  'chatMessages',
  'documentFile',
  'documentVersions',
  'invites',
  'invoicing',
  'matchContact',
  'members',
  'membershipDocuments',
  'organisationBilling',
  'organisations',
  'reregForms',
  'rosterConflicts',
  'rosterEditor',
  'seriesResponses',
  'shiftResponses',
  'workHistory',
];

/** `queryKeys.shift(shiftId)` is `['shift', shiftId]`. With fewer parameters, it is a prefix to invalidate. */
export const queryKeys = Object.fromEntries(
  [...PERSISTED_QUERY_NAMES, ...TRANSIENT_QUERY_NAMES].map((name) => [name, (...parameters) => [name, ...parameters]]),
);
