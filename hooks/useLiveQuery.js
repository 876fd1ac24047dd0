import { hashKey, skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useReducer, useState } from 'react';

import { useServices } from '../providers/ServicesProvider.js';

/**
 * Feeds a Firestore listener into the query cache. `subscribe(firebase, observer)` returns its unsubscribe
 * function, and is called again when `queryKey` changes or on `refetch`. Call it in screens, not in list rows.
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
  return { data, dataUpdatedAt, error, refetch };
}
