import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from './Button.js';
import { EmptyView } from './EmptyView.js';

/** Explains that something is deleted or private. Without `children`, the way on is the previous screen. */
export function UnavailableView({ title, message, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const backButton = navigation.canGoBack() && <Button label={t('states.goBack')} onPress={navigation.goBack} />;
  return (
    <EmptyView
      icon="eye-off"
      tone="neutral"
      title={title ?? t('states.unavailableTitle')}
      message={message ?? t('states.unavailableMessage')}
    >
      {children ?? backButton}
    </EmptyView>
  );
}
