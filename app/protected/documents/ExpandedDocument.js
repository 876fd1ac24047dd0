import { useTranslation } from 'react-i18next';

import { Button, Column, Row } from '../../../components/ui/index.js';
import { useSheets } from '../../../providers/SheetProvider.js';
import { DeleteDocumentSheet } from './DeleteDocumentSheet.js';
import { EditDocumentSheet } from './EditDocumentSheet.js';
import { UploadSheet } from './UploadSheet.js';
import { VersionHistory } from './VersionHistory.js';

/** What a document's row expands to: its versions and its actions. */
export function ExpandedDocument({ document }) {
  const { t } = useTranslation();
  const { openSheet } = useSheets();
  return (
    <Column gap="md">
      <VersionHistory document={document} />
      <Column>
        <Button
          variant="tinted"
          icon="upload"
          label={t('documents.uploadVersion')}
          requiresNetwork
          onPress={() => openSheet(UploadSheet, { document })}
        />
        <Row justify="space-evenly" wraps>
          <Button
            variant="link"
            icon="edit-2"
            label={t('common.edit')}
            requiresNetwork
            onPress={() => openSheet(EditDocumentSheet, { document })}
          />
          <Button
            variant="link"
            icon="trash-2"
            label={t('common.delete')}
            requiresNetwork
            onPress={() => openSheet(DeleteDocumentSheet, { document })}
          />
        </Row>
      </Column>
    </Column>
  );
}
