import { addMonthsToMonth, getMonth } from '../../../functions/domain/dates.js';
import { getNextWeekdayDate } from '../../../functions/domain/dateSelection.js';
import { backend } from './backend.js';

export function listRelativeDates(dayCounts) {
  return dayCounts.map((dayCount) => backend.getRelativeDate(dayCount));
}

/** Whatever today is, this Monday and the three after it are in the future and in one month. */
export function getFirstMondayOfNextMonth() {
  return getNextWeekdayDate(1, `${addMonthsToMonth(getMonth(backend.getRelativeDate(0)), 1)}-01`);
}
