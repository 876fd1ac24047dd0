import { ActivityIndicator, StyleSheet } from 'react-native';

import { CONTROL_HEIGHT, CORNER_RADIUS, MIN_TARGET_SIZE, SPACE } from '../../lib/design/dimensions.js';
import { useAppearance } from '../../providers/AppearanceProvider.js';
import { CountBubble } from './CountBubble.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';
import { useOnlineGuard } from './useOnlineGuard.js';

function getVariantColors({ colors, tones }) {
  return {
    primary: { backgroundColor: colors.brand, textColor: colors.onBrand },
    secondary: { backgroundColor: colors.secondaryBackground, textColor: colors.text },
    tinted: tones.brand,
    danger: tones.danger,
    link: { textColor: colors.brand },
    disabled: { backgroundColor: colors.secondaryBackground, textColor: colors.secondaryText },
  };
}

/**
 * `variant` is primary, secondary, tinted, danger or link. `isPill` gives the header shape, and `fills` takes
 * the free width of a row. A button that leads to a write sets `requiresNetwork`.
 */
export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  badgeCount = 0,
  isPill = false,
  fills = false,
  isLoading = false,
  isDisabled = false,
  requiresNetwork = false,
  accessibilityLabel = label,
  testID,
}) {
  const guard = useOnlineGuard(onPress, requiresNetwork);
  const isInactive = isDisabled || guard.isBlocked;
  const isLink = variant === 'link';
  const { backgroundColor, textColor } = getVariantColors(useAppearance())[isInactive ? 'disabled' : variant];

  return (
    <Touchable
      testID={testID}
      aria-label={accessibilityLabel}
      aria-disabled={isInactive}
      aria-busy={isLoading}
      // `disabled={false}` would override `aria-disabled`.
      disabled={isDisabled || undefined}
      onPress={isLoading ? undefined : () => guard.onPress()}
      style={[
        styles.button,
        { backgroundColor },
        isPill && styles.pill,
        isLink && styles.link,
        fills && styles.fill,
        fills && isLoading && styles.loading,
      ]}
    >
      {isLoading && <ActivityIndicator size="small" color={textColor} />}
      {!isLoading && icon && <Icon name={icon} size={isLink ? 16 : 18} color={textColor} />}
      <Text variant={isLink ? 'strong' : 'rowTitle'} color={textColor} align="center">
        {label}
      </Text>
      <CountBubble count={badgeCount} isAnchored />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
    borderRadius: CORNER_RADIUS.control,
  },
  pill: { minHeight: MIN_TARGET_SIZE, borderRadius: CORNER_RADIUS.pill },
  link: { minHeight: MIN_TARGET_SIZE, gap: SPACE.xs, paddingHorizontal: 0, backgroundColor: 'transparent' },
  // Gives the spinner the padding's width, so that the button's row does not wrap while saving.
  loading: { paddingHorizontal: 2 },
  fill: { flexGrow: 1 },
});
