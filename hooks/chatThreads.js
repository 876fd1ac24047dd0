import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';

import { markThreadRead, openThread, watchThread, watchThreads } from '../lib/api/chat.js';
import { useUserId } from '../providers/SessionProvider.js';
import { queryKeys } from './queryKeys.js';
import { useFetchQuery } from './useFetchQuery.js';
import { useListedRecord } from './useListedRecord.js';
import { useLiveQuery } from './useLiveQuery.js';
import { useWriteMutation } from './useWriteMutation.js';

const THREAD_PAGE_SIZE = 30;
const THREAD_LIST_KEYS = [queryKeys.chatThreads()];

/** Threads reorder with every message, so a further page widens the one listener instead of adding a cursor. */
export function useThreads() {
  const userId = useUserId();
  const [threadCount, setThreadCount] = useState(THREAD_PAGE_SIZE);
  const query = useLiveQuery({
    queryKey: queryKeys.chatThreads(threadCount),
    subscribe: (firebase, observer) => watchThreads(firebase, { userId, threadCount }, observer),
    placeholderData: keepPreviousData,
  });
  const hasNextPage = query.data?.length === threadCount;

  function loadMore() {
    if (hasNextPage) {
      setThreadCount(threadCount + THREAD_PAGE_SIZE);
    }
  }

  return { ...query, hasNextPage, loadMore };
}

export function useUnreadMessageCount() {
  const userId = useUserId();
  const { data: threads = [] } = useThreads();
  return threads.reduce((total, thread) => total + thread.unreadCounts[userId], 0);
}

export function useThread(threadId) {
  const query = useLiveQuery({
    queryKey: queryKeys.chatThread(threadId),
    subscribe: (firebase, observer) => watchThread(firebase, threadId, observer),
  });
  return useListedRecord(query, THREAD_LIST_KEYS, threadId);
}

/** A query and not a mutation: the call is idempotent, and should run on opening, on Retry and on reconnecting. */
export function useThreadOpening({ userId, shiftId }) {
  return useFetchQuery({
    queryKey: queryKeys.chatThread('opening', userId, shiftId),
    fetchData: (firebase) => openThread(firebase, { userId, shiftId }),
    staleTime: Infinity,
    gcTime: 0,
  });
}

export function useMarkThreadRead() {
  return useWriteMutation({ write: markThreadRead });
}
