import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { DecisionReason } from '../../../components/DecisionReason.js';
import { InlineAlert, ListCard, ListRow, SectionTitle } from '../../../components/ui/index.js';
import { AccountHistory } from './AccountHistory.js';
import { IdentityCard } from './IdentityCard.js';
import { ProofCard } from './ProofCard.js';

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

export function AccountDetails({ account }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { email, postcode, houseNumber, invitedByName } = account;

  return (
    <>
      <IdentityCard account={account} />
      <DecisionReason reason={account.rejectReason} />
      {account.role !== 'staff' && <Proofs proofs={account.proofs} />}
      <ListCard>
        {account.coordinatedOrganisations.map(({ id, name }) => (
          <ListRow
            key={id}
            icon="briefcase"
            overline={t('verifier.coordinatorOf')}
            title={name}
            onPress={() => navigation.navigate('OrganisationDetail', { orgId: id })}
          />
        ))}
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
      {account.history.length > 0 && <AccountHistory entries={account.history} />}
    </>
  );
}
