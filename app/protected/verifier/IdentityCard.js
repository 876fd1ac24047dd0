import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CopyableValue } from '../../../components/CopyableValue.js';
import { Button, Card, showErrorToast } from '../../../components/ui/index.js';
import { SPACE } from '../../../lib/design/dimensions.js';
import { openExternalUrl } from '../../../lib/services/externalApps.js';
import { AccountBadge } from './AccountBadge.js';
import { AccountRow } from './AccountRow.js';

const PUBLIC_REGISTER_URL = 'https://zoeken.bigregister.nl';

/** Copies `registerNumber` first, so that it can be pasted into the register's search form. */
async function openPublicRegister(registerNumber) {
  await setStringAsync(registerNumber);
  await openExternalUrl(PUBLIC_REGISTER_URL);
}

export function IdentityCard({ account, now }) {
  const { t } = useTranslation();
  const { registerNumber } = account;
  return (
    <Card isLarge gap="sm" style={[styles.card, !registerNumber && styles.rowOnly]}>
      <AccountRow account={account} trailing={<AccountBadge account={account} now={now} />} />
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

// The row brings its own vertical padding.
const styles = StyleSheet.create({
  card: { paddingTop: SPACE.xs },
  rowOnly: { paddingBottom: SPACE.xs },
});
