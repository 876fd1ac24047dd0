import { focusManager, hashKey, onlineManager, skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useReducer, useState } from 'react';

import { isAccessError } from '../lib/api/errors.js';
import { useServices } from '../providers/ServicesProvider.js';

const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

/**
 * The SDK never restarts a listener that has failed. This calls `resubscribe` on reconnecting, on return to the
 * foreground and, unless the rules denied access, after a delay that doubles with `attemptCount`.
 */
function useResubscription({ error, attemptCount, resubscribe }) {
  useEffect(() => {
    if (!error) {
      return undefined;
    }
    const delayMs = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** attemptCount, MAX_RETRY_DELAY_MS);
    const timer = isAccessError(error) ? undefined : setTimeout(resubscribe, delayMs);
    const unsubscribeOnline = onlineManager.subscribe((isOnline) => isOnline && resubscribe());
    const unsubscribeFocus = focusManager.subscribe((isFocused) => isFocused && resubscribe());
    return () => {
      clearTimeout(timer);
      unsubscribeOnline();
      unsubscribeFocus();
    };
  }, [error, attemptCount, resubscribe]);
}

/**
 * Feeds a Firestore listener into the query cache. `subscribe(firebase, observer)` returns its unsubscribe
 * function, and is called again when `queryKey` changes, on `refetch` and after a failure. Call it in screens,
 * not in list rows.
 */
export function useLiveQuery({ queryKey, subscribe, enabled = true, ...queryOptions }) {
  const { firebase } = useServices();
  const queryClient = useQueryClient();
  const { data, dataUpdatedAt } = useQuery({ queryKey, queryFn: skipToken, ...queryOptions });
  const [attemptCount, refetch] = useReducer((count) => count + 1, 0);
  const [failure, setFailure] = useState(null);
  const subscriptionId = `${hashKey(queryKey)}:${attemptCount}`;

  const startListener = useEffectEvent(() =>
    subscribe(firebase, {
      next: (nextData) => {
        setFailure(null);
        queryClient.setQueryData(queryKey, nextData);
      },
      error: (error) => setFailure({ subscriptionId, error }),
    }),
  );
  useEffect(() => (enabled ? startListener() : undefined), [enabled, subscriptionId]);

  const error = failure?.subscriptionId === subscriptionId ? failure.error : null;
  useResubscription({ error, attemptCount, resubscribe: refetch });
  return { data, dataUpdatedAt, error, refetch };
}
