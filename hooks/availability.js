import {
  fetchAvailableLocums,
  inviteLocumToShifts,
  saveAvailability,
  watchAvailabilityDays,
} from '../lib/api/availability.js';
import { useUserId } from '../providers/SessionProvider.js';
import { queryKeys } from './queryKeys.js';
import { usePagedQuery } from './usePagedQuery.js';
import { useUpcomingQuery } from './useUpcomingQuery.js';
import { useWriteMutation } from './useWriteMutation.js';

export function useAvailabilityDays() {
  return useUpcomingQuery(queryKeys.availability(), watchAvailabilityDays);
}

export function useSaveAvailability() {
  const userId = useUserId();
  return useWriteMutation({ write: (firebase, input) => saveAvailability(firebase, { ...input, userId }) });
}

export function useAvailableLocums(shiftIds) {
  return usePagedQuery({
    queryKey: queryKeys.availableLocums(shiftIds),
    fetchPage: (firebase, cursor) => fetchAvailableLocums(firebase, shiftIds, cursor),
  });
}

export function useInviteLocum() {
  return useWriteMutation({ write: inviteLocumToShifts, invalidates: [queryKeys.availableLocums()] });
}
