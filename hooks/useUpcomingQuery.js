import { getEarliestActiveDate } from '../functions/domain/periods.js';
import { useUserId } from '../providers/SessionProvider.js';
import { useLiveQuery } from './useLiveQuery.js';

/**
 * Listens to the user's own records from last night onwards, through `watchRecords(firebase, range, observer)`.
 * The date stays out of `queryKey`, so that yesterday's cache still opens today.
 */
export function useUpcomingQuery(queryKey, watchRecords) {
  const userId = useUserId();
  return useLiveQuery({
    queryKey,
    subscribe: (firebase, observer) =>
      watchRecords(firebase, { userId, dateFrom: getEarliestActiveDate(Date.now()) }, observer),
  });
}
