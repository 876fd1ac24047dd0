import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ChatButton } from '../../../components/ChatButton.js';
import { EditShiftsSheet } from '../../../components/EditShiftsSheet.js';
import { MatchContactRow } from '../../../components/MatchContactRow.js';
import { Button, ListCard, ListRow } from '../../../components/ui/index.js';
import { useShiftActions } from '../../../components/useShiftActions.js';
import { useUserId } from '../../../providers/SessionProvider.js';
import { useSheets } from '../../../providers/SheetProvider.js';
import { ColleagueRow } from './ColleagueRow.js';
import { ResponseButton } from './ResponseButton.js';
import { SeriesRow } from './SeriesRow.js';
import { ShiftLayout } from './ShiftLayout.js';
import { ClosedShiftNote, ResponseNote } from './ShiftNotes.js';

function CandidatesButton({ shift }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasResponses = shift.responseCount > 0;
  return (
    <Button
      label={hasResponses ? t('shiftDetail.viewResponses') : t('shiftActions.findLocums')}
      onPress={() =>
        navigation.navigate(hasResponses ? 'Responses' : 'AvailableLocums', { shiftId: shift.id }, { pop: true })
      }
      fills
    />
  );
}

function MatchSummary({ shift, status }) {
  const { t } = useTranslation();
  if (!shift.matchedUserId) {
    return status === 'open' ? null : <ClosedShiftNote shift={shift} status={status} />;
  }
  return (
    <ListCard>
      <ColleagueRow userId={shift.matchedUserId} name={shift.matchedUserName} overline={t('shiftDetail.matchedTo')} />
      <MatchContactRow shift={shift} />
    </ListCard>
  );
}

/** A shift as its poster or a coordinator sees it. A coordinator who is a GP can also respond. */
export function ManagedShiftDetail({ shift, status, otherShifts, response }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openSheet } = useSheets();
  const isPoster = shift.posterId === useUserId();
  const actions = useShiftActions(shift, { includesEdit: !isPoster });
  const isOpen = status === 'open';

  const openButtons = (
    <>
      {isPoster && (
        <Button
          variant="secondary"
          label={t('common.edit')}
          onPress={() => openSheet(EditShiftsSheet, { shifts: [shift] })}
          requiresNetwork
        />
      )}
      <ResponseButton shift={shift} response={response} isSecondary />
      <CandidatesButton shift={shift} />
    </>
  );
  const chatButton = shift.matchedUserId && <ChatButton userId={shift.matchedUserId} shiftId={shift.id} isPrimary />;

  return (
    <ShiftLayout
      shift={shift}
      status={status}
      summary={<MatchSummary shift={shift} status={status} />}
      buttons={isOpen ? openButtons : chatButton}
    >
      {isOpen && response && <ResponseNote shift={shift} response={response} />}
      <ListCard>
        {!isPoster && <ColleagueRow userId={shift.posterId} name={shift.posterName} />}
        {otherShifts.length > 0 && <SeriesRow date={shift.date} otherShifts={otherShifts} />}
        {otherShifts.some((other) => other.responseCount > 0) && (
          <ListRow
            icon="user-check"
            tone="info"
            title={t('seriesPlan.title')}
            onPress={() => navigation.navigate('SeriesPlan', { shiftId: shift.id })}
          />
        )}
        {actions.map((action) => (
          <ListRow key={action.icon} {...action} />
        ))}
      </ListCard>
    </ShiftLayout>
  );
}
