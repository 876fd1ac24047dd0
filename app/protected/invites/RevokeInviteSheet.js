import { useTranslation } from 'react-i18next';

import { ConfirmSheet, showSuccessToast } from '../../../components/ui/index.js';
import { useRevokeInvite } from '../../../hooks/invites.js';

export function RevokeInviteSheet({ invite, onClose }) {
  const { t } = useTranslation();
  const revoke = useRevokeInvite();

  function handleSuccess() {
    onClose();
    showSuccessToast(t('invites.revoked'));
  }

  return (
    <ConfirmSheet
      title={t('invites.revokeTitle')}
      message={t('invites.revokeMessage', { email: invite.email })}
      confirmLabel={t('invites.revoke')}
      isDestructive
      mutation={revoke}
      onConfirm={() => revoke.mutate({ code: invite.code }, { onSuccess: handleSuccess })}
      onClose={onClose}
    />
  );
}
