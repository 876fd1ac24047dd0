import { hashKey, onlineManager, useMutation, useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';

import { ReasonError } from '../functions/domain/errors.js';
import { SkippedItemsError } from '../lib/api/errors.js';
import { generateId } from '../lib/api/requests.js';
import { useServices } from '../providers/ServicesProvider.js';
import { refreshQueries } from './refreshQueries.js';

function getSettledStatus(error) {
  if (!error) {
    return 'success';
  }
  return error instanceof SkippedItemsError ? 'skipped' : 'error';
}

/**
 * The mutation behind every write. `write(firebase, { ...input, requestId })` is a `lib/api` function, and
 * `invalidates` lists the key prefixes of the fetched queries that it changes. Unlike the callbacks of `mutate`,
 * `onSuccess` also runs after the component has unmounted.
 *
 * - It fails at once while offline.
 * - `mutate` with the input of the request in flight does nothing, so a second tap is harmless.
 * - `mutate` with the input that just failed reuses its `requestId`, so the server acts on it once. Input
 *   that the server skipped gets a new one, so that it is judged again.
 */
export function useWriteMutation({ write, invalidates = [], mutationKey, onSuccess }) {
  const { firebase } = useServices();
  const queryClient = useQueryClient();
  const lastRequestRef = useRef(null);

  const mutation = useMutation({
    mutationKey,
    mutationFn: ({ input, requestId }) => {
      if (!onlineManager.isOnline()) {
        throw new ReasonError('DEVICE_OFFLINE', `Refused requestId=${requestId} while offline`);
      }
      return write(firebase, { ...input, requestId });
    },
    onSuccess,
    // A request that timed out may have been applied, so a failure invalidates too.
    onSettled: (data, error, request) => {
      request.status = getSettledStatus(error);
      invalidates.forEach((queryKey) => refreshQueries(queryClient, { queryKey }));
    },
  });

  function startRequest(input = {}, callbacks) {
    const inputHash = hashKey([input]);
    const previousRequest = lastRequestRef.current?.inputHash === inputHash ? lastRequestRef.current : null;
    if (previousRequest?.status === 'pending') {
      return;
    }
    const requestId = previousRequest?.status === 'error' ? previousRequest.requestId : generateId(firebase);
    lastRequestRef.current = { input, inputHash, requestId, status: 'pending' };
    mutation.mutate(lastRequestRef.current, callbacks);
  }

  return {
    mutate: startRequest,
    reset: mutation.reset,
    input: mutation.variables?.input,
    data: mutation.data,
    error: mutation.error,
    isPending: mutation.isPending,
    isSuccess: mutation.isSuccess,
    /** Unlike `isSuccess`, this is already true inside `onSuccess`. */
    hasSucceeded: () => lastRequestRef.current?.status === 'success',
  };
}
