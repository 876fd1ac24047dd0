import { collection, doc, limit, orderBy, query, where } from 'firebase/firestore';

import { watchRecord, watchRecords } from './records.js';
import { callFunction } from './requests.js';

// A review queue is live, so each decision brings the next item into this window.
export const QUEUE_WINDOW_SIZE = 100;

export async function fetchMembers(firebase, orgId) {
  const { members } = await callFunction(firebase, 'listMembers', { orgId });
  return members;
}

export function watchApplications(firebase, orgId, observer) {
  const applicationsQuery = query(
    collection(firebase.firestore, 'memberships'),
    where('orgId', '==', orgId),
    where('status', '==', 'applied'),
    orderBy('createdAt'),
    limit(QUEUE_WINDOW_SIZE),
  );
  return watchRecords(applicationsQuery, observer);
}

export function watchMembership(firebase, membershipId, observer) {
  return watchRecord(doc(firebase.firestore, 'memberships', membershipId), observer);
}

export async function fetchMembershipDocuments(firebase, membershipId) {
  const { documents } = await callFunction(firebase, 'listMembershipDocuments', { membershipId });
  return documents;
}

export function reviewMembership(firebase, input) {
  return callFunction(firebase, 'reviewMembership', input);
}

export function setMemberRole(firebase, input) {
  return callFunction(firebase, 'setMemberRole', input);
}

export function endMembership(firebase, input) {
  return callFunction(firebase, 'endMembership', input);
}
