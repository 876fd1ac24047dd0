import { collection, doc } from 'firebase/firestore';
import { httpsCallable } from 'firebase/functions';

import { applyTimeout } from '../../functions/domain/timeout.js';

const DEFAULT_TIMEOUT_MS = 20_000;

/** Every SDK call passes through here: without a connection, the SDK's promises can stay pending forever. */
export function awaitRequest(promise, timeoutMs = DEFAULT_TIMEOUT_MS) {
  return applyTimeout(promise, timeoutMs);
}

export async function callFunction(firebase, name, input, { timeoutMs = DEFAULT_TIMEOUT_MS } = {}) {
  const callable = httpsCallable(firebase.functions, name, { timeout: timeoutMs });
  const { data } = await awaitRequest(callable(input), timeoutMs);
  return data;
}

/** Returns a random 20-character id, without a request. */
export function generateId(firebase) {
  return doc(collection(firebase.firestore, 'ids')).id;
}
