import { useTranslation } from 'react-i18next';

import { SaveSheet } from '../../../components/SaveSheet.js';
import { setMembershipDocumentsSchema } from '../../../functions/domain/schemas/organisations.js';
import { useSetMembershipDocuments } from '../../../hooks/ownMemberships.js';
import { DocumentChoice } from './DocumentChoice.js';

export function AttachedDocumentsSheet({ membership, documents, attachedIds, onClose }) {
  const { t } = useTranslation();
  const setDocuments = useSetMembershipDocuments();
  return (
    <SaveSheet
      overline={membership.orgName}
      title={t('membership.shareDocuments')}
      savedMessage={t('membership.documentsSaved')}
      initialValues={{ membershipId: membership.id, documentIds: [...attachedIds].sort() }}
      schema={setMembershipDocumentsSchema}
      mutation={setDocuments}
      onClose={onClose}
    >
      {(form) => <DocumentChoice documents={documents} form={form} />}
    </SaveSheet>
  );
}
