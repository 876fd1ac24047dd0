import { useTranslation } from 'react-i18next';

import { ListCard, ListRow, SectionTitle } from '../../../components/ui/index.js';
import { useNow } from '../../../hooks/useNow.js';
import { formatInstant } from '../../../lib/format/dates.js';
import { joinDetails } from '../../../lib/format/text.js';

const HISTORY_STYLES = {
  account_registered: { icon: 'user-plus', tone: 'info' },
  account_resubmitted: { icon: 'refresh-cw', tone: 'info' },
  account_approved: { icon: 'check', tone: 'success' },
  account_rejected: { icon: 'x', tone: 'danger' },
  account_suspended: { icon: 'slash', tone: 'danger' },
  account_reinstated: { icon: 'unlock', tone: 'success' },
  account_corrected: { icon: 'edit-2', tone: 'neutral' },
  staff_created: { icon: 'user-plus', tone: 'neutral' },
  verifier_created: { icon: 'shield', tone: 'neutral' },
  coordinator_appointed: { icon: 'briefcase', tone: 'neutral' },
};

/** The latest audit log `entries` of an account. */
export function AccountHistory({ entries }) {
  const { t } = useTranslation();
  const now = useNow();
  return (
    <>
      <SectionTitle title={t('verifier.history')} />
      <ListCard>
        {entries.map(({ id, action, actorName, createdAt }) => (
          <ListRow
            key={id}
            {...HISTORY_STYLES[action]}
            title={t(`verifier.actions.${action}`)}
            detail={joinDetails(formatInstant(createdAt, now), actorName)}
          />
        ))}
      </ListCard>
    </>
  );
}
