import { doc, updateDoc } from 'firebase/firestore';

import { fetchRecord, watchRecord } from './records.js';
import { awaitRequest } from './requests.js';

export function watchAccount(firebase, userId, observer) {
  return watchRecord(doc(firebase.firestore, 'users', userId), observer);
}

export function updateAccount(firebase, userId, changes) {
  return awaitRequest(updateDoc(doc(firebase.firestore, 'users', userId), changes));
}

export function fetchProfile(firebase, userId) {
  return fetchRecord(doc(firebase.firestore, 'profiles', userId));
}
