import { MINUTE_MS } from '../functions/domain/amsterdamTime.js';
import { addMonthsToMonth, getMonth, getMonthRange } from '../functions/domain/dates.js';
import { getEarliestActiveDate } from '../functions/domain/periods.js';
import { fetchOfferPage, watchPublishedEntries } from '../lib/api/roster.js';
import { offerRosterEntries } from '../lib/api/rosterActions.js';
import { useUserId } from '../providers/SessionProvider.js';
import { queryKeys } from './queryKeys.js';
import { useLiveQuery } from './useLiveQuery.js';
import { useToday } from './useNow.js';
import { usePagedQuery } from './usePagedQuery.js';
import { useWriteMutation } from './useWriteMutation.js';

/** The user's own published entries in one organisation and calendar year. */
export function useOwnRosterYear(orgId, year) {
  const filter = { orgId, userId: useUserId(), dateFrom: `${year}-01-01`, dateTo: `${year}-12-31` };
  return useLiveQuery({
    queryKey: queryKeys.roster(orgId, 'own', year),
    subscribe: (firebase, observer) => watchPublishedEntries(firebase, filter, observer),
  });
}

/** Everyone's published entries. Only this month and the next stay cached, which bounds the stored cache. */
export function useRosterMonth(orgId, month, { enabled }) {
  const currentMonth = getMonth(useToday());
  const staysCached = month === currentMonth || month === addMonthsToMonth(currentMonth, 1);
  return useLiveQuery({
    queryKey: queryKeys.roster(orgId, 'all', month),
    subscribe: (firebase, observer) => watchPublishedEntries(firebase, { orgId, ...getMonthRange(month) }, observer),
    enabled,
    ...(staysCached ? {} : { gcTime: MINUTE_MS }),
  });
}

/** The organisation's open shifts. With `hasResponses`, only those that someone has responded to. */
export function useOrganisationOffer(orgId, { hasResponses }) {
  return usePagedQuery({
    queryKey: queryKeys.organisationOffer(orgId, { hasResponses }),
    fetchPage: (firebase, cursor) =>
      fetchOfferPage(firebase, { orgId, hasResponses, dateFrom: getEarliestActiveDate(Date.now()) }, cursor),
  });
}

export function useOfferEntries() {
  return useWriteMutation({
    write: offerRosterEntries,
    invalidates: [queryKeys.organisationOffer(), queryKeys.search()],
  });
}
