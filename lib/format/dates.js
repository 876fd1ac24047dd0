import { getToday, getWallClock, HOUR_MS, MINUTE_MS } from '../../functions/domain/amsterdamTime.js';
import { removeDuplicates } from '../../functions/domain/arrays.js';
import { formatLocalisedDate } from '../../functions/domain/dateFormats.js';
import { countDaysBetween, getMonth } from '../../functions/domain/dates.js';
import { isOvernight } from '../../functions/domain/periods.js';
import { i18n } from '../i18n/index.js';
import { capitaliseText, formatList } from './text.js';

const STYLES_WITH_IMPLIED_YEAR = ['shortDate', 'longDate', 'dayMonth'];

/** `style` is a key of `DATE_PATTERNS`. A date outside the current year always shows its year. */
export function formatDate(date, style = 'shortDate') {
  const text = formatLocalisedDate(date, style, i18n.language);
  const year = date.slice(0, 4);
  const needsYear = STYLES_WITH_IMPLIED_YEAR.includes(style) && !getToday(Date.now()).startsWith(year);
  return needsYear ? `${text} ${year}` : text;
}

/** `Maandag 8 februari` */
export function formatDateTitle(date, style = 'longDate') {
  return capitaliseText(formatDate(date, style));
}

/** `ma` or `Mo`, for a narrow cell */
export function formatWeekdayLetters(date) {
  return formatDate(date, 'shortWeekday').slice(0, 2);
}

/** `vandaag`, `gisteren` or `ma 8 feb` */
export function formatRelativeDate(date, today) {
  if (date === today) {
    return i18n.t('format.today');
  }
  return countDaysBetween(date, today) === 1 ? i18n.t('format.yesterday') : formatDate(date);
}

function formatDatePair(dateFrom, dateTo) {
  const fromStyle = getMonth(dateFrom) === getMonth(dateTo) ? 'day' : 'dayMonth';
  return [formatDate(dateFrom, fromStyle), formatDate(dateTo, 'dayMonth')];
}

/** `8 t/m 19 februari` */
export function formatDateRange(dateFrom, dateTo) {
  const [from, to] = formatDatePair(dateFrom, dateTo);
  return dateFrom === dateTo ? to : i18n.t('format.dateRange', { from, to });
}

/** `8 en 19 februari` for two dates, and their range for more */
export function formatDateSpan(dates) {
  const sortedDates = removeDuplicates(dates).sort();
  return sortedDates.length === 2
    ? formatList(formatDatePair(...sortedDates))
    : formatDateRange(sortedDates[0], sortedDates.at(-1));
}

/** `08:00–17:00`, or `23:00–08:00 +1` */
export function formatTimeRange(period) {
  return `${period.start}–${period.end}${isOvernight(period) ? ' +1' : ''}`;
}

/** `18:40` for an instant today, otherwise `ma 8 feb 18:40` */
export function formatInstant(instant, now) {
  const { date, time } = getWallClock(instant);
  return date === getToday(now) ? time : `${formatDate(date)} ${time}`;
}

/** `zojuist`, `5 min geleden`, `2 u geleden`, `gisteren` or `ma 8 feb` */
export function formatTimeAgo(instant, now) {
  const elapsedMs = now - instant;
  if (elapsedMs < MINUTE_MS) {
    return i18n.t('format.justNow');
  }
  if (elapsedMs < HOUR_MS) {
    return i18n.t('format.minutesAgo', { minutes: Math.floor(elapsedMs / MINUTE_MS) });
  }
  const date = getToday(instant);
  if (date === getToday(now)) {
    return i18n.t('format.hoursAgo', { hours: Math.floor(elapsedMs / HOUR_MS) });
  }
  return formatRelativeDate(date, getToday(now));
}
