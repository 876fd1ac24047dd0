import { useTranslation } from 'react-i18next';

import { ShiftTermsFields } from '../../../components/ShiftTermsFields.js';
import { Button, Sheet } from '../../../components/ui/index.js';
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
      <ShiftTermsFields form={form} />
    </Sheet>
  );
}
