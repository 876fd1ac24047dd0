import { useTranslation } from 'react-i18next';

import { CoverageBar } from '../../../components/CoverageBar.js';
import { useShiftResultReport } from '../../../components/useShiftResultReport.js';
import {
  InlineAlert,
  Row,
  SegmentedControl,
  Sheet,
  SubmitButton,
  TextField,
  TimeField,
} from '../../../components/ui/index.js';
import { groupByKey } from '../../../functions/domain/arrays.js';
import { limitSeries } from '../../../functions/domain/limitSeries.js';
import { resolveResponseWindow } from '../../../functions/domain/responses.js';
import { respondToShiftsSchema } from '../../../functions/domain/schemas/matching.js';
import { useRespondToShifts } from '../../../hooks/ownResponses.js';
import { useRequestPush } from '../../../hooks/push.js';
import { useForm } from '../../../hooks/useForm.js';
import { formatTimeRange } from '../../../lib/format/dates.js';
import { formatReason } from '../../../lib/format/errors.js';
import { formatShiftDates } from '../../../lib/format/shifts.js';
import { joinDetails } from '../../../lib/format/text.js';
import { SeriesDayChips } from './SeriesDayChips.js';
import { useResponseOptions } from './useResponseOptions.js';

const BLOCKING_STATES = ['responded', 'conflict'];
const NOTE_TONES_BY_STATE = { responded: 'info', conflict: 'warning', busy: 'warning', shortRest: 'warning' };

function OptionNotes({ options }) {
  const { t } = useTranslation();
  const notedOptions = options.filter((option) => option.state in NOTE_TONES_BY_STATE);
  return [...groupByKey(notedOptions, (option) => option.state)].map(([state, shifts]) => (
    <InlineAlert
      key={state}
      tone={NOTE_TONES_BY_STATE[state]}
      message={t(`respond.notes.${state}`, { dates: formatShiftDates(shifts) })}
    />
  ));
}

/** `ownResponses` stay as they were on opening, so that a retry after a lost reply repeats the same request. */
export function RespondSheet({ shift, initialShiftIds, ownResponses, onClose }) {
  const { t } = useTranslation();
  const respond = useRespondToShifts();
  const requestPush = useRequestPush();
  const reportResult = useShiftResultReport('respond.sent');
  const form = useForm({
    initialValues: {
      shiftIds: initialShiftIds,
      availability: 'full',
      availFrom: shift.start,
      availTo: shift.end,
      message: '',
    },
    schema: respondToShiftsSchema.omit(['shiftIds']),
    onSubmit: sendResponses,
  });
  const options = useResponseOptions(shift, ownResponses, form.values);
  const blockedOptions = options.filter((option) => BLOCKING_STATES.includes(option.state));
  const freeOptions = options.filter((option) => !BLOCKING_STATES.includes(option.state));
  const shownOptions = limitSeries(freeOptions, shift.id);
  const chosenOptions = shownOptions.filter((option) => form.values.shiftIds.includes(option.id));
  const coveredPeriod = resolveResponseWindow(shift, form.values);

  function sendResponses(values) {
    respond.mutate({ ...values, shiftIds: chosenOptions.map((option) => option.id) }, { onSuccess: handleSuccess });
  }

  function handleSuccess(result) {
    onClose();
    reportResult(chosenOptions, result);
    requestPush();
  }

  const submitButton = (
    <SubmitButton
      label={t('respond.submit', { count: Math.max(chosenOptions.length, 1) })}
      mutation={respond}
      isDisabled={!coveredPeriod || chosenOptions.length === 0}
      onPress={form.submitForm}
    />
  );
  return (
    <Sheet
      overline={joinDetails(shift.practiceName, formatTimeRange(shift))}
      title={t('respond.title')}
      error={respond.error}
      actions={submitButton}
      hasChanges={form.dirty}
      onClose={onClose}
    >
      <SegmentedControl
        options={['full', 'partial'].map((value) => ({ value, label: t(`coverage.${value}`) }))}
        {...form.bindField('availability')}
      />
      {form.values.availability === 'partial' && (
        <Row gap="md" align="flex-start">
          <TimeField {...form.bindField('availFrom')} label={t('respond.from')} fills />
          <TimeField {...form.bindField('availTo')} label={t('respond.to')} fills />
        </Row>
      )}
      <CoverageBar shift={shift} coveredPeriod={coveredPeriod} />
      {!coveredPeriod && <InlineAlert tone="danger" message={formatReason('WINDOW_OUTSIDE_SHIFT')} />}
      {!options.some((option) => option.id === shift.id) && <InlineAlert message={formatReason('SHIFT_NOT_OPEN')} />}
      {shownOptions.some((option) => option.id !== shift.id) && (
        <SeriesDayChips shifts={shownOptions} {...form.bindField('shiftIds')} />
      )}
      {shownOptions.length < freeOptions.length && (
        <InlineAlert message={t('respond.notes.limited', { max: shownOptions.length })} />
      )}
      <OptionNotes options={[...blockedOptions, ...chosenOptions]} />
      <TextField
        {...form.bindField('message')}
        label={t('respond.message')}
        placeholder={t('respond.messagePlaceholder')}
        multiline
      />
    </Sheet>
  );
}
