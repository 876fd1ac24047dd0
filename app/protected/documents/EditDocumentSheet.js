import { useTranslation } from 'react-i18next';

import { Sheet, showSuccessToast, SubmitButton, TextField } from '../../../components/ui/index.js';
import { documentDetailsSchema } from '../../../functions/domain/schemas/documents.js';
import { useUpdateDocumentDetails } from '../../../hooks/documents.js';
import { useForm } from '../../../hooks/useForm.js';
import { ExpiryField } from './ExpiryField.js';

export function EditDocumentSheet({ document, onClose }) {
  const { t } = useTranslation();
  const update = useUpdateDocumentDetails();

  function handleSuccess() {
    onClose();
    showSuccessToast(t('documents.saved'));
  }

  const form = useForm({
    initialValues: { title: document.title, expiresOn: document.expiresOn },
    schema: documentDetailsSchema,
    onSubmit: (values) => update.mutate({ documentId: document.id, ...values }, { onSuccess: handleSuccess }),
  });

  return (
    <Sheet
      overline={t(`documents.kinds.${document.kind}`)}
      title={t('documents.editTitle')}
      error={update.error}
      actions={<SubmitButton label={t('common.save')} mutation={update} onPress={form.submitForm} />}
      hasChanges={form.dirty}
      onClose={onClose}
    >
      <TextField {...form.bindField('title')} label={t('documents.fields.title')} returnKeyType="done" />
      <ExpiryField {...form.bindField('expiresOn')} />
    </Sheet>
  );
}
