import { useTranslation } from 'react-i18next';

import { ConfirmSheet, PasswordField, showSuccessToast } from '../../../components/ui/index.js';
import { reauthenticationSchema } from '../../../functions/domain/schemas/profile.js';
import { useDeleteAccount } from '../../../hooks/privacy.js';
import { useForm } from '../../../hooks/useForm.js';
import { FactList } from './FactList.js';

const CONSEQUENCE_ICONS = { work: 'calendar', data: 'trash-2', retained: 'archive' };

export function DeleteAccountSheet({ onClose }) {
  const { t } = useTranslation();
  const deletion = useDeleteAccount({ onDeleted: () => showSuccessToast(t('privacy.deletion.done')) });
  const form = useForm({
    initialValues: { currentPassword: '' },
    schema: reauthenticationSchema,
    onSubmit: deletion.mutate,
  });

  return (
    <ConfirmSheet
      overline={t('privacy.deletion.irreversible')}
      title={t('privacy.deletion.confirmTitle')}
      confirmLabel={t('privacy.deletion.confirm')}
      isDestructive
      mutation={deletion}
      onConfirm={form.submitForm}
      onClose={onClose}
    >
      <FactList keyPrefix="privacy.deletion.consequences" iconsByKey={CONSEQUENCE_ICONS} tone="neutral" />
      <PasswordField
        {...form.bindField('currentPassword')}
        label={t('privacy.deletion.password')}
        autoComplete="current-password"
        returnKeyType="done"
      />
    </ConfirmSheet>
  );
}
