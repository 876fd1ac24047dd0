import { matchResponse, watchShiftResponses } from '../lib/api/matching.js';
import { useUserId } from '../providers/SessionProvider.js';
import { queryKeys } from './queryKeys.js';
import { useLiveQuery } from './useLiveQuery.js';
import { useWriteMutation } from './useWriteMutation.js';

export function useShiftResponses(shiftId) {
  const userId = useUserId();
  return useLiveQuery({
    queryKey: queryKeys.shiftResponses(shiftId),
    subscribe: (firebase, observer) => watchShiftResponses(firebase, { userId, shiftId }, observer),
  });
}

export function useMatchResponse() {
  return useWriteMutation({ write: matchResponse, invalidates: [queryKeys.search()] });
}
