import { useTranslation } from 'react-i18next';

import { ShiftStatusBadge } from '../../../components/ShiftBadges.js';
import { ShiftCard } from '../../../components/ShiftCard.js';
import { Badge } from '../../../components/ui/index.js';
import { formatDateTitle } from '../../../lib/format/dates.js';
import { getFirstName, joinDetails } from '../../../lib/format/text.js';

/** Only an organisation's shift names its location: the user's own practice is in the screen's header. */
export function formatPostedPlace(shift) {
  return joinDetails(shift.organisationId && shift.practiceName, shift.placeName);
}

/** Shows who works `shift`, or how many responded. `status` is its effective status. */
export function ProgressBadge({ shift, status, isCompact = false }) {
  const { t } = useTranslation();
  if (shift.cancelledAt) {
    return <ShiftStatusBadge status="cancelled" />;
  }
  if (shift.matchedUserName) {
    return (
      <Badge
        tone="success"
        icon="check"
        label={isCompact ? getFirstName(shift.matchedUserName) : shift.matchedUserName}
      />
    );
  }
  if (status !== 'open') {
    return <Badge label={t('myShifts.notFilled')} />;
  }
  return shift.responseCount > 0 ? (
    <Badge tone="info" icon="users" label={t('common.responseCount', { count: shift.responseCount })} />
  ) : (
    <Badge label={t('common.noResponses')} />
  );
}

export function PostedShiftCard({ shift, status, ...cardProps }) {
  return (
    <ShiftCard
      shift={shift}
      title={formatDateTitle(shift.date)}
      detail={formatPostedPlace(shift)}
      badges={<ProgressBadge shift={shift} status={status} />}
      {...cardProps}
    />
  );
}
