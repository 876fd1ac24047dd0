import { useTranslation } from 'react-i18next';

import { sortEntries } from '../functions/domain/rosterPlanning.js';
import { useSheets } from '../providers/SheetProvider.js';
import { SkippedEntriesSheet } from './SkippedEntriesSheet.js';
import { showSuccessToast } from './ui/index.js';

/**
 * Returns `reportResult(result, entries)` for a roster callable that was sent `entries`: a toast with the
 * translation `doneKey`, or a sheet that names the skipped entries if there are any.
 */
export function useEntryResultReport(doneKey) {
  const { t } = useTranslation();
  const { openSheet } = useSheets();

  return function reportResult({ entryIds, skipped }, entries) {
    const doneTitle = t(doneKey, { count: entryIds.length });
    if (skipped.length === 0) {
      showSuccessToast(doneTitle);
      return;
    }
    const skippedEntries = skipped.map(({ id, reason }) => ({ ...entries.find((entry) => entry.id === id), reason }));
    openSheet(SkippedEntriesSheet, {
      doneTitle: entryIds.length > 0 ? doneTitle : null,
      entries: sortEntries(skippedEntries),
    });
  };
}
