import { useTranslation } from 'react-i18next';

import { Button, Sheet, TextField } from '../../../components/ui/index.js';
import { formatHours } from '../../../functions/domain/hours.js';
import { formatCentsInput } from '../../../functions/domain/money.js';
import { invoiceLineSchema } from '../../../functions/domain/schemas/invoices.js';
import { useForm } from '../../../hooks/useForm.js';
import { formatDate, formatTimeRange } from '../../../lib/format/dates.js';
import { joinDetails } from '../../../lib/format/text.js';

const EMPTY_VALUES = { description: '', hours: '', rateCents: '' };

function getLineValues({ description, hours, rateCents }, language) {
  return { description, hours: formatHours(hours, language), rateCents: formatCentsInput(rateCents, language) };
}

/** Edits `line`, or without one writes a new line. */
export function InvoiceLineSheet({ line, onApply, onRemove, onClose }) {
  const { t, i18n } = useTranslation();
  const rosterEntry = line?.rosterEntry ?? null;
  const form = useForm({
    initialValues: line ? getLineValues(line, i18n.language) : EMPTY_VALUES,
    schema: invoiceLineSchema,
    onSubmit: (fields) => {
      onApply({ ...fields, rosterEntry });
      onClose();
    },
  });

  function removeLine() {
    onRemove();
    onClose();
  }

  return (
    <Sheet
      overline={rosterEntry && joinDetails(formatDate(rosterEntry.date), formatTimeRange(rosterEntry))}
      title={line ? t('invoiceEditor.editLine') : t('invoiceEditor.addLine')}
      actions={
        <>
          {line && <Button variant="danger" label={t('common.delete')} onPress={removeLine} />}
          <Button label={t('common.done')} onPress={form.submitForm} fills />
        </>
      }
      hasChanges={form.dirty}
      onClose={onClose}
    >
      <TextField {...form.bindField('description')} label={t('invoiceEditor.description')} returnKeyType="done" />
      <TextField
        {...form.bindField('hours')}
        label={t('invoiceEditor.hours')}
        hint={t('invoiceEditor.hoursHint')}
        // The decimal pad has no colon.
        keyboardType="numbers-and-punctuation"
        returnKeyType="done"
      />
      <TextField
        {...form.bindField('rateCents')}
        label={t('invoiceEditor.rate')}
        keyboardType="decimal-pad"
        returnKeyType="done"
      />
    </Sheet>
  );
}
