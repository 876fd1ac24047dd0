import { StyleSheet, View } from 'react-native';

import { FIXED_CELL_FONT_SCALE, SPACE } from '../../lib/design/dimensions.js';
import { useAppearance } from '../../providers/AppearanceProvider.js';
import { Card } from './Card.js';
import { Text } from './Text.js';

/** `stats` is a list of `{ label, value }`, shown side by side. */
export function StatPanel({ stats }) {
  const { colors } = useAppearance();
  return (
    <Card gap={null} style={styles.panel}>
      {stats.map(({ label, value }, index) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${value}`}
          style={[styles.stat, index > 0 && { borderLeftWidth: 1, borderColor: colors.border }]}
        >
          <Text variant="overline" align="center" maxFontSizeMultiplier={FIXED_CELL_FONT_SCALE}>
            {label}
          </Text>
          <Text variant="figure" isTabular maxFontSizeMultiplier={FIXED_CELL_FONT_SCALE}>
            {value}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', paddingHorizontal: 0, paddingVertical: SPACE.md },
  stat: { flex: 1, alignItems: 'center', justifyContent: 'space-between', paddingHorizontal: SPACE.xs },
});
