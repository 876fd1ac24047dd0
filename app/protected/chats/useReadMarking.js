import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';

import { useMarkThreadRead } from '../../../hooks/chatThreads.js';
import { useIsOnline } from '../../../hooks/useIsOnline.js';
import { useUserId } from '../../../providers/SessionProvider.js';

/** Keeps the user's unread count at zero while they are looking at the thread. */
export function useReadMarking(thread) {
  const unreadCount = thread.unreadCounts[useUserId()];
  const isScreenFocused = useIsFocused();
  const isAppActive = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const shouldMark = useIsOnline() && isScreenFocused && isAppActive && unreadCount > 0;
  const markRead = useMarkThreadRead();
  // `lastMessageAt` makes the request differ from one for an earlier message that is still in flight.
  const markThreadRead = useEffectEvent((lastMessageAt) => markRead.mutate({ threadId: thread.id, lastMessageAt }));

  useEffect(() => {
    if (shouldMark) {
      markThreadRead(thread.lastMessageAt);
    }
  }, [shouldMark, thread.lastMessageAt]);
}
