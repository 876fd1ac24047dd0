import { collection, doc, query, updateDoc, where, writeBatch } from 'firebase/firestore';

import { ACCESS } from '../../functions/domain/access.js';
import { getCoveringCells } from '../../functions/domain/geo.js';
import { buildHomeFields } from '../../functions/domain/users.js';
import { fetchRecord, fetchRecords, watchRecord } from './records.js';
import { awaitRequest } from './requests.js';

export function watchAccount(firebase, userId, observer) {
  return watchRecord(doc(firebase.firestore, 'users', userId), observer);
}

export function fetchAccount(firebase, userId) {
  return fetchRecord(doc(firebase.firestore, 'users', userId));
}

export function updateAccount(firebase, userId, changes) {
  return awaitRequest(updateDoc(doc(firebase.firestore, 'users', userId), changes));
}

export function fetchProfile(firebase, userId) {
  return fetchRecord(doc(firebase.firestore, 'profiles', userId));
}

export function updateProfile(firebase, userId, changes) {
  return awaitRequest(updateDoc(doc(firebase.firestore, 'profiles', userId), changes));
}

function fetchHomeFilters(firestore, userId) {
  const filters = collection(firestore, 'savedFilters');
  return fetchRecords(query(filters, where('userId', '==', userId), where('usesHomeLocation', '==', true)));
}

/** Moves the home of `account` to `place` in one batch, with every document that is derived from it. */
export async function updateHomeLocation({ firestore }, account, place) {
  const { id: userId, settings } = account;
  const { placeName, lat, lon } = place;
  // Only a verified user has saved filters, or may query them.
  const homeFilters = ACCESS.verified(account) ? await fetchHomeFilters(firestore, userId) : [];

  const batch = writeBatch(firestore);
  batch.update(doc(firestore, 'users', userId), {
    ...buildHomeFields(place),
    'settings.travelGeohashes': settings.isFindable ? getCoveringCells(place, settings.travelRadiusKm) : [],
  });
  batch.update(doc(firestore, 'profiles', userId), { placeName });
  for (const { id, radiusKm } of homeFilters) {
    const geohashes = getCoveringCells(place, radiusKm);
    batch.update(doc(firestore, 'savedFilters', id), { placeName, lat, lon, geohashes });
  }
  await awaitRequest(batch.commit());
}
