import { useTranslation } from 'react-i18next';

import { createEditShiftsSchema, getChangedValues, getSharedValues } from '../functions/domain/schemas/editShifts.js';
import { useUpdateShifts } from '../hooks/postedShifts.js';
import { useForm } from '../hooks/useForm.js';
import { formatShiftSpan } from '../lib/format/shifts.js';
import { ShiftTermsFields } from './ShiftTermsFields.js';
import { ShiftTimeFields } from './ShiftTimeFields.js';
import { ShiftTypeChips } from './ShiftTypeChips.js';
import { useShiftResultReport } from './useShiftResultReport.js';
import { InlineAlert, Sheet, SubmitButton, Text } from './ui/index.js';
import { useMixedTerms } from './useMixedTerms.js';

/** Edits the open ones of `shifts`. The others are sent too, so that the result names them as skipped. */
export function EditShiftsSheet({ shifts, onDone, onClose }) {
  const { t } = useTranslation();
  const update = useUpdateShifts();
  const reportResult = useShiftResultReport('editShifts.done');
  const openShifts = shifts.filter((shift) => shift.status === 'open');
  const followsRoster = openShifts.every((shift) => shift.rosterEntryId);
  const { getFieldProps, clearedValues } = useMixedTerms(openShifts);

  function handleSuccess(result) {
    onClose();
    onDone?.();
    reportResult(shifts, result);
  }

  function saveChanges(values) {
    const changes = { ...clearedValues, ...getChangedValues(openShifts, values) };
    if (Object.keys(changes).length === 0) {
      onClose();
    } else {
      update.mutate({ shiftIds: shifts.map((shift) => shift.id), changes }, { onSuccess: handleSuccess });
    }
  }

  const form = useForm({
    initialValues: getSharedValues(openShifts),
    schema: createEditShiftsSchema(openShifts),
    onSubmit: saveChanges,
  });

  return (
    <Sheet
      overline={formatShiftSpan(openShifts)}
      title={t('editShifts.title', { count: openShifts.length })}
      error={update.error}
      actions={<SubmitButton label={t('common.save')} mutation={update} onPress={form.submitForm} />}
      hasChanges={form.dirty || Object.keys(clearedValues).length > 0}
      onClose={onClose}
    >
      {followsRoster ? (
        <InlineAlert message={t('editShifts.followsRoster')} />
      ) : (
        <>
          <ShiftTypeChips role="radio" selectedTypes={[form.values.type]} onPress={form.bindField('type').onChange} />
          <ShiftTimeFields form={form} placeholder={t('editShifts.mixed')} />
        </>
      )}
      <ShiftTermsFields form={form} getFieldProps={(name) => (form.values[name] ? null : getFieldProps(name))} />
      <Text variant="detail">{t('editShifts.hint', { count: openShifts.length })}</Text>
    </Sheet>
  );
}
