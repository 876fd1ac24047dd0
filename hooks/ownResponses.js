import { watchMatchedShifts } from '../lib/api/bookings.js';
import {
  fetchRespondedHistoryPage,
  respondToShifts,
  watchOwnResponses,
  withdrawResponses,
} from '../lib/api/ownResponses.js';
import { queryKeys } from './queryKeys.js';
import { useHistoryQuery } from './useHistoryQuery.js';
import { useUpcomingQuery } from './useUpcomingQuery.js';
import { useWriteMutation } from './useWriteMutation.js';

export function useOwnResponses() {
  return useUpcomingQuery(queryKeys.ownResponses(), watchOwnResponses);
}

export function useRespondedHistory() {
  return useHistoryQuery(queryKeys.respondedHistory(), fetchRespondedHistoryPage);
}

/** Returns the user's response to `shiftId` from the lists that My shifts shows, or undefined. */
export function useListedResponse(shiftId) {
  const { data: upcomingResponses = [] } = useOwnResponses();
  const { data: pastResponses = [] } = useRespondedHistory();
  return [...upcomingResponses, ...pastResponses].find((response) => response.shiftId === shiftId);
}

export function useRespondToShifts() {
  return useWriteMutation({ write: respondToShifts, invalidates: [queryKeys.organisationOffer()] });
}

export function useWithdrawResponses() {
  return useWriteMutation({ write: withdrawResponses, invalidates: [queryKeys.organisationOffer()] });
}

/** Returns the shifts matched to the user from last night onwards, and none until they have loaded. */
export function useMatchedShifts() {
  return useUpcomingQuery(queryKeys.matchedShifts(), watchMatchedShifts).data ?? [];
}
