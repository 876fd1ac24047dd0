import { createContext, useContext } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  CORNER_RADIUS,
  FIXED_CELL_FONT_SCALE,
  MIN_CALENDAR_CELL_WIDTH,
  MIN_TARGET_SIZE,
} from '../../lib/design/dimensions.js';
import { formatDate } from '../../lib/format/dates.js';
import { useAppearance } from '../../providers/AppearanceProvider.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** Carries the calendar's props to its days, which react-native-calendars memoises on its own props only. */
export const CalendarContext = createContext(null);

export function CalendarDay({ date: { dateString: date, day } }) {
  const { colors, tones } = useAppearance();
  const { today, selectedDates, minDate, maxDate, getMarks, onDayPress } = useContext(CalendarContext);
  const isSelected = selectedDates.includes(date);
  const isDisabled = date < minDate || date > maxDate;
  const marks = getMarks?.(date) ?? [];

  return (
    <Touchable
      aria-label={[formatDate(date, 'longDate'), ...marks.map((mark) => mark.label)].join(', ')}
      aria-selected={isSelected}
      testID="calendar-cell"
      disabled={isDisabled}
      onPress={() => onDayPress(date)}
      style={[styles.target, isDisabled && styles.disabled]}
    >
      <View
        style={[
          styles.cell,
          date === today && { borderColor: colors.brand },
          isSelected && { backgroundColor: colors.brand },
        ]}
      >
        <Text variant="strong" color={isSelected ? 'onBrand' : 'text'} maxFontSizeMultiplier={FIXED_CELL_FONT_SCALE}>
          {day}
        </Text>
        <View style={styles.dots}>
          {marks.map((mark, index) => (
            <View
              key={index}
              style={[styles.dot, { backgroundColor: isSelected ? colors.onBrand : tones[mark.tone].borderColor }]}
            />
          ))}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { alignSelf: 'stretch', minWidth: MIN_CALENDAR_CELL_WIDTH, height: MIN_TARGET_SIZE, padding: 1.5 },
  disabled: { opacity: 0.35 },
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: CORNER_RADIUS.tile,
  },
  dots: { position: 'absolute', bottom: 2, flexDirection: 'row', gap: 2 },
  dot: { width: 5, height: 5, borderRadius: CORNER_RADIUS.pill },
});
