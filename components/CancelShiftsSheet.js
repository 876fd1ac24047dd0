import { useTranslation } from 'react-i18next';

import { removeDuplicates } from '../functions/domain/arrays.js';
import { useCancelShifts } from '../hooks/postedShifts.js';
import { formatShiftSpan } from '../lib/format/shifts.js';
import { formatList } from '../lib/format/text.js';
import { useShiftResultReport } from './useShiftResultReport.js';
import { ConfirmSheet, InlineAlert } from './ui/index.js';

export function CancelShiftsSheet({ shifts, onDone, onClose }) {
  const { t } = useTranslation();
  const cancel = useCancelShifts();
  const reportResult = useShiftResultReport('cancelShifts.done');
  const count = shifts.length;
  const locumNames = removeDuplicates(shifts.map((shift) => shift.matchedUserName).filter(Boolean));

  function handleSuccess(result) {
    onClose();
    onDone?.();
    reportResult(shifts, result);
  }

  return (
    <ConfirmSheet
      overline={formatShiftSpan(shifts)}
      title={t('cancelShifts.title', { count })}
      message={t('cancelShifts.message')}
      confirmLabel={t('cancelShifts.confirm', { count })}
      mutation={cancel}
      onConfirm={() => cancel.mutate({ shiftIds: shifts.map((shift) => shift.id) }, { onSuccess: handleSuccess })}
      onClose={onClose}
      isDestructive
    >
      {locumNames.length > 0 && (
        <InlineAlert
          tone="warning"
          message={t('cancelShifts.matched', { count: locumNames.length, names: formatList(locumNames) })}
        />
      )}
      {shifts.some((shift) => shift.rosterEntryId) && <InlineAlert message={t('cancelShifts.staysOnRoster')} />}
    </ConfirmSheet>
  );
}
