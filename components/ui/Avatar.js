import { StyleSheet, View } from 'react-native';

import { CORNER_RADIUS, FIXED_CELL_FONT_SCALE } from '../../lib/design/dimensions.js';
import { getInitials } from '../../lib/format/text.js';
import { useAppearance } from '../../providers/AppearanceProvider.js';
import { Text } from './Text.js';

const AVATAR_TONES = ['night', 'weekend', 'evening', 'info'];

function getNameTone(name) {
  const characterSum = [...name].reduce((sum, character) => sum + character.codePointAt(0), 0);
  return AVATAR_TONES[characterSum % AVATAR_TONES.length];
}

/** A person's initials, on a colour that is the same wherever that name appears. */
export function Avatar({ name, isLarge = false }) {
  const tone = getNameTone(name);
  const { backgroundColor } = useAppearance().tones[tone];
  const size = isLarge ? 72 : 42;
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor }]}>
      <Text variant={isLarge ? 'title' : 'rowTitle'} color={tone} maxFontSizeMultiplier={FIXED_CELL_FONT_SCALE}>
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: CORNER_RADIUS.pill },
});
