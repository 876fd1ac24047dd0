import { useTranslation } from 'react-i18next';

import {
  ActionBar,
  Button,
  Column,
  EmailField,
  PasswordField,
  Row,
  Screen,
  ScrollContent,
  SubmitButton,
} from '../../components/ui/index.js';
import { signInSchema } from '../../functions/domain/schemas/signIn.js';
import { useSignIn } from '../../hooks/session.js';
import { useForm } from '../../hooks/useForm.js';
import { AuthHeading } from './AuthHeading.js';
import { useNextField } from './useNextField.js';

export function SignInScreen({ navigation }) {
  const { t } = useTranslation();
  const [passwordRef, emailProps] = useNextField();
  const signIn = useSignIn();
  const form = useForm({ initialValues: { email: '', password: '' }, schema: signInSchema, onSubmit: signIn.mutate });

  return (
    <Screen>
      <ScrollContent>
        <AuthHeading title={t('auth.signInTitle')} message={t('auth.signInMessage')} />
        <EmailField {...form.bindField('email')} {...emailProps} textContentType="username" />
        <PasswordField
          {...form.bindField('password')}
          ref={passwordRef}
          label={t('common.password')}
          autoComplete="current-password"
          returnKeyType="go"
          onSubmitEditing={form.submitForm}
        />
        <Row justify="flex-end">
          <Button
            variant="link"
            label={t('auth.forgotPassword')}
            onPress={() => navigation.navigate('ResetPassword', { email: form.values.email })}
          />
        </Row>
      </ScrollContent>
      <ActionBar error={signIn.error}>
        <Column gap="sm" fills>
          <SubmitButton label={t('auth.signIn')} mutation={signIn} onPress={form.submitForm} />
          <Button variant="secondary" label={t('auth.hasInvite')} onPress={() => navigation.popToTop()} />
        </Column>
      </ActionBar>
    </Screen>
  );
}
