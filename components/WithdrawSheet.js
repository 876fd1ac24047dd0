import { useTranslation } from 'react-i18next';

import { useWithdrawResponses } from '../hooks/ownResponses.js';
import { formatShiftSpan } from '../lib/format/shifts.js';
import { useShiftResultReport } from './useShiftResultReport.js';
import { ConfirmSheet } from './ui/index.js';

/** Withdraws the user's responses to `shifts`. */
export function WithdrawSheet({ shifts, onClose }) {
  const { t } = useTranslation();
  const withdraw = useWithdrawResponses();
  const reportResult = useShiftResultReport('withdrawResponses.done');

  function handleSuccess(result) {
    onClose();
    reportResult(shifts, result);
  }

  return (
    <ConfirmSheet
      overline={formatShiftSpan(shifts)}
      title={t('withdrawResponses.title', { count: shifts.length })}
      message={t('withdrawResponses.message')}
      confirmLabel={t('withdrawResponses.confirm')}
      mutation={withdraw}
      onConfirm={() => withdraw.mutate({ shiftIds: shifts.map((shift) => shift.id) }, { onSuccess: handleSuccess })}
      onClose={onClose}
      isDestructive
    />
  );
}
