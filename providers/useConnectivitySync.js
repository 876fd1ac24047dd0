import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { restartNetwork, setNetworkEnabled, watchReachability } from '../lib/api/connection.js';
import { useServices } from './ServicesProvider.js';
import { useUserId } from './SessionProvider.js';

// NetInfo's own reachability test polls a third-party address.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Keeps `onlineManager` current. The app is online while the phone has a network and Firestore answers on it. */
export function useConnectivitySync() {
  const { firebase } = useServices();
  const userId = useUserId();
  const [hasNetwork, setHasNetwork] = useState(true);
  const [isReachable, setIsReachable] = useState(true);

  useEffect(() => NetInfo.addEventListener((state) => setHasNetwork(state.isConnected !== false)), []);

  useEffect(() => (userId ? watchReachability(firebase, userId, setIsReachable) : undefined), [firebase, userId]);

  useEffect(() => {
    if (hasNetwork) {
      return undefined;
    }
    setNetworkEnabled(firebase, false);
    return () => {
      setNetworkEnabled(firebase, true);
    };
  }, [firebase, hasNetwork]);

  useEffect(() => {
    if (!hasNetwork || isReachable) {
      return undefined;
    }
    return focusManager.subscribe((isFocused) => isFocused && restartNetwork(firebase));
  }, [firebase, hasNetwork, isReachable]);

  useEffect(() => onlineManager.setOnline(hasNetwork && isReachable), [hasNetwork, isReachable]);
}
