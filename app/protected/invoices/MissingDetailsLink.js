import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/ui/index.js';
import { useUserId } from '../../../providers/SessionProvider.js';

/** Leads to whoever can complete a member's billing details: a chat with them, or the coordinator's own form. */
export function MissingDetailsLink({ userId, userName, onBeforeNavigate }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwn = userId === useUserId();

  function openRoute(name, params) {
    onBeforeNavigate?.();
    navigation.navigate(name, params);
  }

  if (isOwn) {
    return <Button variant="link" label={t('billing.complete')} onPress={() => openRoute('Billing')} />;
  }
  return (
    <Button
      variant="link"
      label={t('invoicing.openChat')}
      accessibilityLabel={t('invoicing.openChatWith', { name: userName })}
      onPress={() => openRoute('Thread', { userId })}
    />
  );
}
