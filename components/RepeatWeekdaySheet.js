import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { addDaysToDate } from '../functions/domain/dates.js';
import { addDates, getNextWeekdayDate, listWeekdayDates } from '../functions/domain/dateSelection.js';
import { formatReason } from '../lib/format/errors.js';
import { Button, Chip, ChipGroup, DateField, FieldFrame, Row, Sheet } from './ui/index.js';

const WEEK_COUNTS = [4, 8, 13, 26];

function getWeeksRange(weekday, dateFrom, weekCount) {
  const firstDate = getNextWeekdayDate(weekday, dateFrom);
  return { dateFrom: firstDate, dateTo: addDaysToDate(firstDate, 7 * (weekCount - 1)) };
}

function findRangeError(range, selectedCount, maxCount) {
  if (range.dateTo < range.dateFrom) {
    return 'DATE_RANGE_REVERSED';
  }
  return selectedCount > maxCount ? { reason: 'TOO_MANY_DATES', max: maxCount } : null;
}

/** Adds every `weekday` in a range to `selection`. `bounds` is `{ minDate, maxDate }`. */
export function RepeatWeekdaySheet({ weekday, initialDate, bounds, selection, maxCount, onChange, onClose }) {
  const { t } = useTranslation();
  const [range, setRange] = useState(getWeeksRange(weekday, initialDate, WEEK_COUNTS[0]));
  const dates = listWeekdayDates(weekday, range).filter((date) => date >= bounds.minDate && date <= bounds.maxDate);
  const nextSelection = addDates(selection, dates);
  const rangeError = findRangeError(range, nextSelection.length, maxCount);

  function applySelection() {
    onChange(nextSelection);
    onClose();
  }

  function bindDate(name) {
    return { ...bounds, value: range[name], onChange: (date) => setRange({ ...range, [name]: date }) };
  }

  const addButton = (
    <Button
      label={t('dateSelection.add', { count: dates.length })}
      isDisabled={rangeError !== null || dates.length === 0}
      onPress={applySelection}
      fills
    />
  );
  return (
    <Sheet
      overline={t('dateSelection.repeat')}
      title={t('calendar.everyWeekday', { date: getNextWeekdayDate(weekday, initialDate) })}
      actions={addButton}
      onClose={onClose}
    >
      <ChipGroup>
        {WEEK_COUNTS.map((weekCount) => {
          const weeksRange = getWeeksRange(weekday, range.dateFrom, weekCount);
          return (
            <Chip
              key={weekCount}
              role="radio"
              label={t('dateSelection.weekCount', { weekCount })}
              isSelected={weeksRange.dateTo === range.dateTo}
              onPress={() => setRange(weeksRange)}
            />
          );
        })}
      </ChipGroup>
      <FieldFrame error={rangeError && formatReason(rangeError)}>
        <Row gap="md" align="flex-start">
          <DateField {...bindDate('dateFrom')} label={t('dateSelection.from')} fills />
          <DateField {...bindDate('dateTo')} label={t('dateSelection.until')} fills />
        </Row>
      </FieldFrame>
    </Sheet>
  );
}
