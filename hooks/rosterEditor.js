import { getToday, MINUTE_MS } from '../functions/domain/amsterdamTime.js';
import { getMonth, getMonthRange } from '../functions/domain/dates.js';
import { getLatestAllowedDate, hasEnded } from '../functions/domain/periods.js';
import { listWeekMonths } from '../functions/domain/rosterPlanning.js';
import { fetchEntries, watchEntries } from '../lib/api/roster.js';
import {
  deleteRosterEntries,
  fetchBusyEntryIds,
  publishRosterEntries,
  saveRosterEntries,
  saveRosterEntry,
} from '../lib/api/rosterActions.js';
import { combineQueries } from './combineQueries.js';
import { queryKeys } from './queryKeys.js';
import { useFetchQuery } from './useFetchQuery.js';
import { useLiveQuery } from './useLiveQuery.js';
import { useWriteMutation } from './useWriteMutation.js';

/** The fetched queries that depend on published entries. The entries themselves arrive through listeners. */
export const ROSTER_DEPENDENT_KEYS = [
  queryKeys.rosterConflicts(),
  queryKeys.organisationOffer(),
  queryKeys.agenda(),
  queryKeys.invoicing(),
];

function useMonthEntries(orgId, month) {
  return useLiveQuery({
    queryKey: queryKeys.rosterEditor(orgId, 'month', month),
    subscribe: (firebase, observer) => watchEntries(firebase, { orgId, ...getMonthRange(month) }, observer),
    // Entries are saved whole, so an outdated copy must not be shown for editing.
    gcTime: MINUTE_MS,
  });
}

/** Every entry, drafts included, of the whole months that `week` lies in: members' hours are counted by month. */
export function useEntriesAroundWeek(orgId, week) {
  const query = combineQueries({
    [getMonth(week.dateFrom)]: useMonthEntries(orgId, getMonth(week.dateFrom)),
    [getMonth(week.dateTo)]: useMonthEntries(orgId, getMonth(week.dateTo)),
  });
  return { ...query, data: query.data && listWeekMonths(week).flatMap((month) => query.data[month]) };
}

function useUpcomingEntries(orgId, equalFields, now) {
  const filter = { orgId, ...equalFields, dateFrom: getToday(now), dateTo: getLatestAllowedDate(now) };
  const { data: entries = [] } = useLiveQuery({
    queryKey: queryKeys.rosterEditor(orgId, 'upcoming', equalFields),
    subscribe: (firebase, observer) => watchEntries(firebase, filter, observer),
  });
  return entries.filter((entry) => entry.date > filter.dateFrom || !hasEnded(entry, now));
}

/** Returns the upcoming `drafts`, and the published `vacancies` that are not on offer. */
export function useRosterBacklog(orgId, now) {
  return {
    drafts: useUpcomingEntries(orgId, { status: 'draft' }, now),
    vacancies: useUpcomingEntries(orgId, { status: 'published', userId: null, isOffered: false }, now),
  };
}

/** The entries in `range`, fetched anew for every use, so that a copy never relies on a cached list. */
export function useExistingEntries(orgId, range, { enabled }) {
  return useFetchQuery({
    queryKey: queryKeys.rosterEditor(orgId, 'range', range),
    fetchData: (firebase) => fetchEntries(firebase, { orgId, ...range }),
    // A refetch after a lost reply would find the copies themselves, and leave nothing for Retry to send.
    staleTime: Infinity,
    gcTime: 0,
    enabled,
  });
}

/** The ids of those `entries` during which `member` works already. Does nothing without a member. */
export function useBusyEntryIds(orgId, member, entries) {
  const entryIds = entries.map((entry) => entry.id).sort();
  return useFetchQuery({
    queryKey: queryKeys.rosterConflicts(orgId, member?.id, entryIds),
    fetchData: (firebase) => fetchBusyEntryIds(firebase, { orgId, userId: member.id, entryIds }),
    enabled: member !== null,
  });
}

export function useSaveEntries() {
  return useWriteMutation({ write: saveRosterEntries, invalidates: ROSTER_DEPENDENT_KEYS });
}

export function useSaveEntry() {
  return useWriteMutation({ write: saveRosterEntry, invalidates: ROSTER_DEPENDENT_KEYS });
}

export function usePublishEntries() {
  return useWriteMutation({ write: publishRosterEntries, invalidates: ROSTER_DEPENDENT_KEYS });
}

export function useDeleteEntries() {
  return useWriteMutation({ write: deleteRosterEntries, invalidates: ROSTER_DEPENDENT_KEYS });
}
