import { useMemo } from 'react';

import { fetchMessagePage, watchMessagesSince } from '../lib/api/chat.js';
import { combineQueries } from './combineQueries.js';
import { queryKeys } from './queryKeys.js';
import { useLiveQuery } from './useLiveQuery.js';
import { usePagedQuery } from './usePagedQuery.js';

function mergeMessages(pagedMessages, liveMessages = []) {
  const messagesById = new Map([...liveMessages, ...pagedMessages].map((message) => [message.id, message]));
  return [...messagesById.values()].sort((left, right) => right.createdAt - left.createdAt);
}

/**
 * Returns a thread's stored messages, newest first. Messages never change, so pages are fetched once, and a
 * listener adds everything after the first page.
 */
export function useMessages(threadId) {
  const pagedQuery = usePagedQuery({
    queryKey: queryKeys.chatMessages(threadId),
    fetchPage: (firebase, cursor) => fetchMessagePage(firebase, threadId, cursor),
    staleTime: Infinity,
  });
  const instant = pagedQuery.data?.[0]?.createdAt ?? 0;
  const liveQuery = useLiveQuery({
    queryKey: queryKeys.chatMessages(threadId, instant),
    subscribe: (firebase, observer) => watchMessagesSince(firebase, { threadId, instant }, observer),
    enabled: pagedQuery.data !== undefined,
  });
  const data = useMemo(
    () => pagedQuery.data && mergeMessages(pagedQuery.data, liveQuery.data),
    [pagedQuery.data, liveQuery.data],
  );
  return { ...pagedQuery, ...combineQueries({ pagedQuery, liveQuery }), data };
}
