import { useTranslation } from 'react-i18next';

import { DateSelectionField } from '../../../components/DateSelectionField.js';
import {
  ActionBar,
  Chip,
  ChipGroup,
  DiscardGuard,
  FieldFrame,
  ListCard,
  ListRow,
  Screen,
  ScrollContent,
  SegmentedControl,
  showSuccessToast,
  StackHeader,
  SubmitButton,
} from '../../../components/ui/index.js';
import { toggleItem } from '../../../functions/domain/arrays.js';
import { DAY_PARTS } from '../../../functions/domain/availability.js';
import { isValidDate } from '../../../functions/domain/dates.js';
import { availabilitySchema } from '../../../functions/domain/schemas/availability.js';
import { useAccount } from '../../../hooks/account.js';
import { useAvailabilityDays, useSaveAvailability } from '../../../hooks/availability.js';
import { useUpcomingWork } from '../../../hooks/bookings.js';
import { useForm } from '../../../hooks/useForm.js';
import { useToday } from '../../../hooks/useNow.js';
import { useSheets } from '../../../providers/SheetProvider.js';
import { listAgendaMarks } from './agendaMarks.js';
import { FindabilitySheet } from './FindabilitySheet.js';

const DAY_PART_ICONS = { day: 'sun', evening: 'sunset', night: 'moon' };

function DayPartsField({ value, onChange, error }) {
  const { t } = useTranslation();
  return (
    <FieldFrame error={error}>
      <ChipGroup>
        {DAY_PARTS.map((dayPart) => (
          <Chip
            key={dayPart}
            role="checkbox"
            icon={DAY_PART_ICONS[dayPart]}
            label={t(`availability.dayParts.${dayPart}`)}
            isSelected={value.includes(dayPart)}
            onPress={() => onChange(toggleItem(value, dayPart))}
          />
        ))}
      </ChipGroup>
    </FieldFrame>
  );
}

function FindabilityCard() {
  const { t } = useTranslation();
  const { openSheet } = useSheets();
  const { settings, homePlace } = useAccount();
  const rowProps = settings.isFindable
    ? {
        icon: 'eye',
        tone: 'success',
        title: t('findability.on'),
        detail: t('findability.onDetail', { radiusKm: settings.travelRadiusKm, placeName: homePlace }),
      }
    : { icon: 'eye-off', title: t('findability.off'), detail: t('findability.offDetail') };
  return (
    <ListCard>
      <ListRow {...rowProps} onPress={() => openSheet(FindabilitySheet)} />
    </ListCard>
  );
}

export function AvailabilityScreen({ route }) {
  const { t } = useTranslation();
  const { data: bookings = [] } = useUpcomingWork();
  const { data: availabilityDays = [] } = useAvailabilityDays();
  const save = useSaveAvailability();
  const today = useToday();
  const monthStart = `${route.params?.month}-01`;
  const initialMonth = isValidDate(monthStart) && monthStart > today ? route.params.month : undefined;
  const form = useForm({
    initialValues: { dates: [], status: 'available', dayParts: ['day'] },
    schema: availabilitySchema,
    onSubmit: (values) => save.mutate(values, { onSuccess: () => confirmSave(values) }),
  });
  const { dates, status } = form.values;
  const statusOptions = [
    { value: 'available', label: t('availability.statuses.available') },
    { value: 'busy', label: t('availability.statuses.busy') },
    { value: null, label: t('availability.clear') },
  ];

  // The screen stays open, because marking usually takes several rounds.
  function confirmSave(values) {
    showSuccessToast(t('availability.saved', { count: values.dates.length }));
    form.resetForm({ values: { ...values, dates: [] } });
  }

  return (
    <Screen header={<StackHeader overline={t('agenda.title')} title={t('availability.title')} />}>
      <DiscardGuard hasChanges={dates.length > 0} />
      <ScrollContent>
        <FindabilityCard />
        <SegmentedControl options={statusOptions} {...form.bindField('status')} />
        {status === 'available' ? (
          <DayPartsField {...form.bindField('dayParts')} />
        ) : (
          <FieldFrame hint={t(status === 'busy' ? 'availability.busyHint' : 'availability.clearHint')} />
        )}
        <DateSelectionField
          {...form.bindField('dates')}
          initialMonth={initialMonth}
          getMarks={(date) => listAgendaMarks(t, { bookings, availabilityDays }, date)}
        />
      </ScrollContent>
      <ActionBar error={save.error}>
        <SubmitButton
          label={dates.length > 0 ? t('availability.submit', { count: dates.length }) : t('common.save')}
          mutation={save}
          onPress={form.submitForm}
        />
      </ActionBar>
    </Screen>
  );
}
