import { useTranslation } from 'react-i18next';

import { CoverageBar } from '../../../components/CoverageBar.js';
import {
  InlineAlert,
  Row,
  SegmentedControl,
  Sheet,
  showSuccessToast,
  SubmitButton,
  TextField,
  TimeField,
} from '../../../components/ui/index.js';
import { resolveResponseWindow } from '../../../functions/domain/responses.js';
import { respondToShiftsSchema } from '../../../functions/domain/schemas/matching.js';
import { useRespondToShifts } from '../../../hooks/ownResponses.js';
import { useForm } from '../../../hooks/useForm.js';
import { formatTimeRange } from '../../../lib/format/dates.js';
import { formatReason } from '../../../lib/format/errors.js';
import { joinDetails } from '../../../lib/format/text.js';

export function RespondSheet({ shift, onClose }) {
  const { t } = useTranslation();
  const respond = useRespondToShifts();

  function handleSuccess({ shiftIds }) {
    onClose();
    showSuccessToast(t('respond.sent', { count: shiftIds.length }));
  }

  const form = useForm({
    initialValues: {
      shiftIds: [shift.id],
      availability: 'full',
      availFrom: shift.start,
      availTo: shift.end,
      message: '',
    },
    schema: respondToShiftsSchema,
    onSubmit: (values) => respond.mutate(values, { onSuccess: handleSuccess }),
  });
  const coveredPeriod = resolveResponseWindow(shift, form.values);
  const availabilityOptions = ['full', 'partial'].map((value) => ({ value, label: t(`coverage.${value}`) }));

  return (
    <Sheet
      overline={joinDetails(shift.practiceName, formatTimeRange(shift))}
      title={t('respond.title')}
      error={respond.error}
      actions={
        <SubmitButton
          label={t('respond.submit', { count: 1 })}
          mutation={respond}
          isDisabled={!coveredPeriod}
          onPress={form.submitForm}
        />
      }
      hasChanges={form.dirty}
      onClose={onClose}
    >
      <SegmentedControl options={availabilityOptions} {...form.bindField('availability')} />
      {form.values.availability === 'partial' && (
        <Row gap="md" align="flex-start">
          <TimeField {...form.bindField('availFrom')} label={t('respond.from')} fills />
          <TimeField {...form.bindField('availTo')} label={t('respond.to')} fills />
        </Row>
      )}
      <CoverageBar shift={shift} coveredPeriod={coveredPeriod} />
      {!coveredPeriod && <InlineAlert tone="danger" message={formatReason('WINDOW_OUTSIDE_SHIFT')} />}
      <TextField
        {...form.bindField('message')}
        label={t('respond.message')}
        placeholder={t('respond.messagePlaceholder')}
        multiline
      />
    </Sheet>
  );
}
