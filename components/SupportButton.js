import { useTranslation } from 'react-i18next';

import { openExternalUrl } from '../lib/services/externalApps.js';
import { Button, showErrorToast } from './ui/index.js';

const SUPPORT_EMAIL = process.env.EXPO_PUBLIC_SUPPORT_EMAIL;

/** Starts an e-mail to the operator. Renders nothing in a build without a support address. */
export function SupportButton() {
  const { t } = useTranslation();
  if (!SUPPORT_EMAIL) {
    return null;
  }
  return (
    <Button
      variant="tinted"
      icon="mail"
      label={t('help.contact')}
      onPress={() => openExternalUrl(`mailto:${SUPPORT_EMAIL}`).catch(showErrorToast)}
    />
  );
}
