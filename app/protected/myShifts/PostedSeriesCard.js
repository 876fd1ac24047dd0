import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Badge, Button, RoundButton } from '../../../components/ui/index.js';
import { removeDuplicates } from '../../../functions/domain/arrays.js';
import { joinDetails } from '../../../lib/format/text.js';
import { formatPostedPlace, ProgressBadge } from './PostedShiftCard.js';
import { SeriesCard } from './SeriesCard.js';

function SeriesProgressBadge({ shifts, status }) {
  const { t } = useTranslation();
  const locumCount = removeDuplicates(shifts.map((shift) => shift.matchedUserId)).length;
  const dayCount = shifts.filter((shift) => shift.responseCount > 0).length;

  if (status === 'filled' && locumCount > 1) {
    return <Badge tone="success" icon="check" label={t('seriesPlan.locumCount', { count: locumCount })} />;
  }
  if (status !== 'open' || dayCount === 0) {
    return <ProgressBadge shift={shifts[0]} status={status} />;
  }
  return dayCount === shifts.length ? (
    <Badge tone="success" icon="users" label={t('myShifts.responsesOnAllDays')} />
  ) : (
    <Badge tone="info" icon="users" label={t('myShifts.responsesOnSomeDays', { dayCount, size: shifts.length })} />
  );
}

function NextStepButton({ shifts }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const params = { shiftId: shifts[0].id };
  return shifts.some((shift) => shift.responseCount > 0) ? (
    <Button label={t('seriesPlan.title')} onPress={() => navigation.navigate('SeriesPlan', params)} fills />
  ) : (
    <Button
      variant="tinted"
      label={t('shiftActions.findLocums')}
      onPress={() => navigation.navigate('AvailableLocums', params)}
      fills
    />
  );
}

function formatSeriesSize(t, { shifts, filledCount }) {
  const size = shifts[0].seriesSize;
  if (filledCount > 0) {
    return t('myShifts.seriesFilled', { filledCount, size: shifts.length + filledCount });
  }
  return shifts.length === size
    ? t('common.seriesSize', { size })
    : t('myShifts.seriesPart', { dayCount: shifts.length, size });
}

/** The `shifts` of one series that share a `status`. `filledCount` is the progress to show on an open series. */
export function PostedSeriesCard({ shifts, status, filledCount, onOpenShift, onSelect, ...expansion }) {
  const { t } = useTranslation();
  const buttons = status === 'open' && (
    <>
      <NextStepButton shifts={shifts} />
      <RoundButton icon="edit-2" label={t('myShifts.selection.series')} onPress={() => onSelect(shifts)} />
    </>
  );

  return (
    <SeriesCard
      {...expansion}
      shifts={shifts}
      detail={joinDetails(formatSeriesSize(t, { shifts, filledCount }), formatPostedPlace(shifts[0]))}
      badges={<SeriesProgressBadge shifts={shifts} status={status} />}
      buttons={buttons}
      onLongPress={onSelect && (() => onSelect(shifts))}
      getRowProps={(shift) => ({
        trailing: (status !== 'open' || shift.responseCount > 0) && (
          <ProgressBadge shift={shift} status={status} isCompact />
        ),
        onPress: () => onOpenShift(shift),
        onLongPress: onSelect && (() => onSelect([shift])),
      })}
    />
  );
}
