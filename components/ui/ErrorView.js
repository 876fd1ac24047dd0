import { useTranslation } from 'react-i18next';

import { formatError } from '../../lib/format/errors.js';
import { Button } from './Button.js';
import { EmptyView } from './EmptyView.js';

export function ErrorView({ error, onRetry }) {
  const { t } = useTranslation();
  return (
    <EmptyView icon="alert-circle" tone="danger" title={t('states.errorTitle')} message={formatError(error)}>
      <Button label={t('common.retry')} onPress={onRetry} />
    </EmptyView>
  );
}
