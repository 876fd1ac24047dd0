import { useTranslation } from 'react-i18next';

import {
  ActionBar,
  Button,
  EmailField,
  EmptyView,
  Screen,
  ScrollContent,
  StackHeader,
  SubmitButton,
  Text,
} from '../../components/ui/index.js';
import { resetPasswordSchema } from '../../functions/domain/schemas/signIn.js';
import { usePasswordReset } from '../../hooks/session.js';
import { useForm } from '../../hooks/useForm.js';

export function ResetPasswordScreen({ navigation, route }) {
  const { t, i18n } = useTranslation();
  const passwordReset = usePasswordReset();
  const form = useForm({
    initialValues: { email: route.params?.email ?? '' },
    schema: resetPasswordSchema,
    onSubmit: ({ email }) => passwordReset.mutate({ email, language: i18n.language }),
  });
  const header = <StackHeader overline={t('auth.signIn')} title={t('auth.resetTitle')} />;

  if (passwordReset.isSuccess) {
    return (
      <Screen header={header}>
        <ScrollContent>
          <EmptyView
            icon="mail"
            tone="success"
            title={t('auth.resetSentTitle')}
            message={t('auth.resetSentMessage', { email: passwordReset.input.email })}
          >
            <Button label={t('auth.backToSignIn')} onPress={() => navigation.popTo('SignIn')} />
          </EmptyView>
        </ScrollContent>
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      <ScrollContent>
        <Text variant="lead" color="secondaryText">
          {t('auth.resetMessage')}
        </Text>
        <EmailField {...form.bindField('email')} returnKeyType="send" onSubmitEditing={form.submitForm} />
      </ScrollContent>
      <ActionBar error={passwordReset.error}>
        <SubmitButton label={t('auth.sendResetLink')} mutation={passwordReset} onPress={form.submitForm} />
      </ActionBar>
    </Screen>
  );
}
