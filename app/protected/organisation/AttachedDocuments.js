import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { DocumentRow } from '../../../components/DocumentRow.js';
import { Button, InlineAlert, ListCard, SectionTitle } from '../../../components/ui/index.js';
import { sortDocuments } from '../../../functions/domain/documents.js';
import { useToday } from '../../../hooks/useNow.js';
import { useSheets } from '../../../providers/SheetProvider.js';
import { AttachedDocumentsSheet } from './AttachedDocumentsSheet.js';

/** Those of the user's `documents` that the coordinators of `membership` can open. */
export function AttachedDocuments({ membership, documents }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openSheet } = useSheets();
  const attachedDocuments = sortDocuments(documents, useToday()).filter(({ id }) =>
    membership.documentIds.includes(id),
  );

  function openChoice() {
    openSheet(AttachedDocumentsSheet, { membership, documents, attachedIds: attachedDocuments.map(({ id }) => id) });
  }

  return (
    <>
      <SectionTitle title={t('membership.sharedDocuments')}>
        {documents.length > 0 ? (
          <Button variant="link" label={t('common.edit')} onPress={openChoice} requiresNetwork />
        ) : (
          <Button variant="link" label={t('membership.addDocument')} onPress={() => navigation.navigate('Documents')} />
        )}
      </SectionTitle>
      {attachedDocuments.length === 0 ? (
        <InlineAlert icon="file" message={t('membership.nothingShared')} />
      ) : (
        <ListCard>
          {attachedDocuments.map((document) => (
            <DocumentRow key={document.id} document={document} />
          ))}
        </ListCard>
      )}
    </>
  );
}
