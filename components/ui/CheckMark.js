import { StyleSheet, View } from 'react-native';

import { CORNER_RADIUS } from '../../lib/design/dimensions.js';
import { useAppearance } from '../../providers/AppearanceProvider.js';
import { Icon } from './Icon.js';

/** The visual state of a checkbox or radio button. The surrounding row is the control. */
export function CheckMark({ isChecked }) {
  const { colors, tones } = useAppearance();
  const colorStyle = isChecked
    ? { backgroundColor: colors.brand, borderColor: colors.brand }
    : { borderColor: tones.neutral.borderColor };
  return <View style={[styles.mark, colorStyle]}>{isChecked && <Icon name="check" size={15} color="onBrand" />}</View>;
}

const styles = StyleSheet.create({
  mark: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: CORNER_RADIUS.pill,
  },
});
