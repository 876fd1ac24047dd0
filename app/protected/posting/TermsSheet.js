import { useTranslation } from 'react-i18next';

import { Button, Sheet, TextField } from '../../../components/ui/index.js';
import { shiftTermsSchema } from '../../../functions/domain/schemas/newShift.js';
import { useForm } from '../../../hooks/useForm.js';

export function TermsSheet({ values: { rateText, notes }, onApply, onClose }) {
  const { t } = useTranslation();
  const form = useForm({
    initialValues: { rateText, notes },
    schema: shiftTermsSchema,
    onSubmit: (terms) => {
      onApply(terms);
      onClose();
    },
  });

  return (
    <Sheet
      title={t('newShift.terms')}
      actions={<Button label={t('common.done')} onPress={form.submitForm} fills />}
      hasChanges={form.dirty}
      onClose={onClose}
    >
      <TextField
        {...form.bindField('rateText')}
        label={t('newShift.rate')}
        placeholder={t('newShift.ratePlaceholder')}
        returnKeyType="done"
      />
      <TextField
        {...form.bindField('notes')}
        label={t('newShift.notes')}
        placeholder={t('newShift.notesPlaceholder')}
        multiline
      />
    </Sheet>
  );
}
