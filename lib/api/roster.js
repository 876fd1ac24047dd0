import { collection, query, where } from 'firebase/firestore';

import { fetchPage, fetchRecords, watchRecords } from './records.js';

/** `equalFields` maps field names to required values. An undefined value does not filter. */
function createEntriesQuery(firebase, { dateFrom, dateTo, ...equalFields }) {
  const equalityFilters = Object.entries(equalFields)
    .filter(([, value]) => value !== undefined)
    .map(([field, value]) => where(field, '==', value));
  return query(
    collection(firebase.firestore, 'rosterEntries'),
    ...equalityFilters,
    where('date', '>=', dateFrom),
    where('date', '<=', dateTo),
  );
}

/** Returns the published entries of an organisation, of a user, or of a user within an organisation. */
export function fetchPublishedEntries(firebase, { orgId, userId, dateFrom, dateTo }) {
  return fetchEntries(firebase, { orgId, userId, status: 'published', dateFrom, dateTo });
}

export function watchPublishedEntries(firebase, { orgId, userId, dateFrom, dateTo }, observer) {
  return watchEntries(firebase, { orgId, userId, status: 'published', dateFrom, dateTo }, observer);
}

/** `filter` is a date range and required field values. Only coordinators may leave out `status: 'published'`. */
export function fetchEntries(firebase, filter) {
  return fetchRecords(createEntriesQuery(firebase, filter));
}

/** Takes the same `filter` as `fetchEntries`. */
export function watchEntries(firebase, filter, observer) {
  return watchRecords(createEntriesQuery(firebase, filter), observer);
}

/** Returns the next open shifts of an organisation, in date order. */
export function fetchOfferPage(firebase, { orgId, dateFrom, hasResponses }, cursor) {
  const shiftsQuery = query(
    collection(firebase.firestore, 'shifts'),
    where('status', '==', 'open'),
    where('organisationId', '==', orgId),
    where('date', '>=', dateFrom),
  );
  if (hasResponses) {
    const respondedQuery = query(shiftsQuery, where('responseCount', '>', 0));
    return fetchPage(respondedQuery, { orderFields: ['date', 'start', 'responseCount'], cursor });
  }
  return fetchPage(shiftsQuery, { orderFields: ['date', 'start'], cursor });
}
