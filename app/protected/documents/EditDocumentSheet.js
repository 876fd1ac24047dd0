import { useTranslation } from 'react-i18next';

import { SaveSheet } from '../../../components/SaveSheet.js';
import { TextField } from '../../../components/ui/index.js';
import { documentDetailsSchema } from '../../../functions/domain/schemas/documents.js';
import { useUpdateDocumentDetails } from '../../../hooks/documents.js';
import { ExpiryField } from './ExpiryField.js';

export function EditDocumentSheet({ document, onClose }) {
  const { t } = useTranslation();
  const update = useUpdateDocumentDetails();
  return (
    <SaveSheet
      overline={t(`documents.kinds.${document.kind}`)}
      title={t('documents.editTitle')}
      savedMessage={t('documents.saved')}
      initialValues={{ title: document.title, expiresOn: document.expiresOn }}
      schema={documentDetailsSchema}
      mutation={update}
      buildInput={(values) => ({ documentId: document.id, ...values })}
      onClose={onClose}
    >
      {(form) => (
        <>
          <TextField {...form.bindField('title')} label={t('documents.fields.title')} returnKeyType="done" />
          <ExpiryField {...form.bindField('expiresOn')} />
        </>
      )}
    </SaveSheet>
  );
}
