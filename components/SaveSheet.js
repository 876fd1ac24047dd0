import { useTranslation } from 'react-i18next';

import { Sheet, showSuccessToast, SubmitButton } from './ui/index.js';
import { useForm } from '../hooks/useForm.js';

/** A sheet with the fields `children(form)`. Saving passes `buildInput(values)` to `mutation`. */
export function SaveSheet({
  savedMessage,
  initialValues,
  schema,
  mutation,
  buildInput = (values) => values,
  onClose,
  children,
  ...sheetProps
}) {
  const { t } = useTranslation();

  function handleSuccess() {
    onClose();
    showSuccessToast(savedMessage);
  }

  const form = useForm({
    initialValues,
    schema,
    onSubmit: (values) => mutation.mutate(buildInput(values), { onSuccess: handleSuccess }),
  });

  return (
    <Sheet
      error={mutation.error}
      actions={<SubmitButton label={t('common.save')} mutation={mutation} onPress={form.submitForm} />}
      hasChanges={form.dirty}
      onClose={onClose}
      {...sheetProps}
    >
      {children(form)}
    </Sheet>
  );
}
