import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useUnreadNotifications } from '../hooks/inbox.js';
import { RoundButton } from './ui/index.js';

export function InboxButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unreadCount = useUnreadNotifications().length;
  return (
    <RoundButton
      icon="bell"
      label={t('inbox.title')}
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Inbox')}
    />
  );
}
