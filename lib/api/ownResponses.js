import { collection, query, where } from 'firebase/firestore';

import { ReasonError } from '../../functions/domain/errors.js';
import { watchRecords } from './records.js';
import { callFunction } from './requests.js';

export function watchOwnResponses(firebase, { userId, dateFrom }, observer) {
  const responsesQuery = query(
    collection(firebase.firestore, 'responses'),
    where('userId', '==', userId),
    where('shift.date', '>=', dateFrom),
  );
  return watchRecords(responsesQuery, observer);
}

/** Returns `{ shiftIds, skipped }`, and rejects with the first reason if every shift was skipped. */
export async function respondToShifts(firebase, input) {
  const result = await callFunction(firebase, 'respondToShifts', input);
  if (result.shiftIds.length === 0) {
    throw new ReasonError(result.skipped[0].reason, `respondToShifts skipped all of shiftIds=${input.shiftIds}`);
  }
  return result;
}
