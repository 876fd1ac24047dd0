import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CoverageBar } from '../../../components/CoverageBar.js';
import { ConfirmSheet, showSuccessToast } from '../../../components/ui/index.js';
import { subtractPeriod } from '../../../functions/domain/periods.js';
import { getCoverage } from '../../../functions/domain/responses.js';
import { useMatchResponse } from '../../../hooks/matching.js';
import { formatDateTitle, formatTimeRange } from '../../../lib/format/dates.js';
import { formatList, getFirstName } from '../../../lib/format/text.js';
import { RepostRow } from './RepostRow.js';

function describeRemainders(t, { remainders, otherResponses, repostRemainder }) {
  const times = formatList(remainders.map(formatTimeRange));
  if (!repostRemainder) {
    return t('responses.remaindersDropped', { times });
  }
  const names = otherResponses
    .filter((response) => remainders.some((remainder) => getCoverage(response, remainder).coveredPeriod))
    .map((response) => getFirstName(response.userName));
  const reposted = t('responses.remainders', { count: remainders.length, times });
  return names.length > 0
    ? `${reposted} ${t('responses.carried', { count: names.length, names: formatList(names) })}`
    : reposted;
}

/** `otherResponses` are the other `sent` responses. `onMatched` receives the result of `matchResponse`. */
export function MatchSheet({ shift, candidate, otherResponses, onMatched, onClose }) {
  const { t } = useTranslation();
  const match = useMatchResponse();
  const [repostRemainder, setRepostRemainder] = useState(true);
  const remainders = subtractPeriod(shift, candidate.coveredPeriod);

  function handleSuccess(result) {
    const remainderNote =
      result.carriedResponseCount > 0 ? t('responses.remainderNext') : t('responses.remainderPosted');
    onClose();
    showSuccessToast(
      t('responses.matched', { name: candidate.userName }),
      result.remainderIds.length > 0 ? remainderNote : null,
    );
    onMatched(result);
  }

  return (
    <ConfirmSheet
      overline={formatDateTitle(shift.date)}
      title={t('responses.confirmTitle', { name: getFirstName(candidate.userName) })}
      message={t('responses.confirmMessage')}
      confirmLabel={t('responses.match')}
      mutation={match}
      onConfirm={() => match.mutate({ responseId: candidate.id, repostRemainder }, { onSuccess: handleSuccess })}
      onClose={onClose}
    >
      <CoverageBar
        shift={shift}
        coveredPeriod={candidate.coveredPeriod}
        label={formatTimeRange(candidate.coveredPeriod)}
      />
      {remainders.length > 0 && (
        <RepostRow
          value={repostRemainder}
          onChange={setRepostRemainder}
          detail={describeRemainders(t, { remainders, otherResponses, repostRemainder })}
        />
      )}
    </ConfirmSheet>
  );
}
