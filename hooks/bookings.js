import { useMemo } from 'react';

import { mergeBookings } from '../functions/domain/bookings.js';
import { watchMatchedShifts, watchOwnRosterEntries } from '../lib/api/bookings.js';
import { queryKeys } from './queryKeys.js';
import { useUpcomingQuery } from './useUpcomingQuery.js';

/** Returns everything that the user works from last night onwards, or undefined until it has loaded. */
export function useUpcomingBookings() {
  const { data: matchedShifts } = useUpcomingQuery(queryKeys.matchedShifts(), watchMatchedShifts);
  const { data: rosterEntries } = useUpcomingQuery(queryKeys.ownRosterEntries(), watchOwnRosterEntries);
  return useMemo(
    () => matchedShifts && rosterEntries && mergeBookings({ matchedShifts, rosterEntries }),
    [matchedShifts, rosterEntries],
  );
}
