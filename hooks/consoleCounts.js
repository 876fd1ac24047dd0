import { getToday } from '../functions/domain/amsterdamTime.js';
import { addDaysToDate } from '../functions/domain/dates.js';
import { hasEnded } from '../functions/domain/periods.js';
import { watchPublishedEntries } from '../lib/api/roster.js';
import { useUserId } from '../providers/SessionProvider.js';
import { useApplications } from './members.js';
import { queryKeys } from './queryKeys.js';
import { useSubmittedForms } from './reregistration.js';
import { useLiveQuery } from './useLiveQuery.js';
import { useNow } from './useNow.js';

export const VACANCY_DAY_COUNT = 7;

/** Counts what this coordinator can decide on, which excludes their own form. Counts are undefined until loaded. */
export function useReviewCounts(orgId) {
  const userId = useUserId();
  const { data: applications } = useApplications(orgId);
  const { data: forms } = useSubmittedForms(orgId);
  if (!applications || !forms) {
    return {};
  }
  const formCount = forms.filter((form) => form.userId !== userId).length;
  return { applicationCount: applications.length, formCount, totalCount: applications.length + formCount };
}

/** Counts the published entries without a GP in the next `VACANCY_DAY_COUNT` days. Undefined until loaded. */
export function useVacancyCount(orgId) {
  const now = useNow();
  const dateFrom = getToday(now);
  const filter = { orgId, userId: null, dateFrom, dateTo: addDaysToDate(dateFrom, VACANCY_DAY_COUNT - 1) };
  const { data: entries } = useLiveQuery({
    queryKey: queryKeys.rosterEditor(orgId, 'vacant', dateFrom),
    subscribe: (firebase, observer) => watchPublishedEntries(firebase, filter, observer),
  });
  return entries?.filter((entry) => !hasEnded(entry, now)).length;
}
