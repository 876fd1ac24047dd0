import { useTranslation } from 'react-i18next';

import { ChatButton } from '../../../components/ChatButton.js';
import { MatchContactRow } from '../../../components/MatchContactRow.js';
import { Button, InlineAlert, ListCard, ListRow } from '../../../components/ui/index.js';
import { UndoMatchSheet } from '../../../components/UndoMatchSheet.js';
import { useAddToCalendar } from '../../../components/useAddToCalendar.js';
import { getEffectiveStatus, getSeriesKey } from '../../../functions/domain/shifts.js';
import { useMatchedShifts } from '../../../hooks/ownResponses.js';
import { useNow } from '../../../hooks/useNow.js';
import { useSheets } from '../../../providers/SheetProvider.js';
import { ColleagueRow } from './ColleagueRow.js';
import { SeriesRow } from './SeriesRow.js';
import { ShiftLayout } from './ShiftLayout.js';

/** A shift as the locum who is matched to it sees it. */
export function MatchedShiftDetail({ shift, status, otherShifts }) {
  const { t } = useTranslation();
  const { openSheet } = useSheets();
  const now = useNow();
  const calendar = useAddToCalendar();
  const isUpcoming = status === 'filled';
  const ownSeriesShifts = useMatchedShifts().filter(
    (other) => getSeriesKey(other) === getSeriesKey(shift) && getEffectiveStatus(other, now) === 'filled',
  );

  const summary = (
    <>
      <InlineAlert
        tone="success"
        message={isUpcoming ? t('shiftDetail.responseNotes.matched') : t('shiftDetail.worked')}
      />
      <ListCard>
        <ColleagueRow userId={shift.posterId} name={shift.posterName} />
        <MatchContactRow shift={shift} />
      </ListCard>
    </>
  );
  const buttons = (
    <>
      <ChatButton userId={shift.posterId} shiftId={shift.id} isPrimary={!isUpcoming} fills />
      {isUpcoming && (
        <Button
          label={t('addToCalendar.add')}
          isLoading={calendar.isPending}
          onPress={() => calendar.addShifts([shift])}
          fills
        />
      )}
    </>
  );

  return (
    <ShiftLayout shift={shift} status={status} summary={summary} buttons={buttons}>
      <ListCard>
        {otherShifts.length > 0 && <SeriesRow date={shift.date} otherShifts={otherShifts} />}
        {ownSeriesShifts.length > 1 && (
          <ListRow
            icon="calendar"
            tone="info"
            title={t('addToCalendar.addSeries')}
            detail={t('common.shiftCount', { count: ownSeriesShifts.length })}
            disabled={calendar.isPending}
            onPress={() => calendar.addShifts(ownSeriesShifts)}
          />
        )}
        {isUpcoming && (
          <ListRow
            icon="rotate-ccw"
            tone="danger"
            title={t('undoMatch.locum.open')}
            onPress={() => openSheet(UndoMatchSheet, { shift })}
            requiresNetwork
          />
        )}
      </ListCard>
    </ShiftLayout>
  );
}
