import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  EmptyView,
  QueryView,
  RoundButton,
  Screen,
  ScrollContent,
  SkeletonRows,
  StackHeader,
} from '../../../components/ui/index.js';
import { useOwnDocuments } from '../../../hooks/documents.js';
import { useSheets } from '../../../providers/SheetProvider.js';
import { DocumentList } from './DocumentList.js';
import { UploadSheet } from './UploadSheet.js';

export function DocumentsScreen() {
  const { t } = useTranslation();
  const { openSheet } = useSheets();
  const documentsQuery = useOwnDocuments();
  const [expandedId, setExpandedId] = useState();
  const addButtonProps = {
    icon: 'plus',
    label: t('documents.add'),
    requiresNetwork: true,
    onPress: () => openSheet(UploadSheet, { onUploaded: setExpandedId }),
  };

  const header = (
    <StackHeader overline={t('tabs.Profile')} title={t('documents.title')}>
      {documentsQuery.data?.length > 0 && <RoundButton {...addButtonProps} />}
    </StackHeader>
  );
  return (
    <Screen header={header} query={documentsQuery}>
      <QueryView query={documentsQuery} skeleton={<SkeletonRows count={4} />}>
        {(documents) => (
          <ScrollContent>
            {documents.length > 0 ? (
              <DocumentList documents={documents} expandedId={expandedId} onExpand={setExpandedId} />
            ) : (
              <EmptyView icon="file-text" title={t('documents.emptyTitle')} message={t('documents.emptyMessage')}>
                <Button {...addButtonProps} />
              </EmptyView>
            )}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
