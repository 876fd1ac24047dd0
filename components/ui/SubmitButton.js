import { useTranslation } from 'react-i18next';

import { isRetryableError } from '../../lib/api/errors.js';
import { Button } from './Button.js';

/** The button that starts `mutation`: disabled offline, a spinner while saving, and Retry after a failure. */
export function SubmitButton({ mutation, label, ...buttonProps }) {
  const { t } = useTranslation();
  const canRetry = mutation.error !== null && isRetryableError(mutation.error);
  return (
    <Button
      testID="submit-button"
      label={canRetry ? t('common.retry') : label}
      isLoading={mutation.isPending}
      requiresNetwork
      fills
      {...buttonProps}
    />
  );
}
