import { StyleSheet, View } from 'react-native';

import { groupByKey } from '../functions/domain/arrays.js';
import { getWeekStart } from '../functions/domain/dates.js';
import { FIXED_CELL_FONT_SCALE, SPACE } from '../lib/design/dimensions.js';
import { formatDate } from '../lib/format/dates.js';
import { useAppearance } from '../providers/AppearanceProvider.js';
import { Row, Text } from './ui/index.js';

function getStylesByState({ colors, tones }) {
  const chosen = { textColor: colors.onSolid, backgroundColor: colors.chosen, borderColor: colors.chosen };
  return {
    chosen,
    chosenPartial: { ...chosen, borderColor: colors.onSolid, borderStyle: 'dashed' },
    available: tones.success,
    partial: { ...tones.warning, borderStyle: 'dashed' },
    unavailable: {
      textColor: colors.secondaryText,
      backgroundColor: colors.secondaryBackground,
      borderColor: colors.secondaryBackground,
    },
  };
}

function DayTile({ date, state }) {
  const { textColor, ...stateStyle } = getStylesByState(useAppearance())[state];
  const textProps = { color: textColor, maxFontSizeMultiplier: FIXED_CELL_FONT_SCALE };
  return (
    <View style={[styles.tile, stateStyle]}>
      <Text variant="small" {...textProps}>
        {formatDate(date, 'shortWeekday').slice(0, 2)}
      </Text>
      <Text variant="badge" {...textProps}>
        {formatDate(date, 'day')}
      </Text>
    </View>
  );
}

/**
 * One tile per shift, grouped by week. `getState(shift)` returns chosen, chosenPartial, available, partial or
 * unavailable. The tiles are hidden from screen readers, so the surrounding row must summarise them.
 */
export function ShiftDayTiles({ shifts, getState }) {
  const weeks = [...groupByKey(shifts, (shift) => getWeekStart(shift.date))];
  return (
    <Row wraps aria-hidden>
      {weeks.map(([monday, weekShifts]) => (
        <Row key={monday} wraps style={styles.week}>
          {weekShifts.map((shift) => (
            <DayTile key={shift.id} date={shift.date} state={getState(shift)} />
          ))}
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  week: { gap: 3, maxWidth: '100%' },
  tile: { minWidth: 29, alignItems: 'center', paddingVertical: 5, borderWidth: 1, borderRadius: SPACE.sm },
});
