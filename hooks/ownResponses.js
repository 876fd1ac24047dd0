import { respondToShifts, watchOwnResponses } from '../lib/api/ownResponses.js';
import { queryKeys } from './queryKeys.js';
import { useUpcomingQuery } from './useUpcomingQuery.js';
import { useWriteMutation } from './useWriteMutation.js';

export function useOwnResponses() {
  return useUpcomingQuery(queryKeys.ownResponses(), watchOwnResponses);
}

export function useRespondToShifts() {
  return useWriteMutation({ write: respondToShifts });
}
