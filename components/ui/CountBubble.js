import { StyleSheet, View } from 'react-native';

import { CORNER_RADIUS, FIXED_CELL_FONT_SCALE } from '../../lib/design/dimensions.js';
import { useAppearance } from '../../providers/AppearanceProvider.js';
import { Text } from './Text.js';

const MAX_SHOWN_COUNT = 99;

/** An unread count, hidden at zero. `isAnchored` pins it to the top right corner of its parent. */
export function CountBubble({ count, isAnchored = false }) {
  const { colors } = useAppearance();
  if (!count) {
    return null;
  }
  return (
    <View style={[styles.bubble, isAnchored && styles.anchored, { backgroundColor: colors.unread }]}>
      <Text variant="small" color="onSolid" numberOfLines={1} maxFontSizeMultiplier={FIXED_CELL_FONT_SCALE}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    minWidth: 19,
    height: 19,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 5,
    borderRadius: CORNER_RADIUS.pill,
  },
  anchored: { position: 'absolute', top: -3, right: -3 },
});
