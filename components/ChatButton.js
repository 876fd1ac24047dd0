import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from './ui/index.js';

/** Opens the thread with `userId`, about the optional `shiftId`. `isPrimary` makes it the screen's main button. */
export function ChatButton({ userId, shiftId, isPrimary = false, ...buttonProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openThread() {
    const previousRoute = navigation.getState().routes.at(-2);
    if (previousRoute?.name === 'Thread' && previousRoute.params.userId === userId) {
      navigation.goBack();
    } else {
      navigation.navigate('Thread', { userId, shiftId });
    }
  }

  return (
    <Button
      variant={isPrimary ? 'primary' : 'secondary'}
      icon="message-circle"
      label={t('shiftDetail.openChat')}
      onPress={openThread}
      fills={isPrimary}
      {...buttonProps}
    />
  );
}
