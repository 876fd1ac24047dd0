import { useTranslation } from 'react-i18next';

import { ChatButton } from '../../../components/ChatButton.js';
import { Button, InlineAlert, ListCard } from '../../../components/ui/index.js';
import { WithdrawSheet } from '../../../components/WithdrawSheet.js';
import { ACCESS } from '../../../functions/domain/access.js';
import { useAccount } from '../../../hooks/account.js';
import { useSheets } from '../../../providers/SheetProvider.js';
import { canSendResponse } from './canSendResponse.js';
import { ColleagueRow } from './ColleagueRow.js';
import { ResponseButton } from './ResponseButton.js';
import { SeriesRow } from './SeriesRow.js';
import { ShiftLayout } from './ShiftLayout.js';
import { AgendaFitNote, ClosedShiftNote, ResponseNote } from './ShiftNotes.js';

function ViewerNote({ shift, status, response }) {
  const { t } = useTranslation();
  const { openSheet } = useSheets();
  const isGp = ACCESS.verifiedGp(useAccount());

  if (status === 'filled' && response?.status === 'declined') {
    return <ResponseNote shift={shift} response={response} />;
  }
  if (status !== 'open') {
    return <ClosedShiftNote shift={shift} status={status} />;
  }
  if (!response) {
    return isGp ? <AgendaFitNote shift={shift} /> : <InlineAlert message={t('shiftDetail.staffNote')} />;
  }
  // While the main button offers to replace the response, withdrawing moves here.
  const withdrawLink = response.status === 'sent' && canSendResponse(response, shift) && (
    <Button
      variant="link"
      label={t('withdrawResponses.confirm')}
      onPress={() => openSheet(WithdrawSheet, { shifts: [shift] })}
      requiresNetwork
    />
  );
  return (
    <>
      <ResponseNote shift={shift} response={response} action={withdrawLink} />
      {response.status !== 'sent' && <AgendaFitNote shift={shift} />}
    </>
  );
}

/** Responding is the main action until the user has responded, and chatting is after that. */
function ViewerButtons({ shift, status, response }) {
  const canRespond = ACCESS.verifiedGp(useAccount()) && status === 'open';
  const isChatPrimary = !canRespond || !canSendResponse(response, shift);
  const chatButton = <ChatButton userId={shift.posterId} shiftId={shift.id} isPrimary={isChatPrimary} />;
  return (
    <>
      {!isChatPrimary && chatButton}
      {canRespond && <ResponseButton shift={shift} response={response} />}
      {isChatPrimary && chatButton}
    </>
  );
}

/** A shift as someone sees it who neither manages nor works it. */
export function OfferedShiftDetail({ shift, status, otherShifts, response }) {
  return (
    <ShiftLayout
      shift={shift}
      status={status}
      summary={<ViewerNote shift={shift} status={status} response={response} />}
      buttons={<ViewerButtons shift={shift} status={status} response={response} />}
    >
      <ListCard>
        {otherShifts.length > 0 && <SeriesRow date={shift.date} otherShifts={otherShifts} />}
        <ColleagueRow userId={shift.posterId} name={shift.posterName} />
      </ListCard>
    </ShiftLayout>
  );
}
