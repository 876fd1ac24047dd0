import { useEffect, useState } from 'react';

import { getToday } from '../functions/domain/amsterdamTime.js';
import { addDaysToDate } from '../functions/domain/dates.js';
import { getEarliestActiveDate } from '../functions/domain/periods.js';
import { watchPublishedEntries } from '../lib/api/roster.js';
import { queryKeys } from './queryKeys.js';
import { useLiveQuery } from './useLiveQuery.js';

/**
 * Listens to the entries from yesterday to tomorrow, and refetches them whenever `now` advances: once a minute.
 * Tomorrow's are included, and the date stays out of the key, so that the board rolls over without a network.
 */
export function useBoardEntries(orgId, { now, isVisible }) {
  const today = getToday(now);
  const range = { dateFrom: getEarliestActiveDate(now), dateTo: addDaysToDate(today, 1) };
  const { data, refetch, ...query } = useLiveQuery({
    queryKey: queryKeys.roster(orgId, 'board'),
    subscribe: (firebase, { next, error }) =>
      watchPublishedEntries(firebase, { orgId, ...range }, { next: (entries) => next({ ...range, entries }), error }),
    enabled: isVisible,
  });

  const [mountedAt] = useState(now);
  useEffect(() => {
    if (now !== mountedAt) {
      refetch();
    }
  }, [now, mountedAt, refetch]);

  const coversToday = data !== undefined && today <= data.dateTo;
  return { ...query, refetch, data: coversToday ? data.entries : undefined };
}
