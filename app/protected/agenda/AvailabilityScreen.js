import { useTranslation } from 'react-i18next';

import { DateSelectionField } from '../../../components/DateSelectionField.js';
import { InlineQueryState } from '../../../components/InlineQueryState.js';
import {
  ActionBar,
  DiscardGuard,
  FieldFrame,
  Screen,
  ScrollContent,
  SegmentedControl,
  showSuccessToast,
  StackHeader,
  SubmitButton,
} from '../../../components/ui/index.js';
import { isValidDate } from '../../../functions/domain/dates.js';
import { availabilitySchema } from '../../../functions/domain/schemas/availability.js';
import { useAvailabilityDays, useSaveAvailability } from '../../../hooks/availability.js';
import { useUpcomingWork } from '../../../hooks/bookings.js';
import { useForm } from '../../../hooks/useForm.js';
import { useToday } from '../../../hooks/useNow.js';
import { listAgendaMarks } from './agendaMarks.js';
import { DayPartsField } from './DayPartsField.js';
import { FindabilityCard } from './FindabilityCard.js';

/** Takes the optional params `month`, to open on, and `date`, to start with selected. */
export function AvailabilityScreen({ route }) {
  const { t } = useTranslation();
  const { data: bookings = [] } = useUpcomingWork();
  const query = useAvailabilityDays();
  const availabilityDays = query.data ?? [];
  const save = useSaveAvailability();
  const today = useToday();
  const monthStart = `${route.params?.month}-01`;
  const initialMonth = isValidDate(monthStart) && monthStart > today ? route.params.month : undefined;
  const requestedDate = route.params?.date ?? '';
  const initialDates = isValidDate(requestedDate) && requestedDate >= today ? [requestedDate] : [];
  const form = useForm({
    initialValues: { dates: initialDates, status: 'available', dayParts: ['day'] },
    schema: availabilitySchema,
    onSubmit: (values) => save.mutate(values, { onSuccess: () => confirmSave(values) }),
  });
  const { dates, status } = form.values;
  const submitLabel = t(status ? 'availability.submit' : 'availability.submitClear', { count: dates.length });
  const statusOptions = [
    { value: 'available', label: t('availability.statuses.available') },
    { value: 'busy', label: t('availability.statuses.busy') },
    { value: null, label: t('availability.clear') },
  ];

  // The screen stays open, because marking usually takes several rounds.
  function confirmSave(values) {
    showSuccessToast(t(values.status ? 'availability.saved' : 'availability.cleared', { count: values.dates.length }));
    form.resetForm({ values: { ...values, dates: [] } });
  }

  return (
    <Screen header={<StackHeader overline={t('agenda.title')} title={t('availability.title')} />} query={query}>
      <DiscardGuard hasChanges={form.dirty && dates.length > 0} />
      <ScrollContent>
        {!query.data && query.error && <InlineQueryState query={query} />}
        <FindabilityCard hasAvailableDays={availabilityDays.some((day) => day.status === 'available')} />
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
        {!query.data && !query.error && <InlineQueryState query={query} rowCount={1} />}
      </ScrollContent>
      <ActionBar error={save.error}>
        <SubmitButton
          label={dates.length > 0 ? submitLabel : t('common.save')}
          mutation={save}
          onPress={form.submitForm}
        />
      </ActionBar>
    </Screen>
  );
}
