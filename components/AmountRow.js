import { StyleSheet } from 'react-native';

import { useIsCompactLayout } from '../hooks/useIsCompactLayout.js';
import { FIXED_CELL_FONT_SCALE } from '../lib/design/dimensions.js';
import { formatMoney } from '../lib/format/money.js';
import { CheckMark, Column, ListRow, Text, Touchable } from './ui/index.js';

/** A checkbox as a row's `action`, where tapping the row itself opens it. */
export function RowCheckbox({ label, isChecked, onPress }) {
  return (
    <Touchable role="checkbox" aria-label={label} aria-checked={isChecked} onPress={onPress} style={styles.checkbox}>
      <CheckMark isChecked={isChecked} />
    </Touchable>
  );
}

/** A `ListRow` that ends in an amount, unless `cents` is null. `caption` is an element below the amount. */
export function AmountRow({ leading, cents, caption, ...rowProps }) {
  // In a compact layout, the title and the amount leave no room for `leading`.
  const isCompact = useIsCompactLayout();
  const trailing = cents !== null && (
    <Column align="flex-end" style={styles.amount}>
      <Text variant="rowTitle" isTabular maxFontSizeMultiplier={FIXED_CELL_FONT_SCALE}>
        {formatMoney(cents)}
      </Text>
      {caption}
    </Column>
  );
  return <ListRow leading={!isCompact && leading} trailing={trailing} {...rowProps} />;
}

const styles = StyleSheet.create({
  amount: { gap: 2 },
  // The 44-point target takes only the mark's own width out of the row.
  checkbox: { alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center', marginHorizontal: -10 },
});
