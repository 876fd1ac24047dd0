import { openSettings } from 'expo-linking';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';

import { useFileAction } from '../hooks/files.js';
import { getErrorReason } from '../lib/api/errors.js';
import { CORNER_RADIUS } from '../lib/design/dimensions.js';
import { formatError } from '../lib/format/errors.js';
import { formatDataUri, formatFileSummary } from '../lib/format/files.js';
import { FileSourceButtons } from './FileSourceButtons.js';
import { Button, FieldButton, FieldFrame, IconTile, InlineAlert, ListCard, ListRow, Row } from './ui/index.js';

const CAMERA_REASONS = ['CAMERA_DENIED', 'CAMERA_BLOCKED', 'CAMERA_UNAVAILABLE'];

function FileThumbnail({ file }) {
  const source = useMemo(() => (file.mime.startsWith('image/') ? { uri: formatDataUri(file) } : null), [file]);
  if (!source) {
    return <IconTile icon="file-text" tone="info" />;
  }
  return <Image source={source} resizeMethod="resize" aria-hidden style={styles.thumbnail} />;
}

function CameraAlert({ error, onPickFile }) {
  const { t } = useTranslation();
  const actions = (
    <Row gap="lg" wraps>
      {getErrorReason(error) === 'CAMERA_BLOCKED' && (
        <Button variant="link" label={t('common.openSettings')} onPress={openSettings} />
      )}
      <Button variant="link" label={t('files.pickFile')} onPress={onPickFile} />
    </Row>
  );
  return <InlineAlert tone="warning" icon="camera-off" message={formatError(error)} action={actions} />;
}

/** Takes a file from the camera, photos or files. `value` is `{ name, mime, base64, sizeBytes }` or null. */
export function FileField({ label, value, onChange, error, hint }) {
  const { t } = useTranslation();
  const pick = useFileAction('pickFile');
  const isCameraError = pick.error !== null && CAMERA_REASONS.includes(getErrorReason(pick.error));
  const errorText = pick.error && !isCameraError ? formatError(pick.error) : error;

  function pickFile(source) {
    pick.mutate(source, { onSuccess: (file) => file && onChange(file) });
  }

  if (value) {
    return (
      <FieldFrame label={label} error={error}>
        <ListCard>
          <ListRow
            leading={<FileThumbnail file={value} />}
            title={value.name}
            detail={formatFileSummary(value)}
            action={<FieldButton icon="x" label={t('files.replace')} onPress={() => onChange(null)} />}
          />
        </ListCard>
      </FieldFrame>
    );
  }
  return (
    <FieldFrame label={label} error={errorText} hint={hint ?? t('files.hint')}>
      <FileSourceButtons
        busySource={pick.isPending && pick.variables}
        hasError={Boolean(errorText)}
        onPick={pickFile}
      />
      {isCameraError && <CameraAlert error={pick.error} onPickFile={() => pickFile('files')} />}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 48, height: 48, borderRadius: CORNER_RADIUS.tile },
});
