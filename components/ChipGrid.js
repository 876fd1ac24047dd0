import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

const CELL_PADDING = 3;
// Just under the full width, so that rounding never wraps the last cell of a line.
const LINE_WIDTH_PERCENT = 99.9;

/** Chips in `columnCount` equal columns. A chip that needs more room, as with enlarged text, widens its cell. */
export function ChipGrid({ columnCount, children }) {
  const minWidth = `${LINE_WIDTH_PERCENT / columnCount}%`;
  return (
    <View style={styles.grid}>
      {Children.map(children, (chip) => (
        <View style={[styles.cell, { minWidth }]}>{chip}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -CELL_PADDING },
  cell: { maxWidth: '100%', paddingHorizontal: CELL_PADDING },
});
