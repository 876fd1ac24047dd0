import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, Card, Column, InlineAlert, Text } from '../../../components/ui/index.js';
import { formatShiftDates, formatSharedTimes } from '../../../lib/format/shifts.js';
import { capitaliseText, joinDetails } from '../../../lib/format/text.js';
import { PlanLocumRow } from './PlanLocumRow.js';

function formatHeadline(t, { dayCount, size, locumCount }) {
  if (dayCount === 0) {
    return t('seriesPlan.nobody');
  }
  const days =
    dayCount === size ? t('seriesPlan.allDays', { count: size }) : t('myShifts.seriesPart', { dayCount, size });
  return t('seriesPlan.headline', { days, locums: t('seriesPlan.locumCount', { count: locumCount }) });
}

function UncoveredShiftsAlert({ shifts }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openLocums = () => navigation.navigate('AvailableLocums', { shiftId: shifts[0].id });
  return (
    <InlineAlert
      tone="warning"
      message={t('seriesPlan.staysOpen', { count: shifts.length, dates: capitaliseText(formatShiftDates(shifts)) })}
      action={
        <Button
          variant="link"
          label={t('seriesPlan.find')}
          accessibilityLabel={t('shiftActions.findLocums')}
          onPress={openLocums}
        />
      }
    />
  );
}

/** `seriesPlan` comes from `useSeriesPlan`. */
export function ProposalCard({ shifts, seriesPlan: { plan, locums, isEdited, resetPlan }, onLocumPress }) {
  const { t } = useTranslation();
  const plannedLocums = locums.filter((locum) => locum.planned.length > 0);
  const openShifts = shifts.filter((shift) => !plan.some((candidate) => candidate.shiftId === shift.id));

  return (
    <Card isLarge isSelected>
      <Column>
        <Text variant="overline" color="brand">
          {joinDetails(isEdited ? t('seriesPlan.edited') : t('seriesPlan.proposal'), formatSharedTimes(shifts))}
        </Text>
        <Text variant="section" role="heading" aria-live="polite">
          {formatHeadline(t, { dayCount: plan.length, size: shifts.length, locumCount: plannedLocums.length })}
        </Text>
      </Column>
      {plannedLocums.map((locum) => (
        <PlanLocumRow key={locum.id} locum={locum} shifts={shifts} onPress={onLocumPress} />
      ))}
      {openShifts.length > 0 && <UncoveredShiftsAlert shifts={openShifts} />}
      {isEdited && <Button variant="link" icon="rotate-ccw" label={t('seriesPlan.reset')} onPress={resetPlan} />}
    </Card>
  );
}
