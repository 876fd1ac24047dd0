import { StyleSheet, View } from 'react-native';

import { CORNER_RADIUS, SPACE } from '../../lib/design/dimensions.js';
import { useAppearance } from '../../providers/AppearanceProvider.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';

/** Says what is missing. `children` are the buttons that change it. */
export function EmptyView({ icon, tone = 'brand', title, message, children }) {
  const { colors, tones } = useAppearance();
  return (
    <View style={styles.view}>
      <View style={[styles.ring, { borderColor: colors.border }]}>
        <View style={[styles.disc, { backgroundColor: tones[tone].backgroundColor }]}>
          <Icon name={icon} size={30} color={tone} />
        </View>
      </View>
      <View style={styles.texts}>
        <Text variant="section" role="heading" align="center">
          {title}
        </Text>
        <Text color="secondaryText" align="center">
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  view: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 358,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: SPACE.md,
    padding: SPACE.xxl,
  },
  texts: { gap: SPACE.sm, marginTop: SPACE.xs, marginBottom: SPACE.sm },
  ring: {
    alignSelf: 'center',
    padding: SPACE.xl,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: CORNER_RADIUS.pill,
  },
  disc: { width: 76, height: 76, alignItems: 'center', justifyContent: 'center', borderRadius: CORNER_RADIUS.pill },
});
