import { getAuth, signInWithEmailAndPassword, signOut } from 'firebase/auth';
import { disableNetwork, enableNetwork, getFirestore, waitForPendingWrites } from 'firebase/firestore';
import { useEffect, useState } from 'react';
import { flushSync } from 'react-dom';

import { cachePersister } from '../../lib/services/cachePersister.js';
import { getTestEmail, TEST_PASSWORD } from '../testLogins.js';

async function clearAppStorage() {
  await cachePersister.removeClient();
  const appKeys = Object.keys(localStorage).filter((key) => !key.startsWith('firebase'));
  appKeys.forEach((key) => localStorage.removeItem(key));
}

async function switchUser(userId) {
  if (!userId) {
    await signOut(getAuth());
  } else if (getAuth().currentUser?.uid !== userId) {
    await signInWithEmailAndPassword(getAuth(), getTestEmail(userId), TEST_PASSWORD);
  }
}

/** Provides `window.stopApp()` and `window.startApp({ userId, path })`, a restart that is faster than a page load. */
export function RestartableRoot({ children }) {
  const [isRunning, setIsRunning] = useState(true);

  useEffect(() => {
    window.stopApp = async () => {
      flushSync(() => setIsRunning(false));
      await waitForPendingWrites(getFirestore());
      // Disabling the network rejects the reads that the app left pending.
      await disableNetwork(getFirestore());
    };
    window.startApp = async ({ userId, path }) => {
      await switchUser(userId);
      await clearAppStorage();
      await enableNetwork(getFirestore());
      window.history.replaceState(null, '', `/${path}`);
      setIsRunning(true);
    };
  }, []);

  return isRunning ? children : null;
}
