import { StyleSheet, View } from 'react-native';

import { CORNER_RADIUS } from '../../lib/design/dimensions.js';
import { useAppearance } from '../../providers/AppearanceProvider.js';
import { Icon } from './Icon.js';

export function IconTile({ icon, tone = 'neutral' }) {
  const { tones } = useAppearance();
  return (
    <View style={[styles.tile, { backgroundColor: tones[tone].backgroundColor }]}>
      <Icon name={icon} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: 36, height: 36, alignItems: 'center', justifyContent: 'center', borderRadius: CORNER_RADIUS.tile },
});
