import { useTranslation } from 'react-i18next';

import { Badge, ListCard, ListRow } from '../../components/ui/index.js';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout.js';
import { useNow } from '../../hooks/useNow.js';
import { formatTimeAgo } from '../../lib/format/dates.js';
import { joinDetails } from '../../lib/format/text.js';

export function VerificationSteps({ account }) {
  const { t } = useTranslation();
  const now = useNow();
  const isCompact = useIsCompactLayout();
  const statusLabel = t(`accountStatuses.${account.status}`);
  const isRejected = account.status === 'rejected';
  const reviewTone = isRejected ? 'danger' : 'warning';

  return (
    <ListCard>
      <ListRow
        icon="check"
        tone="success"
        title={t('verification.inviteUsed')}
        detail={account.invitedByName && t('verification.invitedBy', { name: account.invitedByName })}
      />
      <ListRow
        icon="check"
        tone="success"
        title={t('verification.proofReceived')}
        detail={joinDetails(t('register.proof'), formatTimeAgo(account.submittedAt, now))}
      />
      <ListRow
        icon={isRejected ? 'x' : 'clock'}
        tone={reviewTone}
        title={t('verification.review')}
        detail={isCompact ? statusLabel : t('verification.reviewDetail')}
        trailing={!isCompact && <Badge tone={reviewTone} label={statusLabel} />}
      />
      <ListRow icon="lock" title={t('verification.access')} detail={t('verification.accessDetail')} />
    </ListCard>
  );
}
