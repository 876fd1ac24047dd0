import { useState } from 'react';

import { createShifts } from '../lib/api/createShifts.js';
import { generateId } from '../lib/api/requests.js';
import { fetchLastPostedShift, watchPostedShifts } from '../lib/api/shifts.js';
import { useServices } from '../providers/ServicesProvider.js';
import { useUserId } from '../providers/SessionProvider.js';
import { useAccount } from './account.js';
import { queryKeys } from './queryKeys.js';
import { useFetchQuery } from './useFetchQuery.js';
import { useUpcomingQuery } from './useUpcomingQuery.js';
import { useWriteMutation } from './useWriteMutation.js';

export function usePostedShifts() {
  return useUpcomingQuery(queryKeys.postedShifts(), watchPostedShifts);
}

export function useLastPostedShift() {
  const userId = useUserId();
  return useFetchQuery({
    queryKey: queryKeys.lastPostedShift(),
    fetchData: (firebase) => fetchLastPostedShift(firebase, userId),
  });
}

/** Uses one id for the form's lifetime instead of `requestId`, so that an edited retry cannot post twice. */
export function useCreateShifts() {
  const services = useServices();
  const poster = useAccount();
  const [formId] = useState(() => generateId(services.firebase));
  return useWriteMutation({
    write: (firebase, { values }) => createShifts(firebase, { ...values, formId, poster }),
    invalidates: [queryKeys.lastPostedShift(), queryKeys.search()],
  });
}
