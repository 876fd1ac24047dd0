import { useTranslation } from 'react-i18next';

import { useShareStatement } from '../hooks/reregistration.js';
import { ActionBar, SubmitButton } from './ui/index.js';

/** Shares an approved re-registration form as a PDF. */
export function StatementExportBar({ formId }) {
  const { t } = useTranslation();
  const shareStatement = useShareStatement();
  return (
    <ActionBar error={shareStatement.error}>
      <SubmitButton
        icon="share"
        label={t('reregistration.export')}
        mutation={shareStatement}
        onPress={() => shareStatement.mutate({ formId })}
      />
    </ActionBar>
  );
}
