import { getEarliestActiveDate } from '../functions/domain/periods.js';
import { fetchBookings } from '../lib/api/bookings.js';
import { useUserId } from '../providers/SessionProvider.js';
import { useAvailabilityDays } from './availability.js';
import { useUpcomingWork } from './bookings.js';
import { combineQueries } from './combineQueries.js';
import { queryKeys } from './queryKeys.js';
import { useFetchQuery } from './useFetchQuery.js';
import { useNow } from './useNow.js';

/**
 * A query for `{ bookings, availabilityDays, hasHistory }`. Upcoming work comes from the listeners, so it shows
 * at once and offline. Earlier work in `year` is fetched, and `hasHistory` is false until it has been.
 */
export function useAgenda(year) {
  const userId = useUserId();
  const firstLiveDate = getEarliestActiveDate(useNow());
  const liveQuery = combineQueries({ upcomingWork: useUpcomingWork(), availabilityDays: useAvailabilityDays() });
  const yearQuery = useFetchQuery({
    queryKey: queryKeys.agenda(year),
    fetchData: (firebase) => fetchBookings(firebase, { userId, dateFrom: `${year}-01-01`, dateTo: `${year}-12-31` }),
  });
  const { error, refetch } = combineQueries({ liveQuery, yearQuery });
  if (!liveQuery.data) {
    return liveQuery;
  }

  const { upcomingWork, availabilityDays } = liveQuery.data;
  const bookings = [
    ...(yearQuery.data ?? []).filter((booking) => booking.date < firstLiveDate),
    ...upcomingWork.filter((booking) => booking.date >= firstLiveDate && booking.date.startsWith(year)),
  ];
  return {
    ...liveQuery,
    error,
    refetch,
    data: { bookings, availabilityDays, hasHistory: yearQuery.data !== undefined },
  };
}
