import { collection, doc, limit, orderBy, query, serverTimestamp, where, writeBatch } from 'firebase/firestore';

import { fetchPage, fetchRecords, watchRecords } from './records.js';
import { awaitRequest } from './requests.js';

// One more than the highest count that the bell shows.
const UNREAD_PAGE_SIZE = 100;

function createInboxQuery(firebase, userId, ...constraints) {
  return query(collection(firebase.firestore, 'notifications'), where('userId', '==', userId), ...constraints);
}

function createUnreadQuery(firebase, userId) {
  const constraints = [where('readAt', '==', null), orderBy('sentAt', 'desc'), limit(UNREAD_PAGE_SIZE)];
  return createInboxQuery(firebase, userId, ...constraints);
}

export function fetchInboxPage(firebase, userId, cursor) {
  return fetchPage(createInboxQuery(firebase, userId), { orderFields: ['sentAt'], direction: 'desc', cursor });
}

export function watchUnreadNotifications(firebase, userId, observer) {
  return watchRecords(createUnreadQuery(firebase, userId), observer);
}

/**
 * Calls `onArrival(notification)` with the newest notification whenever one arrives after the first snapshot.
 * It shares the listener of `watchUnreadNotifications`, so it costs no reads.
 */
export function watchNotificationArrivals(firebase, userId, onArrival) {
  let latestSentAt = null;
  const unsubscribe = watchUnreadNotifications(firebase, userId, {
    next: ([newestNotification]) => {
      const sentAt = newestNotification?.sentAt ?? 0;
      if (latestSentAt !== null && sentAt > latestSentAt) {
        onArrival(newestNotification);
      }
      latestSentAt = Math.max(latestSentAt ?? 0, sentAt);
    },
    // The rules refuse the listener at sign-out and on suspension, after which nothing more arrives.
    error: () => unsubscribe(),
  });
  return unsubscribe;
}

export function markNotificationsRead(firebase, { notificationIds }) {
  const batch = writeBatch(firebase.firestore);
  for (const notificationId of notificationIds) {
    batch.update(doc(firebase.firestore, 'notifications', notificationId), { readAt: serverTimestamp() });
  }
  return awaitRequest(batch.commit());
}

export async function markInboxRead(firebase, userId) {
  let notifications;
  do {
    notifications = await fetchRecords(createUnreadQuery(firebase, userId));
    await markNotificationsRead(firebase, { notificationIds: notifications.map((notification) => notification.id) });
  } while (notifications.length === UNREAD_PAGE_SIZE);
}
