import { collection, deleteDoc, doc, query, setDoc, updateDoc, where } from 'firebase/firestore';

import { ReasonError } from '../../functions/domain/errors.js';
import { MAX_SAVED_FILTER_COUNT } from '../../functions/domain/limits.js';
import { buildSavedFilter, findSavedFilter, findUnusedFilterId } from '../../functions/domain/savedFilters.js';
import { fetchRecords, watchRecords } from './records.js';
import { awaitRequest } from './requests.js';

function createFiltersQuery(firebase, userId) {
  return query(collection(firebase.firestore, 'savedFilters'), where('userId', '==', userId));
}

function getFilterReference(firebase, filterId) {
  return doc(firebase.firestore, 'savedFilters', filterId);
}

export function watchSavedFilters(firebase, userId, observer) {
  return watchRecords(createFiltersQuery(firebase, userId), observer);
}

/** Equal criteria reuse their id, so a retry after a lost reply stores no second filter. */
async function fetchIdForNewFilter(firebase, userId, criteria) {
  const savedFilters = await fetchRecords(createFiltersQuery(firebase, userId));
  const filterId = findSavedFilter(savedFilters, criteria)?.id ?? findUnusedFilterId(userId, savedFilters);
  if (!filterId) {
    const message = `userId=${userId} has filterCount=${savedFilters.length}`;
    throw new ReasonError('TOO_MANY_FILTERS', message, { max: MAX_SAVED_FILTER_COUNT });
  }
  return filterId;
}

/** Replaces the filter with `filterId`, or adds one if that is undefined. */
export async function saveFilter(firebase, { account, filterId, criteria, notify }) {
  const id = filterId ?? (await fetchIdForNewFilter(firebase, account.id, criteria));
  await awaitRequest(setDoc(getFilterReference(firebase, id), buildSavedFilter({ account, criteria, notify })));
}

export function setFilterNotify(firebase, { filterId, notify }) {
  return awaitRequest(updateDoc(getFilterReference(firebase, filterId), { notify }));
}

export function deleteFilter(firebase, { filterId }) {
  return awaitRequest(deleteDoc(getFilterReference(firebase, filterId)));
}
