import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';

import { AccountBadge } from '../../../components/AccountBadge.js';
import { CopyableValue } from '../../../components/CopyableValue.js';
import { PersonHeading } from '../../../components/PersonHeading.js';
import { Button, Card, showErrorToast } from '../../../components/ui/index.js';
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
  const { registerNumber } = account;
  return (
    <Card isLarge>
      <PersonHeading name={account.name} detail={formatRoleAndPlace(account)}>
        <AccountBadge account={account} />
      </PersonHeading>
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
