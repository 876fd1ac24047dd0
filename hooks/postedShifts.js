import { useState } from 'react';

import { createShifts } from '../lib/api/createShifts.js';
import { generateId } from '../lib/api/requests.js';
import {
  cancelShifts,
  fetchLastPostedShift,
  fetchPostedHistoryPage,
  updateShifts,
  watchPostedShifts,
} from '../lib/api/shifts.js';
import { useServices } from '../providers/ServicesProvider.js';
import { useUserId } from '../providers/SessionProvider.js';
import { useAccount } from './account.js';
import { queryKeys } from './queryKeys.js';
import { useShiftMutation } from './shifts.js';
import { useFetchQuery } from './useFetchQuery.js';
import { useHistoryQuery } from './useHistoryQuery.js';
import { useUpcomingQuery } from './useUpcomingQuery.js';

export function usePostedShifts() {
  return useUpcomingQuery(queryKeys.postedShifts(), watchPostedShifts);
}

export function usePostedHistory() {
  return useHistoryQuery(queryKeys.postedHistory(), fetchPostedHistoryPage);
}

export function useLastPostedShift() {
  const userId = useUserId();
  return useFetchQuery({
    queryKey: queryKeys.lastPostedShift(),
    fetchData: (firebase) => fetchLastPostedShift(firebase, userId),
  });
}

/**
 * Every attempt uses the same form id instead of `requestId`, so that an edited retry cannot post twice.
 * `renewFormId` allows a further batch, once the outcome of the earlier one is known.
 */
export function useCreateShifts() {
  const services = useServices();
  const poster = useAccount();
  const [formId, setFormId] = useState(() => generateId(services.firebase));
  const mutation = useShiftMutation((firebase, { values }) => createShifts(firebase, { ...values, formId, poster }));
  return { ...mutation, renewFormId: () => setFormId(generateId(services.firebase)) };
}

export function useUpdateShifts() {
  return useShiftMutation(updateShifts);
}

export function useCancelShifts() {
  return useShiftMutation(cancelShifts);
}
