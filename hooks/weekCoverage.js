import { getToday } from '../functions/domain/amsterdamTime.js';
import { addDaysToDate, listDates } from '../functions/domain/dates.js';
import { hasEnded } from '../functions/domain/periods.js';
import { isVacantEntry } from '../functions/domain/rosterPlanning.js';
import { watchPublishedEntries } from '../lib/api/roster.js';
import { queryKeys } from './queryKeys.js';
import { useLiveQuery } from './useLiveQuery.js';
import { useNow } from './useNow.js';

/** `data` lists `{ date, entryCount, vacancyCount }` of the published roster, for seven days from today. */
export function useWeekCoverage(orgId) {
  const now = useNow();
  const dateFrom = getToday(now);
  const dateTo = addDaysToDate(dateFrom, 6);
  const query = useLiveQuery({
    queryKey: queryKeys.rosterEditor(orgId, 'coverage', dateFrom),
    subscribe: (firebase, observer) => watchPublishedEntries(firebase, { orgId, dateFrom, dateTo }, observer),
  });

  function summariseDate(date) {
    const entries = query.data.filter((entry) => entry.date === date);
    const vacancies = entries.filter((entry) => isVacantEntry(entry) && !hasEnded(entry, now));
    return { date, entryCount: entries.length, vacancyCount: vacancies.length };
  }

  return { ...query, data: query.data && listDates(dateFrom, dateTo).map(summariseDate) };
}
