import { getEarliestActiveDate } from '../functions/domain/periods.js';
import { useUserId } from '../providers/SessionProvider.js';
import { usePagedQuery } from './usePagedQuery.js';

/** Pages through the user's own records that precede those of `useUpcomingQuery`, newest first. */
export function useHistoryQuery(queryKey, fetchHistoryPage) {
  const userId = useUserId();
  return usePagedQuery({
    queryKey,
    fetchPage: (firebase, cursor) =>
      fetchHistoryPage(firebase, { userId, dateBefore: getEarliestActiveDate(Date.now()) }, cursor),
  });
}
