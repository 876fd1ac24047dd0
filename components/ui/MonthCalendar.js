import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Calendar } from 'react-native-calendars';

import {
  addDaysToDate,
  addMonthsToMonth,
  getMonthRange,
  getWeekday,
  getWeekNumber,
  getWeekStart,
  listDates,
} from '../../functions/domain/dates.js';
import { useToday } from '../../hooks/useNow.js';
import { FIXED_CELL_FONT_SCALE, MIN_CALENDAR_CELL_WIDTH, MIN_TARGET_SIZE, SPACE } from '../../lib/design/dimensions.js';
import { formatDate, formatDateTitle } from '../../lib/format/dates.js';
import { CalendarContext, CalendarDay } from './CalendarDay.js';
import { Card } from './Card.js';
import { PeriodStepper } from './PeriodStepper.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

const GRID_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

function EmptyHeader() {
  return null;
}

/** A weekday name or week number, which is a button when it has `onPress`. */
function AxisLabel({ text, label, onPress, style }) {
  const content = (
    <Text variant="small" color={onPress ? 'brand' : 'secondaryText'} maxFontSizeMultiplier={FIXED_CELL_FONT_SCALE}>
      {text}
    </Text>
  );
  if (!onPress) {
    return <View style={[styles.axisLabel, style]}>{content}</View>;
  }
  return (
    <Touchable testID="calendar-cell" aria-label={label} onPress={onPress} style={[styles.axisLabel, style]}>
      {content}
    </Touchable>
  );
}

/**
 * A card with one `month` (`YYYY-MM`). `getMarks(date)` returns that day's dots as `{ tone, label }`.
 * `onWeekPress(monday)` and `onWeekdayPress(weekday)` turn the week numbers and weekday names into buttons.
 */
export function MonthCalendar({ month, onMonthChange, onWeekPress, onWeekdayPress, ...dayProps }) {
  const { t } = useTranslation();
  const today = useToday();
  const { dateFrom, dateTo } = getMonthRange(month);
  const mondays = listDates(getWeekStart(dateFrom), dateTo).filter((date) => getWeekday(date) === 1);
  const firstWeekDates = listDates(mondays[0], addDaysToDate(mondays[0], 6));

  return (
    <Card gap={null} style={styles.card}>
      <PeriodStepper
        title={formatDateTitle(month, 'monthYear')}
        previousLabel={t('calendar.previousMonth')}
        nextLabel={t('calendar.nextMonth')}
        onPrevious={dayProps.minDate >= dateFrom ? undefined : () => onMonthChange(addMonthsToMonth(month, -1))}
        onNext={dayProps.maxDate <= dateTo ? undefined : () => onMonthChange(addMonthsToMonth(month, 1))}
      />
      <View style={styles.row}>
        <AxisLabel text={t('calendar.weekAbbreviation')} style={styles.corner} />
        {firstWeekDates.map((date, index) => (
          <AxisLabel
            key={date}
            text={formatDate(date, 'shortWeekday')}
            label={t('calendar.everyWeekday', { date })}
            onPress={onWeekdayPress && (() => onWeekdayPress(index + 1))}
            style={styles.weekday}
          />
        ))}
      </View>
      <View style={styles.row}>
        <View>
          {mondays.map((monday) => (
            <AxisLabel
              key={monday}
              text={getWeekNumber(monday)}
              label={t('calendar.week', { week: getWeekNumber(monday) })}
              onPress={onWeekPress && (() => onWeekPress(monday))}
              style={styles.weekNumber}
            />
          ))}
        </View>
        <CalendarContext value={{ today, selectedDates: [], ...dayProps }}>
          <View style={styles.gridContainer}>
            <Calendar
              key={month}
              current={dateFrom}
              firstDay={1}
              hideExtraDays
              customHeader={EmptyHeader}
              dayComponent={CalendarDay}
              theme={GRID_THEME}
              style={styles.grid}
            />
          </View>
        </CalendarContext>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACE.xs, paddingBottom: SPACE.sm, paddingLeft: 0, paddingRight: SPACE.xs },
  row: { flexDirection: 'row' },
  axisLabel: { alignItems: 'center', justifyContent: 'center', paddingVertical: SPACE.xs },
  corner: { width: MIN_TARGET_SIZE },
  weekday: { flex: 1, minWidth: MIN_CALENDAR_CELL_WIDTH },
  weekNumber: { width: MIN_TARGET_SIZE, height: MIN_TARGET_SIZE },
  gridContainer: { flex: 1 },
  grid: { paddingLeft: 0, paddingRight: 0 },
});
