import { useTranslation } from 'react-i18next';

import { formatPhoneNumber } from '../functions/domain/phoneNumbers.js';
import { useMatchContact } from '../hooks/matching.js';
import { useIsOnline } from '../hooks/useIsOnline.js';
import { formatError } from '../lib/format/errors.js';
import { openPhoneApp } from '../lib/services/externalApps.js';
import { Button, ListRow, showErrorToast } from './ui/index.js';

/** The phone number of the other party of a matched `shift`, with a button to call it. */
export function MatchContactRow({ shift }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { data: contact, error, refetch } = useMatchContact(shift);
  const rowProps = { icon: 'phone', overline: t('contact.phone') };

  if (contact?.phone) {
    const callButton = (
      <Button
        variant="link"
        label={t('contact.call')}
        accessibilityLabel={t('contact.callName', { name: contact.name })}
        onPress={() => openPhoneApp(contact.phone).catch(showErrorToast)}
      />
    );
    return <ListRow {...rowProps} tone="success" title={formatPhoneNumber(contact.phone)} action={callButton} />;
  }
  if (contact) {
    return <ListRow {...rowProps} title={t('contact.noPhone')} />;
  }
  if (error) {
    const retryButton = <Button variant="link" label={t('common.retry')} onPress={refetch} requiresNetwork />;
    return <ListRow {...rowProps} title={t('states.errorTitle')} detail={formatError(error)} action={retryButton} />;
  }
  return <ListRow {...rowProps} title={isOnline ? t('common.loading') : t('contact.offline')} />;
}
