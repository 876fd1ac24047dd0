import { useTranslation } from 'react-i18next';

import { useEndMembership } from '../hooks/members.js';
import { useUserId } from '../providers/SessionProvider.js';
import { ConfirmSheet, showSuccessToast } from './ui/index.js';

function getActionName(membership, userId) {
  if (membership.userId !== userId) {
    return 'remove';
  }
  return membership.status === 'applied' ? 'withdraw' : 'leave';
}

/** Confirms withdrawing one's application, leaving, or removing a member, and then calls `onEnded`. */
export function EndMembershipSheet({ membership, onEnded, onClose }) {
  const { t } = useTranslation();
  const endMembership = useEndMembership();
  const keyPrefix = `membership.${getActionName(membership, useUserId())}`;
  const names = { orgName: membership.orgName, name: membership.userName };

  function handleSuccess() {
    onClose();
    showSuccessToast(t(`${keyPrefix}.done`, names));
    onEnded();
  }

  return (
    <ConfirmSheet
      overline={membership.orgName}
      title={t(`${keyPrefix}.title`)}
      message={t(`${keyPrefix}.message`, names)}
      confirmLabel={t(`${keyPrefix}.confirm`)}
      mutation={endMembership}
      onConfirm={() => endMembership.mutate({ membershipId: membership.id }, { onSuccess: handleSuccess })}
      onClose={onClose}
      isDestructive
    />
  );
}
