import { useTranslation } from 'react-i18next';

import { DocumentRow } from '../../../components/DocumentRow.js';
import { ConfirmSheet, ListCard, showSuccessToast } from '../../../components/ui/index.js';
import { useDeleteDocument } from '../../../hooks/documents.js';

export function DeleteDocumentSheet({ document, onClose }) {
  const { t } = useTranslation();
  const deletion = useDeleteDocument();

  function handleSuccess() {
    onClose();
    showSuccessToast(t('documents.deleted'), document.title);
  }

  return (
    <ConfirmSheet
      title={t('documents.deleteTitle')}
      message={t('documents.deleteMessage', { count: document.currentVersion })}
      confirmLabel={t('common.delete')}
      isDestructive
      mutation={deletion}
      onConfirm={() => deletion.mutate({ documentId: document.id }, { onSuccess: handleSuccess })}
      onClose={onClose}
    >
      <ListCard>
        <DocumentRow document={document} />
      </ListCard>
    </ConfirmSheet>
  );
}
