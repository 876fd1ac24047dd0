// A period is any object with `date`, `start` and `end` in Amsterdam wall-clock time: a shift, a roster
// entry or a response window. An `end` that is not after `start` falls on the next day.
import { getInstant, getToday, MINUTE_MS } from './amsterdamTime.js';
import { addDaysToDate, addMonthsToDate } from './dates.js';
import { MAX_YEARS_AHEAD } from './limits.js';

const MIDNIGHT = '00:00';

function getEndDate({ date, start, end }) {
  return end <= start ? addDaysToDate(date, 1) : date;
}

/** True when the period continues past midnight. An `end` of 00:00 does not. */
export function isOvernight({ start, end }) {
  return end < start && end !== MIDNIGHT;
}

export function getStartInstant(period) {
  return getInstant(period.date, period.start);
}

export function getEndInstant(period) {
  return getInstant(getEndDate(period), period.end);
}

/** Returns elapsed minutes, which differ from wall-clock minutes on clock-change nights. */
export function getDurationMinutes(period) {
  return (getEndInstant(period) - getStartInstant(period)) / MINUTE_MS;
}

export function sumDurationMinutes(periods) {
  return periods.reduce((total, period) => total + getDurationMinutes(period), 0);
}

export function hasEnded(period, now) {
  return getEndInstant(period) <= now;
}

/** Returns the earliest `date` of a period that can still be running: last night's. */
export function getEarliestActiveDate(now) {
  return addDaysToDate(getToday(now), -1);
}

export function getLatestAllowedDate(now) {
  return addMonthsToDate(getToday(now), 12 * MAX_YEARS_AHEAD);
}

/** Returns the bounds as `YYYY-MM-DD HH:mm` strings, which sort chronologically. */
function getBounds(period) {
  return { from: `${period.date} ${period.start}`, to: `${getEndDate(period)} ${period.end}` };
}

function createPeriod(from, to) {
  return from < to ? { date: from.slice(0, 10), start: from.slice(11), end: to.slice(11) } : null;
}

/** Returns the period that both have in common, or null. */
export function intersectPeriods(left, right) {
  const leftBounds = getBounds(left);
  const rightBounds = getBounds(right);
  const from = leftBounds.from > rightBounds.from ? leftBounds.from : rightBounds.from;
  const to = leftBounds.to < rightBounds.to ? leftBounds.to : rightBounds.to;
  return createPeriod(from, to);
}

export function hasOverlap(left, right) {
  return intersectPeriods(left, right) !== null;
}

/** Returns the parts of `period` before and after `innerPeriod`, each dated on the day it starts. */
export function subtractPeriod(period, innerPeriod) {
  const outer = getBounds(period);
  const inner = getBounds(innerPeriod);
  return [createPeriod(outer.from, inner.from), createPeriod(inner.to, outer.to)].filter(Boolean);
}

/** Orders by `date`, then `start`. */
export function comparePeriods(left, right) {
  const leftKey = left.date + left.start;
  const rightKey = right.date + right.start;
  if (leftKey === rightKey) {
    return 0;
  }
  return leftKey < rightKey ? -1 : 1;
}

/** Returns the error reason for an invalid combination of `type`, `start` and `end`, or null. */
export function findTimesError({ type, start, end }) {
  if (start === end && end !== MIDNIGHT) {
    return 'END_EQUALS_START';
  }
  return isOvernight({ start, end }) && type !== 'night' ? 'END_BEFORE_START' : null;
}

/** Returns the error reason for a `date` outside the range from today to two years ahead, or null. */
export function findDateError(date, now) {
  if (date < getToday(now)) {
    return 'DATE_IN_PAST';
  }
  return date > getLatestAllowedDate(now) ? 'DATE_TOO_FAR_AHEAD' : null;
}
