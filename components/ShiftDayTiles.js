import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { groupByKey } from '../functions/domain/arrays.js';
import { getMonth, getWeekStart } from '../functions/domain/dates.js';
import { FIXED_CELL_FONT_SCALE, SPACE } from '../lib/design/dimensions.js';
import { formatDate, formatDateTitle, formatWeekdayLetters } from '../lib/format/dates.js';
import { useAppearance } from '../providers/AppearanceProvider.js';
import { Column, Row, Text } from './ui/index.js';

// Two working weeks fill one line of a card. The reserved width is that of the gutters, padding and gaps.
const TILES_PER_LINE = 10;
const RESERVED_LINE_WIDTH = 100;
const MAX_TILE_WIDTH = 34;

function getStylesByState({ colors, tones }) {
  const chosen = { textColor: colors.onSolid, backgroundColor: colors.chosen, borderColor: colors.chosen };
  return {
    chosen,
    chosenPartial: {
      ...chosen,
      backgroundColor: colors.chosenPartial,
      borderColor: colors.onSolid,
      borderStyle: 'dashed',
    },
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
  const minWidth = Math.min((useWindowDimensions().width - RESERVED_LINE_WIDTH) / TILES_PER_LINE, MAX_TILE_WIDTH);
  return (
    <View style={[styles.tile, stateStyle, { minWidth }]}>
      <Text variant="small" {...textProps}>
        {formatWeekdayLetters(date)}
      </Text>
      <Text variant="badge" {...textProps}>
        {formatDate(date, 'day')}
      </Text>
    </View>
  );
}

function WeekTiles({ shifts, getState }) {
  const shiftsByWeek = groupByKey(shifts, (shift) => getWeekStart(shift.date));
  return (
    <Row wraps>
      {[...shiftsByWeek].map(([monday, weekShifts]) => (
        <Row key={monday} wraps style={styles.week}>
          {weekShifts.map((shift) => (
            <DayTile key={shift.id} date={shift.date} state={getState(shift)} />
          ))}
        </Row>
      ))}
    </Row>
  );
}

/**
 * One tile per shift, by month and week. `getState(shift)` returns chosen, chosenPartial, available, partial or
 * unavailable. The tiles are hidden from screen readers, so the surrounding row must summarise them.
 */
export function ShiftDayTiles({ shifts, getState }) {
  const shiftsByMonth = groupByKey(shifts, (shift) => getMonth(shift.date));
  return (
    <Row wraps align="flex-start" aria-hidden>
      {[...shiftsByMonth].map(([month, monthShifts]) => (
        <Column key={month} gap="xs" style={styles.month}>
          {shiftsByMonth.size > 1 && <Text variant="caption">{formatDateTitle(month, 'month')}</Text>}
          <WeekTiles shifts={monthShifts} getState={getState} />
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  month: { maxWidth: '100%' },
  week: { gap: 3, maxWidth: '100%' },
  tile: { alignItems: 'center', paddingVertical: 5, borderWidth: 1, borderRadius: SPACE.sm },
});
