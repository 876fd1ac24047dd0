import { useEffect, useEffectEvent } from 'react';

import { ACCESS } from '../../../functions/domain/access.js';
import { useAccount } from '../../../hooks/account.js';
import { useLocaleSync, usePushTokenSync } from '../../../hooks/deviceSync.js';
import { useMarkNotificationsRead } from '../../../hooks/inbox.js';
import { useIsOnline } from '../../../hooks/useIsOnline.js';
import { useNotificationRefresh } from '../../../hooks/useNotificationRefresh.js';
import { useTappedPush } from '../../../providers/LinkProvider.js';
import { useNotificationToasts } from './useNotificationToasts.js';

function useMarkTappedPushRead() {
  const { notificationId, clearTap } = useTappedPush();
  const isOnline = useIsOnline();
  const markRead = useMarkNotificationsRead();
  const markTapRead = useEffectEvent(() => {
    markRead.mutate({ notificationIds: [notificationId] });
    clearTap();
  });

  useEffect(() => {
    if (notificationId && isOnline) {
      markTapRead();
    }
  }, [notificationId, isOnline]);
}

function InboxListeners({ account, navigationRef }) {
  useLocaleSync(account);
  useNotificationRefresh();
  useNotificationToasts(navigationRef);
  useMarkTappedPushRead();
  return null;
}

/** The notification work that runs on every screen. It renders nothing. */
export function NotificationListeners({ navigationRef }) {
  const account = useAccount();
  usePushTokenSync(account);
  return ACCESS.notSuspended(account) ? <InboxListeners account={account} navigationRef={navigationRef} /> : null;
}
