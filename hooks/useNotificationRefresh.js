import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useUnreadNotifications } from './inbox.js';
import { queryKeys } from './queryKeys.js';
import { refreshQueries } from './refreshQueries.js';

/** Fetched lists that other people change, with a notification to say so. */
const NOTIFIED_QUERY_KEYS = [
  queryKeys.organisationOffer(),
  queryKeys.ownInvoices(),
  queryKeys.members(),
  queryKeys.accountReviews('queue'),
];

/** Invalidates those of `NOTIFIED_QUERY_KEYS` whose data is older than the newest unread notification. */
export function useNotificationRefresh() {
  const queryClient = useQueryClient();
  const newestSentAt = Math.max(0, ...useUnreadNotifications().map((notification) => notification.sentAt));

  useEffect(() => {
    const predicate = ({ state }) => state.data !== undefined && state.dataUpdatedAt < newestSentAt;
    NOTIFIED_QUERY_KEYS.forEach((queryKey) => refreshQueries(queryClient, { queryKey, predicate }));
  }, [queryClient, newestSentAt]);
}
