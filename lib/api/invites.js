import { collection, query, where } from 'firebase/firestore';

import { fetchPage, fetchRecords } from './records.js';
import { callFunction } from './requests.js';

function getOwnInvitesQuery(firebase, userId) {
  return query(collection(firebase.firestore, 'invites'), where('inviterId', '==', userId));
}

export function fetchOpenInvites(firebase, userId) {
  return fetchRecords(query(getOwnInvitesQuery(firebase, userId), where('status', '==', 'open')));
}

export function fetchInvitePage(firebase, { userId, cursor }) {
  return fetchPage(getOwnInvitesQuery(firebase, userId), { orderFields: ['createdAt'], direction: 'desc', cursor });
}

export function createInvite(firebase, input) {
  return callFunction(firebase, 'createInvite', input);
}

export function revokeInvite(firebase, input) {
  return callFunction(firebase, 'revokeInvite', input);
}
