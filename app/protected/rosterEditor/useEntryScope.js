import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipGroup } from '../../../components/ui/index.js';
import { groupByKey } from '../../../functions/domain/arrays.js';
import { getMonth, getWeekNumber } from '../../../functions/domain/dates.js';
import { listEntriesInRange, sortEntries } from '../../../functions/domain/rosterPlanning.js';
import { formatDateRange, formatDateTitle } from '../../../lib/format/dates.js';

/** Lists all entries, then `week` and each month if that holds some but not all of them. */
function listScopes(t, entries, week) {
  const fullScope = { label: t('rosterEditor.all'), entries };
  if (!week) {
    return [fullScope];
  }
  const weekScope = {
    label: t('calendar.week', { week: getWeekNumber(week.dateFrom) }),
    entries: listEntriesInRange(entries, week),
  };
  const monthScopes = [...groupByKey(entries, (entry) => getMonth(entry.date))].map(([month, monthEntries]) => ({
    label: formatDateTitle(month, 'monthYear'),
    entries: monthEntries,
  }));
  const isPartial = (scope) => scope.entries.length > 0 && scope.entries.length < entries.length;
  return [fullScope, ...[weekScope, ...monthScopes].filter(isPartial)];
}

/**
 * Lets a bulk action narrow its `candidates` to `week` or to a month; without `week`, it applies to all of them.
 * Returns the chosen `entries`, their period as `periodText`, and the `chips` to render.
 */
export function useEntryScope(candidates, week) {
  const { t } = useTranslation();
  const [scopeIndex, setScopeIndex] = useState(0);
  const scopes = listScopes(t, sortEntries(candidates), week);
  const { entries } = scopes[scopeIndex];
  const chips = scopes.length > 1 && (
    <ChipGroup>
      {scopes.map(({ label }, index) => (
        <Chip
          key={label}
          role="radio"
          label={label}
          isSelected={index === scopeIndex}
          onPress={() => setScopeIndex(index)}
        />
      ))}
    </ChipGroup>
  );
  return { entries, periodText: formatDateRange(entries[0].date, entries.at(-1).date), chips };
}
