import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { DocumentRow } from '../../../components/DocumentRow.js';
import { InlineQueryState } from '../../../components/InlineQueryState.js';
import { InlineAlert, ListCard } from '../../../components/ui/index.js';
import { sortDocuments } from '../../../functions/domain/documents.js';
import { useMembershipDocuments } from '../../../hooks/members.js';
import { useToday } from '../../../hooks/useNow.js';

export function MembershipDocuments({ membership }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const query = useMembershipDocuments(membership);

  function openDocument({ id, currentVersion }) {
    navigation.navigate('DocumentViewer', { documentId: id, version: String(currentVersion) });
  }

  if (membership.documentIds.length === 0 || query.data?.length === 0) {
    return <InlineAlert icon="file" message={t('membership.nothingShared')} />;
  }
  if (!query.data) {
    return <InlineQueryState query={query} rowCount={membership.documentIds.length} />;
  }
  return (
    <ListCard>
      {sortDocuments(query.data, today).map((document) => (
        <DocumentRow key={document.id} document={document} onPress={() => openDocument(document)} />
      ))}
    </ListCard>
  );
}
