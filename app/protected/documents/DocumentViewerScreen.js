import { useTranslation } from 'react-i18next';

import { QueryView, Screen, Skeleton, StackHeader, UnavailableView } from '../../../components/ui/index.js';
import { useDocumentFile } from '../../../hooks/documents.js';
import { FileView } from './FileView.js';

export function DocumentViewerScreen({ route }) {
  const { t } = useTranslation();
  const { documentId, version } = route.params;
  const fileQuery = useDocumentFile({ documentId, version: Number(version) });
  const title = fileQuery.data?.title ?? t('documents.viewer.title');

  return (
    <Screen header={<StackHeader overline={t('documents.version', { version })} title={title} />}>
      <QueryView
        query={fileQuery}
        skeleton={<Skeleton height="85%" />}
        unavailable={<UnavailableView message={t('documents.viewer.unavailableMessage')} />}
      >
        {(file) => <FileView key={`${documentId}/${version}`} file={file} />}
      </QueryView>
    </Screen>
  );
}
