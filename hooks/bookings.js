import { useMemo } from 'react';

import { listBusyBookings } from '../functions/domain/availability.js';
import { mergeBookings } from '../functions/domain/bookings.js';
import { watchMatchedShifts, watchOwnRosterEntries } from '../lib/api/bookings.js';
import { useAvailabilityDays } from './availability.js';
import { combineQueries } from './combineQueries.js';
import { queryKeys } from './queryKeys.js';
import { useUpcomingQuery } from './useUpcomingQuery.js';

/** A query whose `data` is everything that the user works from last night onwards. */
export function useUpcomingWork() {
  const shiftsQuery = useUpcomingQuery(queryKeys.matchedShifts(), watchMatchedShifts);
  const entriesQuery = useUpcomingQuery(queryKeys.ownRosterEntries(), watchOwnRosterEntries);
  const [matchedShifts, rosterEntries] = [shiftsQuery.data, entriesQuery.data];
  const data = useMemo(
    () => matchedShifts && rosterEntries && mergeBookings({ matchedShifts, rosterEntries }),
    [matchedShifts, rosterEntries],
  );
  return { ...combineQueries({ shiftsQuery, entriesQuery }), data };
}

/** Returns what a shift can conflict with: the user's upcoming work and busy dates. Undefined until loaded. */
export function useUpcomingBookings() {
  const { data: workBookings } = useUpcomingWork();
  const { data: availabilityDays } = useAvailabilityDays();
  return useMemo(
    () => workBookings && availabilityDays && [...workBookings, ...listBusyBookings(availabilityDays)],
    [workBookings, availabilityDays],
  );
}
