import { useTranslation } from 'react-i18next';

import { CopyableValue } from '../../../components/CopyableValue.js';
import { Button, Card, Sheet, showErrorToast, Text } from '../../../components/ui/index.js';
import { getWallClock } from '../../../functions/domain/amsterdamTime.js';
import { formatInviteCode } from '../../../functions/domain/invites.js';
import { useAccount } from '../../../hooks/account.js';
import { useSheets } from '../../../providers/SheetProvider.js';
import { RevokeInviteSheet } from './RevokeInviteSheet.js';
import { shareInvite } from './shareInvite.js';

export function InviteSheet({ invite, onClose }) {
  const { t } = useTranslation();
  const { openSheet } = useSheets();
  const account = useAccount();

  function confirmRevocation() {
    onClose();
    openSheet(RevokeInviteSheet, { invite });
  }

  const actions = (
    <>
      <Button variant="danger" label={t('invites.revoke')} onPress={confirmRevocation} requiresNetwork />
      <Button
        icon="share"
        label={t('invites.share')}
        onPress={() => shareInvite(invite, account.name).catch(showErrorToast)}
        fills
      />
    </>
  );
  return (
    <Sheet title={t('invites.shareTitle')} actions={actions} onClose={onClose}>
      <Text variant="lead" color="secondaryText">
        {t('invites.shareExplanation', { email: invite.email })}
      </Text>
      <Card gap="xs">
        <CopyableValue label={t('landing.code')} value={formatInviteCode(invite.code)} />
        <Text variant="detail">{t('invites.validUntil', getWallClock(invite.expiresAt))}</Text>
      </Card>
    </Sheet>
  );
}
