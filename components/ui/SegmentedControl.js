import { StyleSheet, View } from 'react-native';

import { CORNER_RADIUS, SPACE } from '../../lib/design/dimensions.js';
import { useAppearance } from '../../providers/AppearanceProvider.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** `options` is a list of `{ value, label }`. */
export function SegmentedControl({ options, value, onChange }) {
  const { colors } = useAppearance();
  const selectedStyle = { backgroundColor: colors.raised, borderColor: colors.border };
  return (
    <View role="tablist" style={[styles.track, { backgroundColor: colors.secondaryBackground }]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="tab"
            aria-label={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && selectedStyle]}>
              <Text variant="strong" color={isSelected ? 'text' : 'secondaryText'} align="center">
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: CORNER_RADIUS.control },
  target: { flexGrow: 1, padding: 3 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACE.xs,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: CORNER_RADIUS.tile,
  },
});
