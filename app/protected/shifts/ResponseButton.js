import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/ui/index.js';
import { WithdrawSheet } from '../../../components/WithdrawSheet.js';
import { ACCESS } from '../../../functions/domain/access.js';
import { useAccount } from '../../../hooks/account.js';
import { useOwnResponses } from '../../../hooks/ownResponses.js';
import { useSheets } from '../../../providers/SheetProvider.js';
import { canSendResponse } from './canSendResponse.js';
import { RespondSheet } from './RespondSheet.js';

/**
 * Sends, replaces or withdraws the user's `response` to an open shift, if they may respond at all. The route
 * param `respondTo`, a comma-separated list of shift ids, opens the sheet once with those shifts ticked.
 */
export function ResponseButton({ shift, response, isSecondary = false }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { respondTo } = useRoute().params;
  const { openSheet } = useSheets();
  const account = useAccount();
  const { data: ownResponses } = useOwnResponses();
  const isEligible = ACCESS.verifiedGp(account) && shift.posterId !== account.id;
  const isRequestReady = Boolean(respondTo) && isEligible && ownResponses !== undefined;

  function openRespondSheet(initialShiftIds) {
    openSheet(RespondSheet, { shift, initialShiftIds, ownResponses });
  }

  const openRequestedSheet = useEffectEvent(() => {
    navigation.setParams({ respondTo: undefined });
    openRespondSheet(respondTo.split(','));
  });
  useEffect(() => {
    if (isRequestReady) {
      openRequestedSheet();
    }
  }, [isRequestReady]);

  if (!isEligible) {
    return null;
  }
  if (!canSendResponse(response, shift)) {
    return (
      <Button
        variant="danger"
        label={t('withdrawResponses.confirm')}
        accessibilityLabel={t('withdrawResponses.open')}
        onPress={() => openSheet(WithdrawSheet, { shifts: [shift] })}
        requiresNetwork
      />
    );
  }
  return (
    <Button
      variant={isSecondary ? 'secondary' : 'primary'}
      label={response?.status === 'sent' ? t('respond.replace') : t('respond.open')}
      onPress={() => openRespondSheet([shift.id])}
      requiresNetwork
      fills
    />
  );
}
