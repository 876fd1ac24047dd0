import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getToday } from '../functions/domain/amsterdamTime.js';
import { getMonth, getMonthRange, listDates } from '../functions/domain/dates.js';
import { listWorkdays, toggleDates } from '../functions/domain/dateSelection.js';
import { findPublicHoliday } from '../functions/domain/holidays.js';
import { findDateError, getLatestAllowedDate } from '../functions/domain/periods.js';
import { useNow } from '../hooks/useNow.js';
import { formatReason } from '../lib/format/errors.js';
import { useSheets } from '../providers/SheetProvider.js';
import { CalendarLegend } from './CalendarLegend.js';
import { HolidayNotice } from './HolidayNotice.js';
import { RepeatWeekdaySheet } from './RepeatWeekdaySheet.js';
import { Button, Column, FieldFrame, MonthCalendar, Row } from './ui/index.js';

const HOLIDAY_TONE = 'danger';

/** In the legend, all public holidays share one label. */
function listLegendMarks(t, marks) {
  return marks.map((mark) =>
    mark.tone === HOLIDAY_TONE ? { ...mark, label: t('dateSelection.publicHoliday') } : mark,
  );
}

/**
 * Selects several dates from today to two years ahead: by day, by working week or by repeating a weekday.
 * `value` is a sorted list of dates. `getMarks(date)` adds `{ tone, label }` dots to those of public holidays.
 * A change that would exceed `maxCount` dates is refused with the reason.
 */
export function DateSelectionField({ value, onChange, error, getMarks, maxCount = Infinity, initialMonth }) {
  const { t } = useTranslation();
  const { openSheet } = useSheets();
  const now = useNow();
  const bounds = { minDate: getToday(now), maxDate: getLatestAllowedDate(now) };
  const [month, setMonth] = useState(initialMonth ?? getMonth(value[0] ?? bounds.minDate));
  const [refusal, setRefusal] = useState(null);
  const { dateFrom, dateTo } = getMonthRange(month);
  const firstSelectableDate = dateFrom > bounds.minDate ? dateFrom : bounds.minDate;

  function changeSelection(selection) {
    const isTooLarge = selection.length > maxCount;
    setRefusal(isTooLarge ? { reason: 'TOO_MANY_DATES', max: maxCount } : null);
    if (!isTooLarge) {
      onChange(selection);
    }
  }

  function toggleWeek(monday) {
    const dates = listWorkdays(monday).filter((date) => findDateError(date, now) === null);
    if (dates.length > 0) {
      changeSelection(toggleDates(value, dates));
    } else {
      setRefusal(findDateError(monday, now));
    }
  }

  function openRepeatSheet(weekday) {
    openSheet(RepeatWeekdaySheet, {
      weekday,
      initialDate: firstSelectableDate,
      bounds,
      maxCount,
      selection: value,
      onChange: changeSelection,
    });
  }

  function getDayMarks(date) {
    const holiday = findPublicHoliday(date);
    const holidayMarks = holiday ? [{ tone: HOLIDAY_TONE, label: t(`holidays.${holiday}`) }] : [];
    return [...holidayMarks, ...(getMarks?.(date) ?? [])];
  }

  return (
    <Column gap="xs">
      <MonthCalendar
        {...bounds}
        month={month}
        onMonthChange={setMonth}
        selectedDates={value}
        getMarks={getDayMarks}
        onDayPress={(date) => changeSelection(toggleDates(value, [date]))}
        onWeekPress={toggleWeek}
        onWeekdayPress={openRepeatSheet}
      />
      <CalendarLegend marks={listLegendMarks(t, listDates(dateFrom, dateTo).flatMap(getDayMarks))} />
      <Row gap="lg">
        <FieldFrame error={refusal ? formatReason(refusal) : error} hint={t('dateSelection.hint')} fills />
        <Button
          variant="link"
          label={t('common.clear')}
          isDisabled={value.length === 0}
          onPress={() => changeSelection([])}
        />
      </Row>
      <HolidayNotice dates={value} onChange={changeSelection} />
    </Column>
  );
}
