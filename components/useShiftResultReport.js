import { useTranslation } from 'react-i18next';

import { SHIFT_TYPE_STYLES } from '../lib/design/shiftStyles.js';
import { formatDateTitle, formatTimeRange } from '../lib/format/dates.js';
import { joinDetails } from '../lib/format/text.js';
import { useSheets } from '../providers/SheetProvider.js';
import { SkippedItemsSheet } from './SkippedItemsSheet.js';
import { showSuccessToast } from './ui/index.js';

function buildSkippedItem({ id, reason }, shifts) {
  const shift = shifts.find((candidate) => candidate.id === id);
  const detail = joinDetails(formatTimeRange(shift), shift.post ?? shift.practiceName);
  return { id, reason, rowProps: { ...SHIFT_TYPE_STYLES[shift.type], title: formatDateTitle(shift.date), detail } };
}

/**
 * Returns `reportResult(shifts, { shiftIds, skipped }, note)` for an action on several shifts: a toast with the
 * text at `successKey` above the optional `note`, or a notice that names each skipped shift and its reason.
 */
export function useShiftResultReport(successKey) {
  const { t } = useTranslation();
  const { openSheet } = useSheets();

  return function reportResult(shifts, { shiftIds, skipped }, note) {
    const successMessage = shiftIds.length > 0 ? t(successKey, { count: shiftIds.length }) : null;
    if (skipped.length === 0) {
      showSuccessToast(successMessage, note);
      return;
    }
    openSheet(SkippedItemsSheet, {
      title: t('shiftActions.skipped', { count: skipped.length }),
      successMessage,
      items: skipped.map((item) => buildSkippedItem(item, shifts)),
    });
  };
}
