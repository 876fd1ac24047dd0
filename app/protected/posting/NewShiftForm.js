import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ShiftTypeChips } from '../../../components/ShiftTypeChips.js';
import {
  ActionBar,
  DiscardGuard,
  FieldFrame,
  ListCard,
  ListRow,
  MonthCalendar,
  Row,
  ScrollContent,
  showSuccessToast,
  SubmitButton,
  TimeField,
} from '../../../components/ui/index.js';
import { getToday } from '../../../functions/domain/amsterdamTime.js';
import { toggleItem } from '../../../functions/domain/arrays.js';
import { getMonth } from '../../../functions/domain/dates.js';
import { getLatestAllowedDate, sumDurationMinutes } from '../../../functions/domain/periods.js';
import { createNewShiftSchema } from '../../../functions/domain/schemas/newShift.js';
import { DEFAULT_TIMES_BY_TYPE } from '../../../functions/domain/shifts.js';
import { useCreateShifts } from '../../../hooks/postedShifts.js';
import { useForm } from '../../../hooks/useForm.js';
import { useNow } from '../../../hooks/useNow.js';
import { formatDateRange } from '../../../lib/format/dates.js';
import { formatDuration } from '../../../lib/format/numbers.js';
import { formatPlace } from '../../../lib/format/places.js';
import { joinDetails } from '../../../lib/format/text.js';
import { useSheets } from '../../../providers/SheetProvider.js';
import { LocationSheet } from './LocationSheet.js';
import { TermsSheet } from './TermsSheet.js';

function getSelectionSummary(t, { dates, start, end }) {
  if (dates.length === 0) {
    return { title: t('newShift.noDates') };
  }
  const minutes = sumDurationMinutes(dates.map((date) => ({ date, start, end })));
  return {
    title: joinDetails(t('common.dayCount', { count: dates.length }), formatDuration(minutes)),
    detail: formatDateRange(dates[0], dates.at(-1)),
  };
}

export function NewShiftForm({ initialValues }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openSheet } = useSheets();
  const now = useNow();
  const [month, setMonth] = useState(getMonth(getToday(now)));
  const createShifts = useCreateShifts();

  function handleSuccess(shiftIds) {
    showSuccessToast(t('newShift.posted', { count: shiftIds.length }));
    navigation.popTo('Home', { screen: 'MyShifts', params: { segment: 'posted' } });
  }

  const form = useForm({
    initialValues,
    schema: createNewShiftSchema(now),
    onSubmit: (values) => createShifts.mutate({ values }, { onSuccess: handleSuccess }),
  });
  const { values } = form;

  function mergeValues(changes) {
    form.setValues((current) => ({ ...current, ...changes }));
  }

  function openLocationSheet() {
    openSheet(LocationSheet, { values, onApply: mergeValues });
  }

  return (
    <>
      <DiscardGuard hasChanges={form.dirty} mutation={createShifts} />
      <ScrollContent>
        <ShiftTypeChips
          role="radio"
          selectedTypes={[values.type]}
          onPress={(type) => mergeValues({ type, ...DEFAULT_TIMES_BY_TYPE[type] })}
        />
        <FieldFrame error={form.getFieldError('dates')}>
          <MonthCalendar
            month={month}
            onMonthChange={setMonth}
            minDate={getToday(now)}
            maxDate={getLatestAllowedDate(now)}
            selectedDates={values.dates}
            onDayPress={(date) => mergeValues({ dates: toggleItem(values.dates, date).sort() })}
          />
        </FieldFrame>
        <Row gap="md" align="flex-start">
          <TimeField {...form.bindField('start')} label={t('common.start')} fills />
          <TimeField {...form.bindField('end')} label={t('common.end')} fills />
        </Row>
        <ListCard>
          <ListRow
            icon="map-pin"
            title={values.practiceName ?? t('newShift.addPractice')}
            detail={joinDetails(values.address, formatPlace(values.place))}
            onPress={openLocationSheet}
          />
          <ListRow
            icon="tag"
            title={values.rateText ?? t('newShift.terms')}
            detail={values.notes ?? t('newShift.termsHint')}
            detailLineCount={1}
            onPress={() => openSheet(TermsSheet, { values, onApply: mergeValues })}
          />
        </ListCard>
      </ScrollContent>
      <ActionBar {...getSelectionSummary(t, values)} error={createShifts.error}>
        <SubmitButton
          label={t('newShift.submit', { count: Math.max(values.dates.length, 1) })}
          mutation={createShifts}
          onPress={values.practiceName ? form.submitForm : openLocationSheet}
        />
      </ActionBar>
    </>
  );
}
