import { useTranslation } from 'react-i18next';

import { ConfirmSheet, showSuccessToast } from '../../../components/ui/index.js';
import { useSetMemberRole } from '../../../hooks/members.js';

/** Confirms giving `membership` the new `role`, and then calls `onChanged`. */
export function MemberRoleSheet({ membership, role, onChanged, onClose }) {
  const { t } = useTranslation();
  const setRole = useSetMemberRole();
  const name = membership.userName;

  function handleSuccess() {
    onClose();
    showSuccessToast(t(`memberRoles.${role}.done`, { name }));
    onChanged();
  }

  return (
    <ConfirmSheet
      overline={name}
      title={t(`memberRoles.${role}.title`)}
      message={t(`memberRoles.${role}.message`, { name })}
      confirmLabel={t(`memberRoles.${role}.confirm`)}
      mutation={setRole}
      onConfirm={() => setRole.mutate({ membershipId: membership.id, role }, { onSuccess: handleSuccess })}
      onClose={onClose}
    />
  );
}
