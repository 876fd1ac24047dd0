import { useTranslation } from 'react-i18next';

import { QueryView, RoundButton, Screen, SkeletonRows, StackHeader } from '../../../components/ui/index.js';
import { useInbox } from '../../../hooks/inbox.js';
import { InboxList } from './InboxList.js';

export function InboxScreen({ navigation }) {
  const { t } = useTranslation();
  const inbox = useInbox();
  const header = (
    <StackHeader title={t('inbox.title')}>
      <RoundButton
        icon="settings"
        label={t('notificationSettings.title')}
        onPress={() => navigation.navigate('NotificationSettings')}
      />
    </StackHeader>
  );

  return (
    <Screen header={header} query={inbox}>
      <QueryView query={inbox} skeleton={<SkeletonRows count={7} />}>
        {(notifications) => <InboxList notifications={notifications} query={inbox} />}
      </QueryView>
    </Screen>
  );
}
