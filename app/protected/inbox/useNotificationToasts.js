import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { showToast } from '../../../components/ui/index.js';
import { MINUTE_MS } from '../../../functions/domain/amsterdamTime.js';
import { formatNotification } from '../../../functions/domain/notifications/formatNotification.js';
import { NOTIFICATION_KINDS } from '../../../functions/domain/notifications/kinds.js';
import { useOpenNotification } from '../../../hooks/inbox.js';
import { queryKeys } from '../../../hooks/queryKeys.js';
import { refreshQueries } from '../../../hooks/refreshQueries.js';
import { watchNotificationArrivals } from '../../../lib/api/inbox.js';
import { useLanguage } from '../../../providers/LanguageProvider.js';
import { useServices } from '../../../providers/ServicesProvider.js';
import { useUserId } from '../../../providers/SessionProvider.js';
import { getNotificationStyle } from './getNotificationStyle.js';

// An older notification arrived while the app was in the background or offline, and only counts on the bell.
const MAX_TOAST_AGE_MS = 2 * MINUTE_MS;

function isThreadOnScreen({ kind, actorId }, route) {
  return kind === 'chat_message' && route?.name === 'Thread' && route.params.userId === actorId;
}

/** Shows each new notification as a toast that opens it, and refreshes the lists that it changes. */
export function useNotificationToasts(navigationRef) {
  const { firebase } = useServices();
  const { language } = useLanguage();
  const userId = useUserId();
  const queryClient = useQueryClient();
  const openNotification = useOpenNotification();

  const handleArrival = useEffectEvent((notification) => {
    // A newer server can send a kind that this version of the app does not know.
    if (!NOTIFICATION_KINDS[notification.kind]) {
      return;
    }
    refreshQueries(queryClient, { queryKey: queryKeys.inbox('pages') });
    if (NOTIFICATION_KINDS[notification.kind].category === 'alerts') {
      refreshQueries(queryClient, { queryKey: queryKeys.search() });
    }
    const isRecent = Date.now() - notification.sentAt < MAX_TOAST_AGE_MS;
    if (isRecent && !isThreadOnScreen(notification, navigationRef.getCurrentRoute())) {
      const { title, body } = formatNotification(notification, language);
      const { icon, tone } = getNotificationStyle(notification);
      showToast({ title, message: body, icon, tone, onPress: () => openNotification(notification) });
    }
  });

  useEffect(
    () => watchNotificationArrivals(firebase, userId, (notification) => handleArrival(notification)),
    [firebase, userId],
  );
}
