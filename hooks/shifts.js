import { useMemo } from 'react';

import { comparePeriods } from '../functions/domain/periods.js';
import { getEffectiveStatus } from '../functions/domain/shifts.js';
import { watchOpenSeriesShifts, watchShift } from '../lib/api/shifts.js';
import { useUserId } from '../providers/SessionProvider.js';
import { useAcceptedMemberships } from './ownMemberships.js';
import { queryKeys } from './queryKeys.js';
import { useListedRecord } from './useListedRecord.js';
import { useLiveQuery } from './useLiveQuery.js';
import { useNow } from './useNow.js';
import { useWriteMutation } from './useWriteMutation.js';

const SHIFT_LIST_KEYS = [
  queryKeys.postedShifts(),
  queryKeys.matchedShifts(),
  queryKeys.search(),
  queryKeys.organisationOffer(),
  queryKeys.seriesShifts(),
  queryKeys.postedHistory(),
  queryKeys.agenda(),
  queryKeys.workHistory('shifts'),
];

/** The fetched queries that show shifts, or the roster entries behind them. */
const SHIFT_DEPENDENT_KEYS = [
  queryKeys.agenda(),
  queryKeys.lastPostedShift(),
  queryKeys.organisationOffer(),
  queryKeys.roster(),
  queryKeys.rosterEditor(),
  queryKeys.search(),
  queryKeys.workHistory(),
];

/** A `useWriteMutation` for a `write` that changes shifts. */
export function useShiftMutation(write) {
  return useWriteMutation({ write, invalidates: SHIFT_DEPENDENT_KEYS });
}

/** Without a `shiftId`, the query stays without data. */
export function useShift(shiftId) {
  const query = useLiveQuery({
    queryKey: queryKeys.shift(shiftId),
    subscribe: (firebase, observer) => watchShift(firebase, shiftId, observer),
    enabled: Boolean(shiftId),
  });
  return useListedRecord(query, SHIFT_LIST_KEYS, shiftId);
}

/** Listens to the shifts in the series of `shift` that are still open, in date order. */
export function useOpenSeriesShifts(shift) {
  const now = useNow();
  const query = useLiveQuery({
    queryKey: queryKeys.seriesShifts(shift?.posterId, shift?.seriesId),
    subscribe: (firebase, observer) => watchOpenSeriesShifts(firebase, shift, observer),
    enabled: Boolean(shift?.seriesId),
  });
  const openShifts = useMemo(() => {
    const shifts = shift?.seriesId === null ? [shift] : query.data;
    return shifts?.filter((seriesShift) => getEffectiveStatus(seriesShift, now) === 'open').sort(comparePeriods);
  }, [shift, query.data, now]);
  return { ...query, data: openShifts };
}

/** True for the poster of `shift`, and for the coordinators of its organisation. */
export function useIsShiftManager(shift) {
  const userId = useUserId();
  const isCoordinator = useAcceptedMemberships().some(
    (membership) => membership.orgId === shift?.organisationId && membership.role === 'coordinator',
  );
  return shift?.posterId === userId || isCoordinator;
}
