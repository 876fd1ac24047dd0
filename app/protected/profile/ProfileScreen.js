import { useTranslation } from 'react-i18next';

import {
  Avatar,
  Button,
  ListCard,
  ListRow,
  Screen,
  ScreenHeader,
  ScrollContent,
} from '../../../components/ui/index.js';
import { useAccount } from '../../../hooks/account.js';
import { useSignOut } from '../../../hooks/session.js';

export function ProfileScreen() {
  const { t } = useTranslation();
  const account = useAccount();
  const signOut = useSignOut();
  return (
    <Screen header={<ScreenHeader overline={t(`roles.${account.role}`)} title={t('tabs.Profile')} />}>
      <ScrollContent>
        <ListCard>
          <ListRow leading={<Avatar name={account.name} />} title={account.name} detail={account.email} />
        </ListCard>
        <Button variant="secondary" icon="log-out" label={t('auth.signOut')} onPress={signOut} />
      </ScrollContent>
    </Screen>
  );
}
