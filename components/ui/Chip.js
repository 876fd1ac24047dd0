import { StyleSheet, View } from 'react-native';
// Inside a sheet on Android, the sheet's pan gesture takes the touches of React Native's own ScrollView.
import { ScrollView } from 'react-native-gesture-handler';

import { CORNER_RADIUS, GUTTER, SPACE } from '../../lib/design/dimensions.js';
import { useAppearance } from '../../providers/AppearanceProvider.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';
import { useOnlineGuard } from './useOnlineGuard.js';

const CHECKABLE_ROLES = ['checkbox', 'radio'];

/**
 * `role` is button, checkbox, radio or tab, and `fills` takes the free width of its line. The pill is 36 points
 * high inside a 44-point target.
 */
export function Chip({
  label,
  icon,
  isSelected = false,
  onPress,
  role = 'button',
  fills = false,
  requiresNetwork = false,
  accessibilityLabel = label,
}) {
  const { colors } = useAppearance();
  const guard = useOnlineGuard(onPress, requiresNetwork);
  const color = isSelected ? 'brand' : 'text';
  const colorStyle = isSelected
    ? { backgroundColor: colors.brandTint, borderColor: colors.brand }
    : { backgroundColor: colors.card, borderColor: colors.border };
  const stateProps = CHECKABLE_ROLES.includes(role) ? { 'aria-checked': isSelected } : { 'aria-selected': isSelected };

  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-disabled={guard.isBlocked}
      {...stateProps}
      onPress={() => guard.onPress()}
      style={[styles.target, fills && styles.fillingTarget]}
    >
      <View style={[styles.pill, fills && styles.fillingPill, colorStyle, guard.isBlocked && styles.blocked]}>
        {icon && <Icon name={icon} size={15} color={color} />}
        <Text variant="label" color={color}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** Chips that wrap onto further lines. */
export function ChipGroup({ children }) {
  return <View style={styles.group}>{children}</View>;
}

/** One line of chips that scrolls to the edges of the screen. Its parent has the standard gutter. */
export function ChipScroller({ children, ...scrollProps }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
      {...scrollProps}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%', justifyContent: 'center', paddingVertical: SPACE.xs },
  pill: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderWidth: 1,
    borderRadius: CORNER_RADIUS.pill,
  },
  fillingTarget: { flexGrow: 1 },
  fillingPill: { paddingHorizontal: SPACE.xs },
  blocked: { opacity: 0.5 },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -GUTTER, marginVertical: -SPACE.xs },
  scrollerContent: { gap: 6, paddingHorizontal: GUTTER },
});
