import { useTranslation } from 'react-i18next';

import { PersonNameField } from '../../../components/PersonNameField.js';
import { RegisterNumberField } from '../../../components/RegisterNumberField.js';
import { Sheet, showSuccessToast, SubmitButton, Text } from '../../../components/ui/index.js';
import { correctAccountSchema, correctGpAccountSchema } from '../../../functions/domain/schemas/accounts.js';
import { useCorrectAccount } from '../../../hooks/accountReviews.js';
import { useForm } from '../../../hooks/useForm.js';

export function CorrectAccountSheet({ account: { id, name, role, registerNumber }, onClose }) {
  const { t } = useTranslation();
  const correct = useCorrectAccount();
  const isGp = role !== 'staff';
  const form = useForm({
    initialValues: { userId: id, name, registerNumber },
    schema: isGp ? correctGpAccountSchema : correctAccountSchema,
    onSubmit: (values) => correct.mutate(values, { onSuccess: handleSuccess, onError: form.showServerError }),
  });

  function handleSuccess() {
    onClose();
    showSuccessToast(t('verifier.corrected'));
  }

  return (
    <Sheet
      title={t('verifier.correct')}
      error={correct.error?.details?.field ? null : correct.error}
      actions={<SubmitButton label={t('common.save')} mutation={correct} onPress={form.submitForm} />}
      hasChanges={form.dirty}
      onClose={onClose}
    >
      <Text color="secondaryText">{t('verifier.correctMessage')}</Text>
      <PersonNameField {...form.bindField('name')} hint={null} autoComplete="off" />
      {isGp && <RegisterNumberField {...form.bindField('registerNumber')} />}
    </Sheet>
  );
}
