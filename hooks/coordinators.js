import { appointCoordinator, fetchCoordinators } from '../lib/api/coordinators.js';
import { queryKeys } from './queryKeys.js';
import { useFetchQuery } from './useFetchQuery.js';
import { useWriteMutation } from './useWriteMutation.js';

/** The accounts of an organisation's coordinators. For verifiers. */
export function useCoordinators(orgId) {
  return useFetchQuery({
    queryKey: queryKeys.accountReviews('coordinators', orgId),
    fetchData: (firebase) => fetchCoordinators(firebase, orgId),
  });
}

export function useAppointCoordinator() {
  return useWriteMutation({ write: appointCoordinator, invalidates: [queryKeys.accountReviews()] });
}
