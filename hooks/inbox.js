import { fetchAlertShift } from '../lib/api/alertShift.js';
import { fetchInboxPage, markInboxRead, markNotificationsRead, watchUnreadNotifications } from '../lib/api/inbox.js';
import { useOpenPath } from '../providers/LinkProvider.js';
import { useUserId } from '../providers/SessionProvider.js';
import { queryKeys } from './queryKeys.js';
import { useFetchQuery } from './useFetchQuery.js';
import { useLiveQuery } from './useLiveQuery.js';
import { usePagedQuery } from './usePagedQuery.js';
import { useWriteMutation } from './useWriteMutation.js';

/** The inbox, newest first. Whether a row is unread comes from `useUnreadNotifications`, which is live. */
export function useInbox() {
  const userId = useUserId();
  return usePagedQuery({
    queryKey: queryKeys.inbox('pages'),
    fetchPage: (firebase, cursor) => fetchInboxPage(firebase, userId, cursor),
    staleTime: 0,
  });
}

/** Returns the unread notifications, and none until they have loaded. */
export function useUnreadNotifications() {
  const userId = useUserId();
  const { data: notifications = [] } = useLiveQuery({
    queryKey: queryKeys.inbox('unread'),
    subscribe: (firebase, observer) => watchUnreadNotifications(firebase, userId, observer),
  });
  return notifications;
}

export function useMarkNotificationsRead() {
  return useWriteMutation({ write: markNotificationsRead });
}

export function useMarkInboxRead() {
  const userId = useUserId();
  return useWriteMutation({ write: (firebase) => markInboxRead(firebase, userId) });
}

/** Returns `openNotification(notification)`, which opens its screen and marks it as read. */
export function useOpenNotification() {
  const openPath = useOpenPath();
  const markRead = useMarkNotificationsRead();
  return function openNotification({ id, path, readAt }) {
    if (readAt === null) {
      markRead.mutate({ notificationIds: [id] });
    }
    openPath(path);
  };
}

/** The shift that an alert opens now. It is not cached, because the answer changes as shifts are filled. */
export function useAlertShift(notificationId) {
  const userId = useUserId();
  return useFetchQuery({
    queryKey: queryKeys.alertShift(notificationId),
    fetchData: (firebase) => fetchAlertShift(firebase, { userId, notificationId, now: Date.now() }),
    gcTime: 0,
  });
}
