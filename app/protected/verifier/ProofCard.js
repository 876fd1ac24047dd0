import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';

import { Button, Card, ListRow, Touchable } from '../../../components/ui/index.js';
import { useDocumentFile } from '../../../hooks/documents.js';
import { CORNER_RADIUS, SPACE } from '../../../lib/design/dimensions.js';
import { formatDataUri, formatFileSummary } from '../../../lib/format/files.js';
import { joinDetails } from '../../../lib/format/text.js';
import { useAppearance } from '../../../providers/AppearanceProvider.js';

const A4_ASPECT_RATIO = 210 / 297;

function ProofPreview({ proof, onPress }) {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const { data: file } = useDocumentFile(proof);
  const source = useMemo(() => file && { uri: formatDataUri(file) }, [file]);
  const colorStyle = { backgroundColor: colors.secondaryBackground, borderColor: colors.border };
  return (
    <Touchable aria-label={t('verifier.enlargeProof')} onPress={onPress} style={[styles.preview, colorStyle]}>
      {source && <Image source={source} resizeMethod="resize" style={styles.page} />}
    </Touchable>
  );
}

/** The current version of a register proof. The top of a photo shows in place; a PDF opens in the viewer only. */
export function ProofCard({ proof }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openViewer() {
    navigation.navigate('DocumentViewer', { documentId: proof.documentId, version: String(proof.version) });
  }

  return (
    <Card gap={null} style={styles.card}>
      {proof.mime.startsWith('image/') && <ProofPreview proof={proof} onPress={openViewer} />}
      <ListRow
        icon="file-text"
        tone="info"
        title={proof.title}
        detail={joinDetails(t('verifier.proofVersion', { version: proof.version }), formatFileSummary(proof))}
        action={<Button variant="link" label={t('common.view')} onPress={openViewer} />}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
  preview: {
    height: 168,
    marginTop: SPACE.md,
    borderWidth: 1,
    borderRadius: CORNER_RADIUS.control,
    overflow: 'hidden',
  },
  page: { width: '80%', aspectRatio: A4_ASPECT_RATIO, alignSelf: 'center', marginTop: SPACE.sm },
});
