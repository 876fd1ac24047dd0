import { Pressable, StyleSheet } from 'react-native';

import { MIN_TARGET_SIZE } from '../../lib/design/dimensions.js';

/** The base of every control: a role, a 44-point target and visible feedback while pressed. */
export function Touchable({ role = 'button', style, ...props }) {
  return (
    <Pressable role={role} style={({ pressed }) => [styles.target, style, pressed && styles.pressed]} {...props} />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TARGET_SIZE, minWidth: MIN_TARGET_SIZE },
  pressed: { opacity: 0.6 },
});
