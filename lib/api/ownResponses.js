import { collection, query, where } from 'firebase/firestore';

import { SkippedItemsError } from './errors.js';
import { fetchPage, watchRecords } from './records.js';
import { callFunction } from './requests.js';

function createOwnResponsesQuery(firebase, userId, dateFilter) {
  return query(collection(firebase.firestore, 'responses'), where('userId', '==', userId), dateFilter);
}

export function watchOwnResponses(firebase, { userId, dateFrom }, observer) {
  return watchRecords(createOwnResponsesQuery(firebase, userId, where('shift.date', '>=', dateFrom)), observer);
}

export function fetchRespondedHistoryPage(firebase, { userId, dateBefore }, cursor) {
  const responsesQuery = createOwnResponsesQuery(firebase, userId, where('shift.date', '<', dateBefore));
  return fetchPage(responsesQuery, { orderFields: ['shift.date'], direction: 'desc', cursor });
}

/** Returns `{ shiftIds, skipped }`, and rejects with the first reason if every shift was skipped. */
export async function respondToShifts(firebase, input) {
  const result = await callFunction(firebase, 'respondToShifts', input);
  if (result.shiftIds.length === 0) {
    throw new SkippedItemsError(result.skipped[0].reason, `respondToShifts skipped all of shiftIds=${input.shiftIds}`);
  }
  return result;
}

export function withdrawResponses(firebase, input) {
  return callFunction(firebase, 'withdrawResponses', input);
}
