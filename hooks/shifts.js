import { useQueryClient } from '@tanstack/react-query';

import { watchShift } from '../lib/api/shifts.js';
import { findCachedRecord } from './findCachedRecord.js';
import { queryKeys } from './queryKeys.js';
import { useLiveQuery } from './useLiveQuery.js';

const SHIFT_LIST_KEYS = [queryKeys.postedShifts(), queryKeys.matchedShifts(), queryKeys.search()];

export function useShift(shiftId) {
  const queryClient = useQueryClient();
  return useLiveQuery({
    queryKey: queryKeys.shift(shiftId),
    subscribe: (firebase, observer) => watchShift(firebase, shiftId, observer),
    placeholderData: () => findCachedRecord(queryClient, SHIFT_LIST_KEYS, shiftId),
  });
}
