import { openSettings } from 'expo-linking';
import { useTranslation } from 'react-i18next';

import { usePushState, useRequestPush } from '../hooks/push.js';
import { Button, InlineAlert, showErrorToast } from './ui/index.js';

/**
 * Says why this phone receives no pushes, with the way to change that. It is hidden while pushes work.
 * `promptMessage` replaces the general reason to allow them.
 */
export function PushHint({ promptMessage }) {
  const { t } = useTranslation();
  const status = usePushState()?.status;
  const requestPush = useRequestPush();

  if (status === 'undetermined') {
    const action = <Button variant="link" label={t('push.enable')} onPress={requestPush} />;
    return <InlineAlert tone="brand" icon="bell" message={promptMessage ?? t('push.undetermined')} action={action} />;
  }
  if (status === 'denied') {
    const action = (
      <Button variant="link" label={t('common.openSettings')} onPress={() => openSettings().catch(showErrorToast)} />
    );
    return <InlineAlert tone="warning" icon="bell-off" message={t('push.denied')} action={action} />;
  }
  return status === 'unavailable' ? <InlineAlert icon="bell-off" message={t('push.unavailable')} /> : null;
}
