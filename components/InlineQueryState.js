import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../hooks/useIsOnline.js';
import { Button, Column, ErrorAlert, InlineAlert, SkeletonRows } from './ui/index.js';

/** The offline, error or loading state of a `query` without data that fills only part of a screen or sheet. */
export function InlineQueryState({ query, rowCount = 3 }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (!isOnline) {
    return <InlineAlert icon="wifi-off" message={t('states.offlineTitle')} />;
  }
  if (query.error) {
    const retryButton = <Button variant="link" label={t('common.retry')} onPress={query.refetch} />;
    return <ErrorAlert error={query.error} action={retryButton} />;
  }
  return (
    <Column accessible role="progressbar" aria-label={t('common.loading')}>
      <SkeletonRows count={rowCount} />
    </Column>
  );
}
