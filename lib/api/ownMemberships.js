import { collection, query, where } from 'firebase/firestore';

import { watchRecords } from './records.js';

export function watchOwnMemberships(firebase, userId, observer) {
  return watchRecords(query(collection(firebase.firestore, 'memberships'), where('userId', '==', userId)), observer);
}
