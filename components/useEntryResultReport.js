import { useTranslation } from 'react-i18next';

import { sortEntries } from '../functions/domain/rosterPlanning.js';
import { SHIFT_TYPE_STYLES } from '../lib/design/shiftStyles.js';
import { formatDateTitle } from '../lib/format/dates.js';
import { formatEntryTitle } from '../lib/format/rosterEntries.js';
import { joinDetails } from '../lib/format/text.js';
import { useSheets } from '../providers/SheetProvider.js';
import { SkippedItemsSheet } from './SkippedItemsSheet.js';
import { showSuccessToast } from './ui/index.js';

function buildSkippedItem(entry) {
  return {
    id: entry.id,
    reason: entry.reason,
    rowProps: {
      ...SHIFT_TYPE_STYLES[entry.type],
      title: formatEntryTitle(entry),
      detail: joinDetails(formatDateTitle(entry.date, 'shortDate'), entry.userName),
    },
  };
}

/**
 * Returns `reportResult(result, entries)` for a roster callable that was sent `entries`: a toast with the
 * translation `doneKey`, or a sheet that names the skipped entries if there are any.
 */
export function useEntryResultReport(doneKey) {
  const { t } = useTranslation();
  const { openSheet } = useSheets();

  return function reportResult({ entryIds, skipped }, entries) {
    const successMessage = entryIds.length > 0 ? t(doneKey, { count: entryIds.length }) : null;
    if (skipped.length === 0) {
      showSuccessToast(successMessage);
      return;
    }
    const skippedEntries = skipped.map(({ id, reason }) => ({ ...entries.find((entry) => entry.id === id), reason }));
    openSheet(SkippedItemsSheet, {
      title: t('rosterSkipped.title', { count: skipped.length }),
      successMessage,
      items: sortEntries(skippedEntries).map(buildSkippedItem),
    });
  };
}
