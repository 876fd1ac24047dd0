import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DocumentRow } from '../../../components/DocumentRow.js';
import { PrivacyNote } from '../../../components/PrivacyNote.js';
import { ListCardItem } from '../../../components/ui/index.js';
import { needsRenewal, sortDocuments } from '../../../functions/domain/documents.js';
import { useToday } from '../../../hooks/useNow.js';
import { SPACE } from '../../../lib/design/dimensions.js';
import { ExpandedDocument } from './ExpandedDocument.js';
import { ExpiryAlert } from './ExpiryAlert.js';

/**
 * One card of rows, from which the document with `expandedId` splits off into its own. With `expandedId`
 * undefined that is the document that was first on opening, and with null it is none.
 */
export function DocumentList({ documents, expandedId, onExpand }) {
  const { t } = useTranslation();
  const today = useToday();
  const sortedDocuments = sortDocuments(documents, today);
  const flaggedDocuments = sortedDocuments.filter((document) => needsRenewal(document, today));
  const [initialId] = useState(sortedDocuments[0].id);
  const activeId = expandedId === undefined ? initialId : expandedId;
  const expandedIndex = sortedDocuments.findIndex(({ id }) => id === activeId);

  function renderDocument(document, index) {
    const isExpanded = index === expandedIndex;
    const isFirst = index === 0 || isExpanded || index === expandedIndex + 1;
    const isLast = index === documents.length - 1 || isExpanded || index === expandedIndex - 1;
    return (
      <View key={document.id} style={isFirst && index > 0 && styles.cardStart}>
        <ListCardItem isFirst={isFirst} isLast={isLast}>
          <DocumentRow
            document={document}
            caption={isExpanded ? undefined : t('documents.version', { version: document.currentVersion })}
            aria-expanded={isExpanded}
            onPress={() => onExpand(isExpanded ? null : document.id)}
          />
          {isExpanded && <ExpandedDocument document={document} />}
        </ListCardItem>
      </View>
    );
  }

  return (
    <>
      {flaggedDocuments.length > 0 && <ExpiryAlert documents={flaggedDocuments} today={today} />}
      <View>{sortedDocuments.map(renderDocument)}</View>
      <PrivacyNote text={t('documents.privacyNote')} />
    </>
  );
}

const styles = StyleSheet.create({
  cardStart: { marginTop: SPACE.md },
});
