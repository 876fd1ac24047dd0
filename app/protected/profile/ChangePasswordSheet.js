import { useTranslation } from 'react-i18next';

import { SaveSheet } from '../../../components/SaveSheet.js';
import { PasswordField } from '../../../components/ui/index.js';
import { changePasswordSchema } from '../../../functions/domain/schemas/profile.js';
import { MIN_PASSWORD_LENGTH } from '../../../functions/domain/schemas/registration.js';
import { useChangePassword } from '../../../hooks/privacy.js';
import { useNextField } from '../../../hooks/useNextField.js';

export function ChangePasswordSheet({ onClose }) {
  const { t } = useTranslation();
  const [newPasswordRef, currentPasswordProps] = useNextField();
  const change = useChangePassword();
  return (
    <SaveSheet
      title={t('privacy.password.title')}
      savedMessage={t('privacy.password.saved')}
      initialValues={{ currentPassword: '', password: '' }}
      schema={changePasswordSchema}
      mutation={change}
      onClose={onClose}
    >
      {(form) => (
        <>
          <PasswordField
            {...form.bindField('currentPassword')}
            label={t('privacy.password.current')}
            autoComplete="current-password"
            {...currentPasswordProps}
          />
          <PasswordField
            {...form.bindField('password')}
            ref={newPasswordRef}
            label={t('privacy.password.new')}
            hint={t('privacy.password.hint', { min: MIN_PASSWORD_LENGTH })}
            autoComplete="new-password"
            returnKeyType="done"
            onSubmitEditing={form.submitForm}
          />
        </>
      )}
    </SaveSheet>
  );
}
