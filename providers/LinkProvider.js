import * as Linking from 'expo-linking';
import { createContext, useContext, useEffect, useState } from 'react';

import { getLinkPath } from '../lib/links.js';

const PendingPathContext = createContext(null);
const OpenPathContext = createContext(null);

/** Holds the path that a link or notification asks for until navigation can open it, also across a sign-in. */
export function LinkProvider({ children }) {
  const [pendingPath, setPendingPath] = useState(null);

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

  return (
    <OpenPathContext value={setPendingPath}>
      <PendingPathContext value={pendingPath}>{children}</PendingPathContext>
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
