// Hours are typed in whole minutes or with two decimals, so they are always a whole number of seconds.
import { removeInvisibleCharacters } from './text.js';

export const SECONDS_PER_HOUR = 3600;
const SECONDS_PER_HUNDREDTH = SECONDS_PER_HOUR / 100;

const CLOCK_PATTERN = /^(\d{1,5}):([0-5]\d)$/;
const DECIMAL_PATTERN = /^\d{1,5}(\.\d{1,2})?$/;
// Dutch also writes a time as `7.30`, so these decimals may be minutes.
const AMBIGUOUS_PATTERN = /^\d+\.(10|15|20|30|40|45)$/;

function normaliseHoursText(text) {
  return removeInvisibleCharacters(text)
    .replace(/(uur|u|h)\s*$/i, '')
    .trim()
    .replace(',', '.');
}

/** Returns the integer that arithmetic on `hours` must use: 50 minutes has no exact floating-point value. */
export function convertHoursToSeconds(hours) {
  return Math.round(hours * SECONDS_PER_HOUR);
}

export function sumHours(hourCounts) {
  return hourCounts.reduce((seconds, hours) => seconds + convertHoursToSeconds(hours), 0) / SECONDS_PER_HOUR;
}

/** True when `hours` is a whole number of minutes or of hundredths, so that `formatHours` loses nothing. */
export function hasPrintablePrecision(hours) {
  return [60, 100].some((divisor) => Math.abs(hours * divisor - Math.round(hours * divisor)) < 1e-6);
}

/** Returns the hours in `7,5`, `7.5` or `7:30`, or null. `getHoursErrorReason` gives the cause of a null. */
export function parseHours(text) {
  const hoursText = normaliseHoursText(text);
  const clockMatch = CLOCK_PATTERN.exec(hoursText);
  if (clockMatch) {
    return (Number(clockMatch[1]) * 60 + Number(clockMatch[2])) / 60;
  }
  return DECIMAL_PATTERN.test(hoursText) && !AMBIGUOUS_PATTERN.test(hoursText) ? Number(hoursText) : null;
}

/** Returns the error reason for a `text` that `parseHours` refuses. */
export function getHoursErrorReason(text) {
  const hoursText = normaliseHoursText(text);
  if (AMBIGUOUS_PATTERN.test(hoursText)) {
    return 'HOURS_AMBIGUOUS';
  }
  if (/^\d+:\d+$/.test(hoursText)) {
    return 'MINUTES_INVALID';
  }
  return /^\d+\.\d{3,}$/.test(hoursText) ? 'TOO_MANY_DECIMALS' : 'HOURS_INVALID';
}

/** `7,5`, or `0:50` where two decimals are inexact or ambiguous. `parseHours` reads a positive result back. */
export function formatHours(hours, language) {
  const sign = hours < 0 ? '−' : '';
  const seconds = convertHoursToSeconds(Math.abs(hours));
  const decimalText = String(seconds / SECONDS_PER_HOUR);
  if (seconds % SECONDS_PER_HUNDREDTH === 0 && !AMBIGUOUS_PATTERN.test(decimalText)) {
    return sign + (language === 'nl' ? decimalText.replace('.', ',') : decimalText);
  }
  const minutes = Math.round(seconds / 60);
  return `${sign}${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;
}
