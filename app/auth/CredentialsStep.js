import { useTranslation } from 'react-i18next';

import { PersonNameField } from '../../components/PersonNameField.js';
import { EmailField, PasswordField } from '../../components/ui/index.js';
import { MIN_PASSWORD_LENGTH } from '../../functions/domain/schemas/registration.js';
import { useNextField } from '../../hooks/useNextField.js';

export function CredentialsStep({ form, onDone }) {
  const { t } = useTranslation();
  const [emailRef, nameProps] = useNextField();
  const [passwordRef, emailProps] = useNextField();

  return (
    <>
      <PersonNameField {...form.bindField('name')} {...nameProps} />
      <EmailField
        {...form.bindField('email')}
        {...emailProps}
        ref={emailRef}
        hint={t('register.emailHint')}
        textContentType="username"
      />
      <PasswordField
        {...form.bindField('password')}
        ref={passwordRef}
        label={t('common.password')}
        hint={t('register.passwordHint', { min: MIN_PASSWORD_LENGTH })}
        autoComplete="new-password"
        returnKeyType="next"
        onSubmitEditing={onDone}
      />
    </>
  );
}
