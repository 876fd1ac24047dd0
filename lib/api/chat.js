import { collection, doc, limit, orderBy, query, serverTimestamp, setDoc, where } from 'firebase/firestore';

import { getErrorReason } from './errors.js';
import { fetchPage, fetchRecord, watchRecord, watchRecords } from './records.js';
import { awaitRequest, callFunction } from './requests.js';

function getMessagesCollection(firebase, threadId) {
  return collection(firebase.firestore, 'chatThreads', threadId, 'messages');
}

/** Watches the user's most recent threads. One without messages has a null `lastMessageAt` and is left out. */
export function watchThreads(firebase, { userId, threadCount }, observer) {
  const threadsQuery = query(
    collection(firebase.firestore, 'chatThreads'),
    where('memberIds', 'array-contains', userId),
    where('lastMessageAt', '>', new Date(0)),
    orderBy('lastMessageAt', 'desc'),
    limit(threadCount),
  );
  return watchRecords(threadsQuery, observer);
}

export function watchThread(firebase, threadId, observer) {
  return watchRecord(doc(firebase.firestore, 'chatThreads', threadId), observer);
}

export function fetchMessagePage(firebase, threadId, cursor) {
  return fetchPage(getMessagesCollection(firebase, threadId), {
    orderFields: ['createdAt'],
    direction: 'desc',
    cursor,
  });
}

export function watchMessagesSince(firebase, { threadId, instant }, observer) {
  return watchRecords(
    query(getMessagesCollection(firebase, threadId), where('createdAt', '>=', new Date(instant))),
    observer,
  );
}

export function openThread(firebase, { userId, shiftId }) {
  return callFunction(firebase, 'openThread', { userId, shiftId });
}

export function markThreadRead(firebase, { threadId }) {
  return callFunction(firebase, 'markThreadRead', { threadId });
}

/** Sending the same `id` again stores nothing twice. */
export async function sendMessage(firebase, { threadId, id, senderId, text }) {
  const reference = doc(getMessagesCollection(firebase, threadId), id);
  try {
    await awaitRequest(setDoc(reference, { senderId, text, createdAt: serverTimestamp() }));
  } catch (error) {
    // The rules deny a repeated create as an update, so a denial can mean that an earlier attempt arrived.
    if (getErrorReason(error) !== 'NOT_ALLOWED' || !(await fetchRecord(reference))) {
      throw error;
    }
  }
}
