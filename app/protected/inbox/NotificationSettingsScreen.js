import { useTranslation } from 'react-i18next';

import { PushHint } from '../../../components/PushHint.js';
import {
  ListCard,
  ListRow,
  Screen,
  ScrollContent,
  SectionTitle,
  showErrorToast,
  StackHeader,
  SwitchRow,
  Text,
} from '../../../components/ui/index.js';
import { ACCESS } from '../../../functions/domain/access.js';
import { MAX_DAILY_ALERT_COUNT } from '../../../functions/domain/limits.js';
import { NOTIFICATION_CATEGORIES } from '../../../functions/domain/users.js';
import { useAccount, useUpdateAccount } from '../../../hooks/account.js';

const CATEGORY_ICONS = {
  alerts: 'search',
  matching: 'calendar',
  chat: 'message-circle',
  organisation: 'briefcase',
  reminders: 'clock',
};

function CategorySwitch({ category, isEnabled }) {
  const { t } = useTranslation();
  const updateAccount = useUpdateAccount();

  function setEnabled(value) {
    updateAccount.mutate({ changes: { [`settings.notifications.${category}`]: value } }, { onError: showErrorToast });
  }

  return (
    <SwitchRow
      icon={CATEGORY_ICONS[category]}
      tone={isEnabled ? 'brand' : 'neutral'}
      title={t(`notificationSettings.categories.${category}.title`)}
      detail={t(`notificationSettings.categories.${category}.detail`)}
      value={isEnabled}
      onChange={setEnabled}
      requiresNetwork
    />
  );
}

export function NotificationSettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const account = useAccount();
  const { notifications } = account.settings;

  return (
    <Screen header={<StackHeader title={t('notificationSettings.title')} />}>
      <ScrollContent>
        <PushHint />
        <SectionTitle title={t('notificationSettings.pushTitle')} />
        <ListCard>
          {NOTIFICATION_CATEGORIES.map((category) => (
            <CategorySwitch key={category} category={category} isEnabled={notifications[category] !== false} />
          ))}
        </ListCard>
        <Text variant="detail">{t('notificationSettings.explanation')}</Text>
        {ACCESS.verified(account) && (
          <>
            <SectionTitle title={t('notificationSettings.offerTitle')} />
            <ListCard>
              <ListRow
                icon="bookmark"
                title={t('savedFilters.title')}
                detail={t('notificationSettings.filtersDetail')}
                onPress={() => navigation.navigate('SavedFilters')}
              />
            </ListCard>
            <Text variant="detail">{t('notificationSettings.dailyLimit', { max: MAX_DAILY_ALERT_COUNT })}</Text>
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
