import { getToday } from '../../functions/domain/amsterdamTime.js';
import { addDaysToDate, getWeekStart } from '../../functions/domain/dates.js';

/** Returns the date of `weekday` (1 is Monday), `weekOffset` weeks from the current week. */
export function getSeedDate(weekOffset, weekday) {
  return addDaysToDate(getWeekStart(getToday(Date.now())), 7 * weekOffset + weekday - 1);
}

export function listSeedDates(weekOffsets, weekdays) {
  return weekOffsets.flatMap((weekOffset) => weekdays.map((weekday) => getSeedDate(weekOffset, weekday)));
}
