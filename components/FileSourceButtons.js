import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { CORNER_RADIUS, FIXED_CELL_FONT_SCALE, SPACE } from '../lib/design/dimensions.js';
import { useAppearance } from '../providers/AppearanceProvider.js';
import { Icon, Row, Text, Touchable } from './ui/index.js';

const ICONS_BY_SOURCE = { camera: 'camera', photos: 'image', files: 'folder' };

/** One tile for each source of `fileService.pickFile`. While `busySource` is set, none of them reacts. */
export function FileSourceButtons({ busySource, hasError, onPick }) {
  const { t } = useTranslation();
  const { colors, tones } = useAppearance();
  const colorStyle = { backgroundColor: colors.card, borderColor: tones[hasError ? 'danger' : 'neutral'].borderColor };

  return (
    <Row align="stretch">
      {Object.entries(ICONS_BY_SOURCE).map(([source, icon]) => (
        <Touchable
          key={source}
          aria-label={t(`files.sources.${source}`)}
          aria-busy={source === busySource}
          onPress={busySource ? undefined : () => onPick(source)}
          style={[styles.tile, colorStyle]}
        >
          {source === busySource ? (
            <ActivityIndicator size="small" color={colors.brand} />
          ) : (
            <Icon name={icon} size={20} color="brand" />
          )}
          <Text variant="strong" align="center" maxFontSizeMultiplier={FIXED_CELL_FONT_SCALE}>
            {t(`files.sources.${source}`)}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    paddingVertical: SPACE.md,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: CORNER_RADIUS.control,
  },
});
