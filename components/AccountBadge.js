import { useTranslation } from 'react-i18next';

import { DAY_MS, HOUR_MS } from '../functions/domain/amsterdamTime.js';
import { useNow } from '../hooks/useNow.js';
import { Badge } from './ui/index.js';

const TONES_BY_STATUS = { pending: 'warning', verified: 'success', rejected: 'danger', suspended: 'danger' };

function formatWaitingTime(t, elapsedMs) {
  if (elapsedMs < HOUR_MS) {
    return t('verifier.waitingBriefly');
  }
  return elapsedMs < DAY_MS
    ? t('verifier.waitingHours', { hours: Math.floor(elapsedMs / HOUR_MS) })
    : t('verifier.waitingDays', { count: Math.floor(elapsedMs / DAY_MS) });
}

/** The status of an account, or for a pending one how long it has been waiting. */
export function AccountBadge({ account: { status, submittedAt } }) {
  const { t } = useTranslation();
  const now = useNow();
  const label = status === 'pending' ? formatWaitingTime(t, now - submittedAt) : t(`accountStatuses.${status}`);
  return <Badge tone={TONES_BY_STATUS[status]} label={label} />;
}
