import * as Linking from 'expo-linking';
import { createContext, useContext, useEffect, useMemo, useState } from 'react';

import { getLinkPath } from '../lib/links.js';
import { useServices } from './ServicesProvider.js';

const PendingPathContext = createContext(null);
const OpenPathContext = createContext(null);
const TappedPushContext = createContext(null);

/** Holds the path that a link or notification asks for until navigation can open it, also across a sign-in. */
export function LinkProvider({ children }) {
  const { pushService } = useServices();
  const [pendingPath, setPendingPath] = useState(null);
  const [notificationId, setNotificationId] = useState(null);
  const tappedPush = useMemo(() => ({ notificationId, clearTap: () => setNotificationId(null) }), [notificationId]);

  useEffect(() => {
    function openUrl(url) {
      const path = url && getLinkPath(url);
      if (path) {
        setPendingPath(path);
      }
    }
    Linking.getInitialURL().then(openUrl);
    const subscription = Linking.addEventListener('url', (event) => openUrl(event.url));
    return () => subscription.remove();
  }, []);

  useEffect(
    () =>
      pushService.onOpen((data) => {
        setPendingPath(data.path);
        setNotificationId(data.notificationId);
      }),
    [pushService],
  );

  return (
    <OpenPathContext value={setPendingPath}>
      <PendingPathContext value={pendingPath}>
        <TappedPushContext value={tappedPush}>{children}</TappedPushContext>
      </PendingPathContext>
    </OpenPathContext>
  );
}

export function usePendingPath() {
  return useContext(PendingPathContext);
}

/** Returns `openPath(path)`, for a path such as `shifts/abc`. Null clears the pending path. */
export function useOpenPath() {
  return useContext(OpenPathContext);
}

/** Returns `{ notificationId, clearTap }` for the tapped push whose inbox row is still to be marked as read. */
export function useTappedPush() {
  return useContext(TappedPushContext);
}
