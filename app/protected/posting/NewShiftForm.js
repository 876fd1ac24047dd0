import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ShiftTimeFields } from '../../../components/ShiftTimeFields.js';
import { ShiftTypeChips } from '../../../components/ShiftTypeChips.js';
import {
  ActionBar,
  DiscardGuard,
  ListCard,
  ListRow,
  ScrollContent,
  showSuccessToast,
  SubmitButton,
} from '../../../components/ui/index.js';
import { sumDurationMinutes } from '../../../functions/domain/periods.js';
import { createNewShiftSchema } from '../../../functions/domain/schemas/newShift.js';
import { DEFAULT_TIMES_BY_TYPE } from '../../../functions/domain/shifts.js';
import { useCreateShifts } from '../../../hooks/postedShifts.js';
import { useRequestPush } from '../../../hooks/push.js';
import { useForm } from '../../../hooks/useForm.js';
import { useNow } from '../../../hooks/useNow.js';
import { getErrorReason } from '../../../lib/api/errors.js';
import { formatDateSpan } from '../../../lib/format/dates.js';
import { formatDuration } from '../../../lib/format/numbers.js';
import { formatPlace } from '../../../lib/format/places.js';
import { joinDetails } from '../../../lib/format/text.js';
import { useSheets } from '../../../providers/SheetProvider.js';
import { LocationSheet } from './LocationSheet.js';
import { ShiftDatesField } from './ShiftDatesField.js';
import { TermsSheet } from './TermsSheet.js';

function getSelectionSummary(t, periods) {
  if (periods.length === 0) {
    return { title: t('newShift.noDates') };
  }
  return {
    title: joinDetails(t('common.dayCount', { count: periods.length }), formatDuration(sumDurationMinutes(periods))),
    detail: formatDateSpan(periods.map((period) => period.date)),
  };
}

export function NewShiftForm({ initialValues }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openSheet } = useSheets();
  const createShifts = useCreateShifts();
  const requestPush = useRequestPush();
  const form = useForm({ initialValues, schema: createNewShiftSchema(useNow()), onSubmit: postShifts });
  const { values } = form;
  const periods = values.dates.map((date) => ({ date, start: values.start, end: values.end }));
  const isPosting = createShifts.isPending || createShifts.isSuccess;

  function postShifts(validValues) {
    createShifts.mutate({ values: validValues }, { onSuccess: showPostedShifts, onError: deselectPostedDates });
  }

  function showPostedShifts(shiftIds) {
    showSuccessToast(t('newShift.posted', { count: shiftIds.length }));
    requestPush();
    navigation.popTo('Home', { screen: 'MyShifts', params: { segment: 'posted', seriesId: shiftIds[0] } });
  }

  function deselectPostedDates(error) {
    if (getErrorReason(error) === 'EARLIER_ATTEMPT_POSTED') {
      mergeValues({ dates: values.dates.filter((date) => !error.details.dates.includes(date)) });
      createShifts.renewFormId();
    }
  }

  function mergeValues(changes) {
    form.setValues((current) => ({ ...current, ...changes }));
  }

  function changeType(type) {
    const { start, end } = type === initialValues.type ? initialValues : DEFAULT_TIMES_BY_TYPE[type];
    mergeValues({ type, start, end });
  }

  function openLocationSheet() {
    openSheet(LocationSheet, { values, onApply: mergeValues });
  }

  return (
    <>
      <DiscardGuard hasChanges={form.dirty} mutation={createShifts} />
      <ScrollContent>
        <ShiftTypeChips role="radio" selectedTypes={[values.type]} onPress={changeType} />
        <ShiftDatesField {...form.bindField('dates')} periods={isPosting ? [] : periods} />
        <ShiftTimeFields form={form} />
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
      <ActionBar {...getSelectionSummary(t, periods)} error={createShifts.error}>
        <SubmitButton
          label={t('newShift.submit', { count: Math.max(periods.length, 1) })}
          mutation={createShifts}
          onPress={values.practiceName ? form.submitForm : openLocationSheet}
        />
      </ActionBar>
    </>
  );
}
