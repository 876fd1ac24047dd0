import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';

import { AccountBadge } from '../../../components/AccountBadge.js';
import { CopyableValue } from '../../../components/CopyableValue.js';
import { PersonHeading } from '../../../components/PersonHeading.js';
import { Button, Card, Row, showErrorToast } from '../../../components/ui/index.js';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout.js';
import { formatRoleAndPlace } from '../../../lib/format/people.js';
import { openExternalUrl } from '../../../lib/services/externalApps.js';

const PUBLIC_REGISTER_URL = 'https://zoeken.bigregister.nl';

/** Copies `registerNumber` first, so that it can be pasted into the register's search form. */
async function openPublicRegister(registerNumber) {
  await setStringAsync(registerNumber);
  await openExternalUrl(PUBLIC_REGISTER_URL);
}

export function IdentityCard({ account }) {
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();
  const { registerNumber } = account;
  const badge = <AccountBadge account={account} />;
  return (
    <Card isLarge>
      <PersonHeading name={account.name} detail={formatRoleAndPlace(account)}>
        {!isCompact && badge}
      </PersonHeading>
      {isCompact && <Row>{badge}</Row>}
      {registerNumber && (
        <>
          <CopyableValue label={t('register.registerNumber')} value={registerNumber} />
          <Button
            variant="tinted"
            icon="external-link"
            label={t('verifier.openRegister')}
            onPress={() => openPublicRegister(registerNumber).catch(showErrorToast)}
          />
        </>
      )}
    </Card>
  );
}
