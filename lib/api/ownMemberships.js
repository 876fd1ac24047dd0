import { collection, query, where } from 'firebase/firestore';

import { watchRecords } from './records.js';
import { callFunction } from './requests.js';

export function watchOwnMemberships(firebase, userId, observer) {
  return watchRecords(query(collection(firebase.firestore, 'memberships'), where('userId', '==', userId)), observer);
}

export function applyToOrganisation(firebase, input) {
  return callFunction(firebase, 'applyToOrganisation', input);
}

export function setMembershipDocuments(firebase, input) {
  return callFunction(firebase, 'setMembershipDocuments', input);
}
