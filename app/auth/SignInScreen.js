import { useTranslation } from 'react-i18next';

import {
  Button,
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
import { useNextField } from '../../hooks/useNextField.js';
import { AuthActions } from './AuthActions.js';
import { AuthHeading } from './AuthHeading.js';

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
      <AuthActions error={signIn.error} alternativeLabel={t('auth.hasInvite')} onAlternativePress={navigation.popToTop}>
        <SubmitButton label={t('auth.signIn')} mutation={signIn} onPress={form.submitForm} />
      </AuthActions>
    </Screen>
  );
}
