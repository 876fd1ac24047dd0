import { collection, doc } from 'firebase/firestore';

import { fetchPage, fetchRecord } from './records.js';
import { callFunction } from './requests.js';

const DIRECTORY_PAGE_SIZE = 50;

export function fetchOrganisation(firebase, orgId) {
  return fetchRecord(doc(firebase.firestore, 'organisations', orgId));
}

export function fetchOrganisationBilling(firebase, orgId) {
  return fetchRecord(doc(firebase.firestore, 'organisations', orgId, 'private', 'billing'));
}

export function fetchOrganisationsPage(firebase, cursor) {
  const organisations = collection(firebase.firestore, 'organisations');
  return fetchPage(organisations, { orderFields: ['name'], cursor, pageSize: DIRECTORY_PAGE_SIZE });
}

export function createOrganisation(firebase, input) {
  return callFunction(firebase, 'createOrganisation', input);
}

export function updateOrganisation(firebase, input) {
  return callFunction(firebase, 'updateOrganisation', input);
}
