import { StyleSheet, View } from 'react-native';

import { applyOpacity } from '../../lib/design/colors.js';
import { CORNER_RADIUS, SPACE } from '../../lib/design/dimensions.js';
import { useAppearance } from '../../providers/AppearanceProvider.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';

export function Badge({ label, tone = 'neutral', icon }) {
  const { backgroundColor, borderColor } = useAppearance().tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor, borderColor: applyOpacity(borderColor, 0.4) }]}>
      {icon && <Icon name={icon} size={13} color={tone} />}
      <Text variant="badge" color={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minHeight: 26,
    minWidth: 26,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.sm,
    borderWidth: 1,
    borderRadius: CORNER_RADIUS.pill,
  },
});
