// Calendar arithmetic on `YYYY-MM-DD` dates and `YYYY-MM` months, independent of the host's time zone.
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { getISODay } from 'date-fns/getISODay';
import { getISOWeek } from 'date-fns/getISOWeek';
import { isValid } from 'date-fns/isValid';
import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';
import { parseISO } from 'date-fns/parseISO';

/** Returns the `YYYY-MM-DD` string of a `Date` in the host's time zone. */
function formatIsoDate(localDate) {
  return formatISO(localDate, { representation: 'date' });
}

export function isValidDate(date) {
  return /^\d{4}-\d{2}-\d{2}$/.test(date) && isValid(parseISO(date));
}

export function addDaysToDate(date, dayCount) {
  return formatIsoDate(addDays(parseISO(date), dayCount));
}

export function addMonthsToDate(date, monthCount) {
  return formatIsoDate(addMonths(parseISO(date), monthCount));
}

export function countDaysBetween(dateFrom, dateTo) {
  return differenceInCalendarDays(parseISO(dateTo), parseISO(dateFrom));
}

/** Lists every date from `dateFrom` to `dateTo`, both inclusive. */
export function listDates(dateFrom, dateTo) {
  const dateCount = countDaysBetween(dateFrom, dateTo) + 1;
  return Array.from({ length: dateCount }, (_, index) => addDaysToDate(dateFrom, index));
}

/** Returns 1 for Monday through 7 for Sunday. */
export function getWeekday(date) {
  return getISODay(parseISO(date));
}

export function getWeekNumber(date) {
  return getISOWeek(parseISO(date));
}

export function getWeekStart(date) {
  return addDaysToDate(date, 1 - getWeekday(date));
}

export function getMonth(date) {
  return date.slice(0, 7);
}

export function addMonthsToMonth(month, monthCount) {
  return getMonth(addMonthsToDate(`${month}-01`, monthCount));
}

export function getMonthRange(month) {
  const dateFrom = `${month}-01`;
  return { dateFrom, dateTo: formatIsoDate(lastDayOfMonth(parseISO(dateFrom))) };
}
