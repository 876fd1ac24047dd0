import { useTranslation } from 'react-i18next';

import { Sheet, showSuccessToast, SubmitButton } from '../../../components/ui/index.js';
import { setMembershipDocumentsSchema } from '../../../functions/domain/schemas/organisations.js';
import { useSetMembershipDocuments } from '../../../hooks/ownMemberships.js';
import { useForm } from '../../../hooks/useForm.js';
import { DocumentChoice } from './DocumentChoice.js';

export function AttachedDocumentsSheet({ membership, documents, attachedIds, onClose }) {
  const { t } = useTranslation();
  const setDocuments = useSetMembershipDocuments();

  function handleSuccess() {
    onClose();
    showSuccessToast(t('membership.documentsSaved'));
  }

  const form = useForm({
    initialValues: { membershipId: membership.id, documentIds: [...attachedIds].sort() },
    schema: setMembershipDocumentsSchema,
    onSubmit: (input) => setDocuments.mutate(input, { onSuccess: handleSuccess }),
  });

  return (
    <Sheet
      overline={membership.orgName}
      title={t('membership.shareDocuments')}
      actions={<SubmitButton label={t('common.save')} mutation={setDocuments} onPress={form.submitForm} />}
      error={setDocuments.error}
      hasChanges={form.dirty}
      onClose={onClose}
    >
      <DocumentChoice documents={documents} form={form} />
    </Sheet>
  );
}
