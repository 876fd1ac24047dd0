import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionBar, Button, EmptyView, ErrorView, ScrollContent } from '../../../components/ui/index.js';
import { getWallClock } from '../../../functions/domain/amsterdamTime.js';
import { useFileAction } from '../../../hooks/files.js';
import { formatDate } from '../../../lib/format/dates.js';
import { formatFileSummary } from '../../../lib/format/files.js';
import { useAppearance } from '../../../providers/AppearanceProvider.js';
import { useServices } from '../../../providers/ServicesProvider.js';

function PreviewError({ error, resetErrorBoundary }) {
  return <ErrorView error={error} onRetry={resetErrorBoundary} />;
}

/** Fills a screen with a downloaded `file`, or offers to open it in another app if this one cannot show it. */
export function FileView({ file }) {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const { canPreviewFile, FilePreview } = useServices().fileService;
  const share = useFileAction('shareFile');
  const open = useFileAction('openFile');

  return (
    <>
      {canPreviewFile(file) ? (
        <View style={[styles.preview, { backgroundColor: colors.secondaryBackground }]}>
          <ErrorBoundary FallbackComponent={PreviewError}>
            <FilePreview file={file} label={t('documents.viewer.previewLabel', { title: file.title })} />
          </ErrorBoundary>
        </View>
      ) : (
        <ScrollContent>
          <EmptyView
            icon="file-text"
            title={t('documents.viewer.externalTitle')}
            message={t('documents.viewer.externalMessage')}
          >
            <Button
              icon="external-link"
              label={t('documents.viewer.open')}
              isLoading={open.isPending}
              onPress={() => open.mutate(file)}
            />
          </EmptyView>
        </ScrollContent>
      )}
      <ActionBar
        title={formatFileSummary(file)}
        detail={formatDate(getWallClock(file.uploadedAt).date, 'fullDate')}
        error={share.error ?? open.error}
      >
        <Button
          variant="tinted"
          icon="share"
          label={t('documents.viewer.share')}
          isLoading={share.isPending}
          onPress={() => share.mutate(file)}
        />
      </ActionBar>
    </>
  );
}

const styles = StyleSheet.create({
  preview: { flex: 1 },
});
