import { useTranslation } from 'react-i18next';

import { DecisionReason } from '../../components/DecisionReason.js';
import { SupportButton } from '../../components/SupportButton.js';
import { ActionBar, Button, EmptyView, ListCard, ListRow, Screen, ScrollContent } from '../../components/ui/index.js';
import { useAccount } from '../../hooks/account.js';
import { useSignOut } from '../../hooks/session.js';

export function SuspendedScreen({ navigation }) {
  const { t } = useTranslation();
  const account = useAccount();
  const signOut = useSignOut();

  return (
    <Screen>
      <ScrollContent>
        <EmptyView icon="slash" tone="danger" title={t('suspension.title')} message={t('suspension.message')} />
        <DecisionReason reason={account.rejectReason} />
        <ListCard>
          <ListRow
            icon="shield"
            tone="info"
            title={t('suspension.privacy')}
            detail={t('suspension.privacyDetail')}
            onPress={() => navigation.navigate('Privacy')}
          />
        </ListCard>
        <SupportButton />
      </ScrollContent>
      <ActionBar>
        <Button variant="secondary" icon="log-out" label={t('auth.signOut')} onPress={signOut} fills />
      </ActionBar>
    </Screen>
  );
}
