import { collection, query, where } from 'firebase/firestore';

import { watchRecords } from './records.js';
import { callFunction } from './requests.js';

export function watchShiftResponses(firebase, { userId, shiftId }, observer) {
  const responsesQuery = query(
    collection(firebase.firestore, 'responses'),
    where('posterId', '==', userId),
    where('shiftId', '==', shiftId),
  );
  return watchRecords(responsesQuery, observer);
}

export function matchResponse(firebase, input) {
  return callFunction(firebase, 'matchResponse', input);
}
