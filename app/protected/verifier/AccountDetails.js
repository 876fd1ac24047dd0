import { useTranslation } from 'react-i18next';

import { DecisionReason } from '../../../components/DecisionReason.js';
import { InlineAlert, ListCard, ListRow, SectionTitle } from '../../../components/ui/index.js';
import { useNow } from '../../../hooks/useNow.js';
import { formatInstant } from '../../../lib/format/dates.js';
import { joinDetails } from '../../../lib/format/text.js';
import { IdentityCard } from './IdentityCard.js';
import { ProofCard } from './ProofCard.js';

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
};

function Proofs({ proofs }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle title={t('verifier.proof')} />
      {proofs.length === 0 && <InlineAlert tone="warning" message={t('verifier.noProof')} />}
      {proofs.map((proof) => (
        <ProofCard key={proof.documentId} proof={proof} />
      ))}
    </>
  );
}

function History({ entries, now }) {
  const { t } = useTranslation();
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

export function AccountDetails({ account }) {
  const { t } = useTranslation();
  const now = useNow();
  const { email, postcode, houseNumber, invitedByName } = account;

  return (
    <>
      <IdentityCard account={account} now={now} />
      <DecisionReason reason={account.rejectReason} />
      {account.role !== 'staff' && <Proofs proofs={account.proofs} />}
      <ListCard>
        {invitedByName && <ListRow icon="user-plus" overline={t('verifier.invitedBy')} title={invitedByName} />}
        <ListRow icon="mail" overline={t('common.email')} title={email} />
        {postcode && (
          <ListRow
            icon="map-pin"
            overline={t('verifier.address')}
            title={t('verifier.addressLine', { postcode, houseNumber })}
          />
        )}
      </ListCard>
      {account.history.length > 0 && <History entries={account.history} now={now} />}
    </>
  );
}
