import { StyleSheet, View } from 'react-native';

import { CORNER_RADIUS, SPACE } from '../../lib/design/dimensions.js';
import { useAppearance } from '../../providers/AppearanceProvider.js';
import { Touchable } from './Touchable.js';

export const CARD_PADDING = 14;

/** A flat bordered surface. `isLarge` is for a screen's leading card, and `isSelected` draws the brand outline. */
export function Card({ isLarge = false, isSelected = false, gap = 'md', style, ...props }) {
  const { colors } = useAppearance();
  const Container = props.onPress ? Touchable : View;
  const colorStyle = { backgroundColor: colors.card, borderColor: isSelected ? colors.brand : colors.border };
  // A shadow thickens the outline without moving the content.
  const outlineStyle = isSelected && { boxShadow: `0 0 0 1px ${colors.brand}` };
  return (
    <Container
      style={[styles.card, isLarge && styles.large, { gap: SPACE[gap] }, colorStyle, outlineStyle, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  card: { padding: CARD_PADDING, borderWidth: 1, borderRadius: CORNER_RADIUS.card },
  large: { padding: SPACE.lg, borderRadius: CORNER_RADIUS.largeCard },
});
