import { getEndInstant, getStartInstant } from '../../functions/domain/periods.js';
import { i18n } from '../i18n/index.js';
import { formatDate, formatDateSpan, formatTimeRange } from './dates.js';
import { formatList, joinDetails } from './text.js';

const MAX_LISTED_DATE_COUNT = 4;

/** `ma 8 feb · 08:00–17:00` for one shift, and `8 t/m 19 februari` for several. */
export function formatShiftSpan(shifts) {
  return shifts.length === 1
    ? joinDetails(formatDate(shifts[0].date), formatTimeRange(shifts[0]))
    : formatDateSpan(shifts.map((shift) => shift.date));
}

/** `08:00–17:00` if all of `shifts` have those times, and otherwise null. */
export function formatSharedTimes(shifts) {
  const timeRanges = shifts.map(formatTimeRange);
  return new Set(timeRanges).size === 1 ? timeRanges[0] : null;
}

/** `maandag 8 februari`, `ma 8 feb en di 9 feb`, or the first three dates and the number of others. */
export function formatShiftDates(shifts) {
  const dates = shifts.map((shift) => formatDate(shift.date, shifts.length === 1 ? 'longDate' : 'shortDate'));
  if (dates.length <= MAX_LISTED_DATE_COUNT) {
    return formatList(dates);
  }
  const listedDates = dates.slice(0, MAX_LISTED_DATE_COUNT - 1);
  return formatList([
    ...listedDates,
    i18n.t('shiftActions.otherDates', { dateCount: dates.length - listedDates.length }),
  ]);
}

/** Returns the event that `calendarService.addEvents` takes for a shift, or for a response's summary of one. */
export function buildCalendarEvent(shift) {
  return {
    title: i18n.t('addToCalendar.eventTitle', { practiceName: shift.practiceName }),
    location: [shift.address, shift.placeName].filter(Boolean).join(', '),
    notes: [shift.post, shift.rateText, shift.notes].filter(Boolean).join('\n'),
    startInstant: getStartInstant(shift),
    endInstant: getEndInstant(shift),
  };
}
