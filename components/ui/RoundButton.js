import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CORNER_RADIUS, MIN_TARGET_SIZE } from '../../lib/design/dimensions.js';
import { useAppearance } from '../../providers/AppearanceProvider.js';
import { CountBubble } from './CountBubble.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';
import { useOnlineGuard } from './useOnlineGuard.js';

/** An icon-only button. `label` is what screen readers say. */
export function RoundButton({
  icon,
  label,
  onPress,
  badgeCount = 0,
  isPrimary = false,
  isDisabled = false,
  requiresNetwork = false,
}) {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const guard = useOnlineGuard(onPress, requiresNetwork);
  const isInactive = isDisabled || guard.isBlocked;
  const colorStyle = isPrimary
    ? { backgroundColor: colors.brand, borderColor: colors.brand }
    : { backgroundColor: colors.card, borderColor: colors.border };

  return (
    <Touchable
      aria-label={badgeCount > 0 ? t('common.labelWithCount', { label, count: badgeCount }) : label}
      aria-disabled={isInactive}
      onPress={isDisabled ? undefined : () => guard.onPress()}
      style={[styles.button, colorStyle, isInactive && styles.inactive]}
    >
      <Icon name={icon} size={20} color={isPrimary ? 'onBrand' : 'text'} />
      <CountBubble count={badgeCount} isAnchored />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: CORNER_RADIUS.pill,
  },
  inactive: { opacity: 0.4 },
});
