import { StyleSheet, View } from 'react-native';
import Animated, { FlipInEasyX } from 'react-native-reanimated';

import { Text } from '../../../../components/ui/index.js';
import { BOARD_COLORS } from '../../../../lib/design/boardColors.js';
import { FIXED_CELL_FONT_SCALE } from '../../../../lib/design/dimensions.js';

const FLIP_DURATION_MS = 200;
const FLIP_DELAY_PER_TILE_MS = 45;

function Character({ value, color }) {
  return (
    <Text variant="section" color={color} align="center" isTabular maxFontSizeMultiplier={FIXED_CELL_FONT_SCALE}>
      {value}
    </Text>
  );
}

/** Draws `time` (`HH:mm`) as split-flap tiles that turn into view from left to right. */
export function TimeTiles({ time, color }) {
  return (
    <View style={styles.row}>
      {[...time].map((character, index) =>
        character === ':' ? (
          <Character key={index} value={character} color={color} />
        ) : (
          <View key={index} style={styles.tile}>
            <View style={styles.hinge} />
            <Animated.View
              key={character}
              entering={FlipInEasyX.duration(FLIP_DURATION_MS).delay(index * FLIP_DELAY_PER_TILE_MS)}
            >
              <Character value={character} color={color} />
            </Animated.View>
          </View>
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 1.5 },
  tile: { minWidth: 18, padding: 3, borderRadius: 4, backgroundColor: BOARD_COLORS.tile },
  hinge: { position: 'absolute', top: '50%', left: 0, right: 0, height: 1, backgroundColor: BOARD_COLORS.panel },
});
