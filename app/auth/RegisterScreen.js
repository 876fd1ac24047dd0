import { useTranslation } from 'react-i18next';

import { QueryView, Screen, SkeletonFields, StackHeader, UnavailableView } from '../../components/ui/index.js';
import { INVITE_CODE_LENGTH, parseInviteCode } from '../../functions/domain/invites.js';
import { useInviteValidation } from '../../hooks/registration.js';
import { RegisterForm } from './RegisterForm.js';

/** Shows the form for a valid invite only, because a link can open this route directly. */
export function RegisterScreen({ route }) {
  const { t } = useTranslation();
  const code = parseInviteCode(route.params.code);
  const validation = useInviteValidation(code);

  if (validation.data) {
    return <RegisterForm code={code} />;
  }
  return (
    <Screen header={<StackHeader title={t('register.createAccount')} />}>
      <QueryView
        query={code.length === INVITE_CODE_LENGTH ? validation : { data: null }}
        skeleton={<SkeletonFields count={3} />}
        unavailable={<UnavailableView title={t('errors.INVITE_INVALID')} message={t('landing.invalidMessage')} />}
      >
        {() => null}
      </QueryView>
    </Screen>
  );
}
