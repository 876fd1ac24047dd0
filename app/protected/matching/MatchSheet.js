import { useTranslation } from 'react-i18next';

import { CoverageBar } from '../../../components/CoverageBar.js';
import { ConfirmSheet, showSuccessToast } from '../../../components/ui/index.js';
import { useMatchResponse } from '../../../hooks/matching.js';
import { formatDateTitle, formatTimeRange } from '../../../lib/format/dates.js';
import { getFirstName } from '../../../lib/format/text.js';

export function MatchSheet({ shift, candidate, onClose }) {
  const { t } = useTranslation();
  const match = useMatchResponse();

  function handleSuccess() {
    onClose();
    showSuccessToast(t('responses.matched', { name: candidate.userName }));
  }

  return (
    <ConfirmSheet
      overline={formatDateTitle(shift.date)}
      title={t('responses.confirmTitle', { name: getFirstName(candidate.userName) })}
      message={t('responses.confirmMessage')}
      confirmLabel={t('responses.match')}
      mutation={match}
      onConfirm={() => match.mutate({ responseId: candidate.id }, { onSuccess: handleSuccess })}
      onClose={onClose}
    >
      <CoverageBar
        shift={shift}
        coveredPeriod={candidate.coveredPeriod}
        label={formatTimeRange(candidate.coveredPeriod)}
      />
    </ConfirmSheet>
  );
}
