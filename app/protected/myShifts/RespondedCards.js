import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ResponseStatusBadge } from '../../../components/ShiftBadges.js';
import { ShiftCard } from '../../../components/ShiftCard.js';
import { Badge, Button } from '../../../components/ui/index.js';
import { useAddToCalendar } from '../../../components/useAddToCalendar.js';
import { WithdrawSheet } from '../../../components/WithdrawSheet.js';
import { formatDateTitle, formatTimeRange } from '../../../lib/format/dates.js';
import { joinDetails } from '../../../lib/format/text.js';
import { useSheets } from '../../../providers/SheetProvider.js';
import { SeriesCard } from './SeriesCard.js';

/** It has state, so in a recycled row it needs a `key`. */
function CalendarButton({ shifts, ...buttonProps }) {
  const { t } = useTranslation();
  const calendar = useAddToCalendar();
  return (
    <Button
      label={t('addToCalendar.add')}
      isLoading={calendar.isPending}
      onPress={() => calendar.addShifts(shifts)}
      {...buttonProps}
    />
  );
}

/** A response that is still `sent` when its shift ends is declined by the nightly job, and shown so at once. */
function OutcomeBadge({ shift: { responseStatus: status, partialPeriod }, section }) {
  const { t } = useTranslation();
  if (section === 'past' && status === 'matched') {
    return <Badge tone="success" icon="check" label={t('myShifts.worked')} />;
  }
  if (section === 'sent' && partialPeriod) {
    return (
      <Badge
        tone="warning"
        icon="send"
        label={t('myShifts.partialResponse', { times: formatTimeRange(partialPeriod) })}
      />
    );
  }
  return <ResponseStatusBadge status={section === 'past' && status === 'sent' ? 'declined' : status} />;
}

export function RespondedShiftCard({ shift, section }) {
  const navigation = useNavigation();
  const isMatched = section === 'matched';
  return (
    <ShiftCard
      shift={shift}
      title={formatDateTitle(shift.date)}
      detail={joinDetails(shift.practiceName, shift.placeName)}
      badges={!isMatched && <OutcomeBadge shift={shift} section={section} />}
      action={isMatched && <CalendarButton key={shift.id} variant="link" shifts={[shift]} />}
      onPress={() => navigation.navigate('ShiftDetail', { shiftId: shift.id })}
    />
  );
}

export function RespondedSeriesCard({ shifts, section, ...expansion }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openSheet } = useSheets();
  const badges = (
    <>
      <Badge icon="layers" label={t('common.dayCount', { count: shifts.length })} />
      {section === 'sent' && shifts.some((shift) => shift.partialPeriod) && (
        <Badge tone="warning" label={t('coverage.partial')} />
      )}
    </>
  );
  const buttonsBySection = {
    matched: <CalendarButton key={shifts[0].id} variant="tinted" icon="calendar" shifts={shifts} fills />,
    sent: (
      <Button
        variant="secondary"
        label={t('myShifts.withdrawAll')}
        onPress={() => openSheet(WithdrawSheet, { shifts })}
        requiresNetwork
        fills
      />
    ),
  };

  return (
    <SeriesCard
      {...expansion}
      shifts={shifts}
      detail={joinDetails(shifts[0].practiceName, shifts[0].placeName)}
      badges={badges}
      buttons={buttonsBySection[section]}
      getRowProps={(shift) => ({
        trailing: (section === 'closed' || shift.partialPeriod) && <OutcomeBadge shift={shift} section={section} />,
        onPress: () => navigation.navigate('ShiftDetail', { shiftId: shift.id }),
      })}
    />
  );
}
