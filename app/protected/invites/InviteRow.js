import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components/ui/index.js';
import { getWallClock } from '../../../functions/domain/amsterdamTime.js';
import { getInviteStatus } from '../../../functions/domain/invites.js';
import { useSheets } from '../../../providers/SheetProvider.js';
import { InviteSheet } from './InviteSheet.js';
import { NewInviteSheet } from './NewInviteSheet.js';

/** An open invite opens for sharing. An expired or revoked one starts a new invite to the same address. */
export function InviteRow({ invite, now }) {
  const { t } = useTranslation();
  const { openSheet } = useSheets();
  const status = getInviteStatus(invite, now);

  if (status === 'used') {
    return <ListRow icon="user-check" tone="success" title={invite.usedByName} detail={t('invites.used')} />;
  }
  if (status === 'open') {
    return (
      <ListRow
        icon="send"
        tone="info"
        title={invite.email}
        detail={t('invites.validUntil', getWallClock(invite.expiresAt))}
        onPress={() => openSheet(InviteSheet, { invite })}
      />
    );
  }
  return (
    <ListRow
      icon={status === 'revoked' ? 'slash' : 'clock'}
      title={invite.email}
      detail={t(`invites.closedOn.${status}`, getWallClock(invite.revokedAt ?? invite.expiresAt))}
      accessibilityHint={t('invites.inviteAgain')}
      onPress={() => openSheet(NewInviteSheet, { email: invite.email })}
      requiresNetwork
    />
  );
}
