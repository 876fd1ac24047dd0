import { useTranslation } from 'react-i18next';

import { FileField } from '../../../components/FileField.js';
import { InlineAlert, Sheet, showSuccessToast, SubmitButton, Text, TextField } from '../../../components/ui/index.js';
import { uploadDocumentSchema } from '../../../functions/domain/schemas/documents.js';
import { useUploadDocument } from '../../../hooks/documents.js';
import { useForm } from '../../../hooks/useForm.js';
import { formatFileSize } from '../../../lib/format/files.js';
import { ExpiryField } from './ExpiryField.js';
import { KindField } from './KindField.js';

const NEW_DOCUMENT = { id: null, kind: null, title: '', expiresOn: null };

/** Uploads the next version of `document`, or a new document without one. */
export function UploadSheet({ document = NEW_DOCUMENT, onUploaded, onClose }) {
  const { t } = useTranslation();
  const upload = useUploadDocument();
  const { id: documentId, kind, title, expiresOn } = document;
  const isNew = documentId === null;

  function handleSuccess(result) {
    onClose();
    onUploaded?.(result.documentId);
    showSuccessToast(isNew ? t('documents.added') : t('documents.versionAdded', { version: result.version }));
  }

  const form = useForm({
    initialValues: { documentId, kind, title, expiresOn, file: null },
    schema: uploadDocumentSchema,
    onSubmit: (values) => upload.mutate(values, { onSuccess: handleSuccess }),
  });

  function getDefaultTitle(documentKind) {
    return documentKind && documentKind !== 'other' ? t(`documents.defaultTitles.${documentKind}`) : '';
  }

  function handleKindChange(nextKind) {
    const { values } = form;
    const hasOwnTitle = !['', getDefaultTitle(values.kind)].includes(values.title);
    form.setValues({ ...values, kind: nextKind, title: hasOwnTitle ? values.title : getDefaultTitle(nextKind) });
  }

  function handleFileChange(file) {
    if (upload.error) {
      upload.reset();
    }
    form.setFieldValue('file', file);
  }

  return (
    <Sheet
      overline={title}
      title={isNew ? t('documents.add') : t('documents.newVersion')}
      error={upload.error}
      actions={<SubmitButton icon="upload" label={t('documents.upload')} mutation={upload} onPress={form.submitForm} />}
      hasChanges={form.dirty}
      onClose={onClose}
    >
      {isNew ? (
        <>
          <KindField {...form.bindField('kind')} onChange={handleKindChange} />
          <TextField {...form.bindField('title')} label={t('documents.fields.title')} returnKeyType="done" />
        </>
      ) : (
        <Text color="secondaryText">{t('documents.newVersionNote')}</Text>
      )}
      <FileField {...form.bindField('file')} label={t('documents.fields.file')} onChange={handleFileChange} />
      <ExpiryField {...form.bindField('expiresOn')} />
      {upload.isPending && (
        <InlineAlert
          tone="info"
          icon="upload-cloud"
          message={t('documents.uploading', { size: formatFileSize(upload.input.file.sizeBytes) })}
        />
      )}
    </Sheet>
  );
}
