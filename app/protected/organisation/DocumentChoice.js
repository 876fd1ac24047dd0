import { memo, useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { DocumentRow } from '../../../components/DocumentRow.js';
import { FieldFrame, InlineAlert, ListCard } from '../../../components/ui/index.js';
import { toggleItem } from '../../../functions/domain/arrays.js';
import { sortDocuments } from '../../../functions/domain/documents.js';
import { useToday } from '../../../hooks/useNow.js';

const DocumentOption = memo(function DocumentOption({ document, isChecked, onToggle }) {
  return (
    <DocumentRow document={document} trailing={null} isChecked={isChecked} onPress={() => onToggle(document.id)} />
  );
});

/** Ticks the user's `documents` into the `documentIds` field of `form`. */
export function DocumentChoice({ documents, form }) {
  const { t } = useTranslation();
  const today = useToday();
  const { values, setValues } = form;
  const toggleDocument = useCallback(
    (documentId) =>
      setValues((current) => ({ ...current, documentIds: toggleItem(current.documentIds, documentId).sort() })),
    [setValues],
  );

  if (documents.length === 0) {
    return <InlineAlert icon="file" message={t('membership.noOwnDocuments')} />;
  }
  return (
    <FieldFrame error={form.getFieldError('documentIds')} hint={t('membership.documentsHint')}>
      <ListCard>
        {sortDocuments(documents, today).map((document) => (
          <DocumentOption
            key={document.id}
            document={document}
            isChecked={values.documentIds.includes(document.id)}
            onToggle={toggleDocument}
          />
        ))}
      </ListCard>
    </FieldFrame>
  );
}
