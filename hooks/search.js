import { useEffect, useMemo, useState } from 'react';

import { getEarliestActiveDate, hasEnded } from '../functions/domain/periods.js';
import { matchesShiftFilter } from '../functions/domain/shiftFilter.js';
import { fetchSearchPage, mergeSearchPages } from '../lib/api/search.js';
import { useAcceptedMemberships } from './ownMemberships.js';
import { queryKeys } from './queryKeys.js';
import { useNow } from './useNow.js';
import { usePagedQuery } from './usePagedQuery.js';

const RESULTS_PER_SCREEN = 20;

function selectShifts({ pages }) {
  return mergeSearchPages(pages);
}

/** Name and type stay out of the query: they are applied on the device, so changing them reuses loaded pages. */
function useNearbyShifts({ lat, lon, radiusKm, dateFrom, dateTo }) {
  const organisationIds = useAcceptedMemberships().map((membership) => membership.orgId);
  const scope = { lat, lon, radiusKm, dateFrom, dateTo, organisationIds };
  return usePagedQuery({
    queryKey: queryKeys.search(scope),
    fetchPage: (firebase, cursor) =>
      fetchSearchPage(firebase, { ...scope, dateFrom: dateFrom ?? getEarliestActiveDate(Date.now()) }, cursor),
    select: selectShifts,
  });
}

/** Returns the open shifts that match `filter`. Paging continues until a screenful is found or the range ends. */
export function useShiftSearch(filter) {
  const now = useNow();
  const query = useNearbyShifts(filter);
  const shifts = useMemo(
    () => query.data?.filter((shift) => !hasEnded(shift, now) && matchesShiftFilter(shift, filter)),
    [query.data, filter, now],
  );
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
