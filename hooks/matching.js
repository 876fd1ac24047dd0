import {
  countWorkedShifts,
  fetchMatchContact,
  fetchSharedShifts,
  matchResponse,
  matchResponses,
  undoMatch,
  watchSeriesResponses,
  watchShiftResponses,
} from '../lib/api/matching.js';
import { getToday } from '../functions/domain/amsterdamTime.js';
import { getSeriesKey } from '../functions/domain/shifts.js';
import { useUserId } from '../providers/SessionProvider.js';
import { queryKeys } from './queryKeys.js';
import { useShiftMutation } from './shifts.js';
import { useFetchQuery } from './useFetchQuery.js';
import { useLiveQuery } from './useLiveQuery.js';

/** Starts once `shift` has loaded. */
export function useShiftResponses(shift) {
  return useLiveQuery({
    queryKey: queryKeys.shiftResponses(shift?.id),
    subscribe: (firebase, observer) => watchShiftResponses(firebase, shift, observer),
    enabled: Boolean(shift),
  });
}

/** Starts once `shift` has loaded. */
export function useSeriesResponses(shift) {
  return useLiveQuery({
    queryKey: queryKeys.seriesResponses(shift && getSeriesKey(shift)),
    subscribe: (firebase, observer) => watchSeriesResponses(firebase, shift, observer),
    enabled: Boolean(shift),
  });
}

/** Returns how many past shifts `locumId` worked for `posterId`, or undefined until that has loaded. */
export function useWorkedShiftCount({ posterId, locumId }) {
  return useFetchQuery({
    queryKey: queryKeys.workHistory('count', posterId, locumId),
    fetchData: (firebase) => countWorkedShifts(firebase, { posterId, locumId, dateBefore: getToday(Date.now()) }),
  }).data;
}

export function useSharedShifts(colleagueId) {
  const userId = useUserId();
  return useFetchQuery({
    queryKey: queryKeys.workHistory('shifts', colleagueId),
    fetchData: (firebase) => fetchSharedShifts(firebase, { userId, colleagueId }),
  });
}

export function useMatchContact(shift) {
  return useFetchQuery({
    queryKey: queryKeys.matchContact(shift.id, shift.matchedUserId),
    fetchData: (firebase) => fetchMatchContact(firebase, shift.id),
  });
}

export function useMatchResponse() {
  return useShiftMutation(matchResponse);
}

export function useMatchResponses() {
  return useShiftMutation(matchResponses);
}

export function useUndoMatch() {
  return useShiftMutation(undoMatch);
}
