import { useTranslation } from 'react-i18next';

import { formatDateTitle } from '../lib/format/dates.js';
import { formatReason } from '../lib/format/errors.js';
import { useSheets } from '../providers/SheetProvider.js';
import { Button, InlineAlert, ListCard, ListRow, Sheet, showSuccessToast } from './ui/index.js';

function SkippedShiftsSheet({ successMessage, shifts, skipped, onClose }) {
  const { t } = useTranslation();
  const datesById = new Map(shifts.map((shift) => [shift.id, shift.date]));
  return (
    <Sheet
      title={t('shiftActions.skipped', { count: skipped.length })}
      actions={<Button label={t('common.done')} onPress={onClose} fills />}
      onClose={onClose}
    >
      {Boolean(successMessage) && <InlineAlert tone="success" message={successMessage} />}
      <ListCard>
        {skipped.map(({ id, reason }) => (
          <ListRow
            key={id}
            icon="skip-forward"
            tone="warning"
            title={formatDateTitle(datesById.get(id))}
            detail={formatReason(reason)}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}

/**
 * Returns `reportResult(shifts, { shiftIds, skipped })` for an action on several shifts: a toast with the text at
 * `successKey`, or a notice that names each skipped shift and its reason.
 */
export function useShiftResultReport(successKey) {
  const { t } = useTranslation();
  const { openSheet } = useSheets();

  return function reportResult(shifts, { shiftIds, skipped }) {
    const successMessage = shiftIds.length > 0 ? t(successKey, { count: shiftIds.length }) : null;
    if (skipped.length === 0) {
      showSuccessToast(successMessage);
    } else {
      openSheet(SkippedShiftsSheet, { successMessage, shifts, skipped });
    }
  };
}
