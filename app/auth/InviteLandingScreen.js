import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Avatar, Button, InlineAlert, ListCard, ListRow, Screen, ScrollContent } from '../../components/ui/index.js';
import { getWallClock } from '../../functions/domain/amsterdamTime.js';
import { INVITE_CODE_LENGTH, parseInviteCode } from '../../functions/domain/invites.js';
import { CODE_LENGTH_ERROR } from '../../functions/domain/schemas/invites.js';
import { useInviteValidation } from '../../hooks/registration.js';
import { isAccessError } from '../../lib/api/errors.js';
import { formatError, formatReason } from '../../lib/format/errors.js';
import { AuthActions } from './AuthActions.js';
import { AuthHeading } from './AuthHeading.js';
import { InviteCodeField } from './InviteCodeField.js';

function InviterCard({ invite: { inviterName, expiresAt } }) {
  const { t } = useTranslation();
  return (
    <ListCard>
      <ListRow
        leading={<Avatar name={inviterName} />}
        title={t('landing.invitedBy', { name: inviterName })}
        detail={t('invites.validUntil', getWallClock(expiresAt))}
      />
    </ListCard>
  );
}

export function InviteLandingScreen({ navigation, route }) {
  const { t } = useTranslation();
  // Typed input belongs to the route params that it was typed under, so a newly opened link replaces it.
  const [input, setInput] = useState(null);
  const linkInput = { code: parseInviteCode(route.params?.code ?? '') };
  const { code, isIncomplete } = input && input.params === route.params ? input : linkInput;
  const { data: invite, error, isFetching, refetch } = useInviteValidation(code);
  const isInvalid = error !== null && isAccessError(error);
  const requestError = isInvalid ? null : error;

  function handleCodeChange(nextCode) {
    setInput({ params: route.params, code: nextCode });
    if (nextCode.length === INVITE_CODE_LENGTH) {
      Keyboard.dismiss();
    }
  }

  function continueToRegister() {
    if (invite) {
      navigation.navigate('Register', { code });
    } else if (code.length === INVITE_CODE_LENGTH) {
      refetch();
    } else {
      setInput({ params: route.params, code, isIncomplete: true });
    }
  }

  return (
    <Screen>
      <ScrollContent>
        <AuthHeading title={t('landing.title')} message={t('landing.message')} />
        <InviteCodeField
          value={code}
          onChange={handleCodeChange}
          onSubmitEditing={continueToRegister}
          isChecking={isFetching}
          isValid={Boolean(invite)}
          error={isInvalid ? formatError(error) : isIncomplete && formatReason(CODE_LENGTH_ERROR)}
        />
        {invite && <InviterCard invite={invite} />}
        {isInvalid && <InlineAlert message={t('landing.invalidMessage')} />}
      </ScrollContent>
      <AuthActions
        error={requestError}
        alternativeLabel={t('landing.hasAccount')}
        onAlternativePress={() => navigation.navigate('SignIn')}
      >
        <Button
          label={t(requestError ? 'common.retry' : 'register.createAccount')}
          onPress={continueToRegister}
          isLoading={isFetching}
          isDisabled={isInvalid}
          requiresNetwork
        />
      </AuthActions>
    </Screen>
  );
}
