import { useEffect, useMemo, useState } from 'react';

import { findConflictingBooking } from '../functions/domain/bookings.js';
import { getEarliestActiveDate, hasEnded } from '../functions/domain/periods.js';
import { matchesShiftFilter } from '../functions/domain/shiftFilter.js';
import { fetchSearchPage, mergeSearchPages } from '../lib/api/search.js';
import { useAcceptedMemberships } from './ownMemberships.js';
import { useOwnResponses } from './ownResponses.js';
import { queryKeys } from './queryKeys.js';
import { useNow } from './useNow.js';
import { usePagedQuery } from './usePagedQuery.js';

const RESULTS_PER_SCREEN = 20;

function selectShifts({ pages }) {
  return mergeSearchPages(pages);
}

/** A saved filter's `dateFrom` can lie in the past. */
function clampDateFrom(dateFrom) {
  const earliestDate = getEarliestActiveDate(Date.now());
  return dateFrom && dateFrom > earliestDate ? dateFrom : earliestDate;
}

/** Name and type stay out of the query: they are applied on the device, so changing them reuses loaded pages. */
function useNearbyShifts({ lat, lon, radiusKm, dateFrom, dateTo }) {
  const organisationIds = useAcceptedMemberships().map((membership) => membership.orgId);
  const scope = { lat, lon, radiusKm, dateFrom, dateTo, organisationIds };
  return usePagedQuery({
    queryKey: queryKeys.search(scope),
    fetchPage: (firebase, cursor) => fetchSearchPage(firebase, { ...scope, dateFrom: clampDateFrom(dateFrom) }, cursor),
    select: selectShifts,
  });
}

/**
 * Returns the open shifts that match `filter` and, if `bookings` is given, conflict with none of them. Paging
 * continues until a screenful is found or the range ends.
 */
export function useShiftSearch(filter, bookings) {
  const now = useNow();
  const query = useNearbyShifts(filter);
  // The results are marked with the user's responses. Listening now saves a round trip after they arrive.
  useOwnResponses();
  const shifts = useMemo(() => {
    const hasConflict = (shift) => bookings && findConflictingBooking(bookings, shift);
    return query.data?.filter(
      (shift) => !hasEnded(shift, now) && matchesShiftFilter(shift, filter) && !hasConflict(shift),
    );
  }, [query.data, filter, bookings, now]);
  const [target, setTarget] = useState(null);
  const targetCount = target?.filter === filter ? target.count : RESULTS_PER_SCREEN;

  useEffect(() => {
    if (shifts?.length < targetCount && !query.error) {
      query.loadMore();
    }
  });

  function loadMore() {
    setTarget({ filter, count: shifts.length + RESULTS_PER_SCREEN });
    query.loadMore();
  }

  return { ...query, data: shifts, loadMore };
}
