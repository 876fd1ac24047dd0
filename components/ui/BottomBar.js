import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CENTERED_CONTENT_STYLE, GUTTER, SPACE } from '../../lib/design/dimensions.js';
import { useAppearance } from '../../providers/AppearanceProvider.js';

/** The surface at the bottom of a screen, clear of the home indicator. */
export function BottomBar({ children }) {
  const { colors } = useAppearance();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[styles.bar, { backgroundColor: colors.card, borderColor: colors.border, paddingBottom: insets.bottom }]}
    >
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  content: { ...CENTERED_CONTENT_STYLE, gap: SPACE.sm, paddingHorizontal: GUTTER, paddingVertical: SPACE.md },
});
