import { useNavigation } from '@react-navigation/native';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { InlineQueryState } from '../../../components/InlineQueryState.js';
import { Badge, Button, Divider, ListRow, Text } from '../../../components/ui/index.js';
import { getWallClock } from '../../../functions/domain/amsterdamTime.js';
import { useDocumentVersions } from '../../../hooks/documents.js';
import { CORNER_RADIUS, SPACE } from '../../../lib/design/dimensions.js';
import { formatDate } from '../../../lib/format/dates.js';
import { formatFileSummary } from '../../../lib/format/files.js';
import { joinDetails } from '../../../lib/format/text.js';
import { useAppearance } from '../../../providers/AppearanceProvider.js';

const COLLAPSED_ROW_COUNT = 3;

function VersionRow({ record, isCurrent }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { documentId, version, uploadedAt } = record;
  const viewText = (
    <Text variant="label" color="brand">
      {t('common.view')}
    </Text>
  );
  return (
    <ListRow
      title={t('documents.version', { version })}
      detail={joinDetails(formatFileSummary(record), formatDate(getWallClock(uploadedAt).date, 'mediumDate'))}
      trailing={isCurrent ? <Badge tone="info" icon="eye" label={t('documents.current')} /> : viewText}
      onPress={() => navigation.navigate('DocumentViewer', { documentId, version: String(version) })}
    />
  );
}

export function VersionHistory({ document }) {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const versionsQuery = useDocumentVersions(document);
  const versions = versionsQuery.data;
  const [rowCount, setRowCount] = useState(COLLAPSED_ROW_COUNT);

  if (!versions) {
    return <InlineQueryState query={versionsQuery} rowCount={Math.min(document.currentVersion, rowCount)} />;
  }
  return (
    <View style={[styles.panel, { backgroundColor: colors.background }]}>
      {versions.slice(0, rowCount).map((record, index) => (
        <Fragment key={record.id}>
          {index > 0 && <Divider />}
          <VersionRow record={record} isCurrent={index === 0} />
        </Fragment>
      ))}
      {versions.length > rowCount && (
        <Button
          variant="link"
          label={t('documents.showAllVersions', { count: versions.length })}
          onPress={() => setRowCount(Infinity)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { paddingHorizontal: SPACE.md, borderRadius: CORNER_RADIUS.control },
});
