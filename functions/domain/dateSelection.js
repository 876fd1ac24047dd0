// A selection is a sorted list of distinct `YYYY-MM-DD` dates.
import { removeDuplicates } from './arrays.js';
import { addDaysToDate, getWeekday, listDates } from './dates.js';

export function addDates(selection, dates) {
  return removeDuplicates([...selection, ...dates]).sort();
}

/** Removes `dates` if all of them are selected, and adds the missing ones otherwise. */
export function toggleDates(selection, dates) {
  const areAllSelected = dates.every((date) => selection.includes(date));
  return areAllSelected ? selection.filter((date) => !dates.includes(date)) : addDates(selection, dates);
}

export function listWorkdays(monday) {
  return listDates(monday, addDaysToDate(monday, 4));
}

/** Returns the first date on or after `dateFrom` that falls on `weekday` (1 is Monday). */
export function getNextWeekdayDate(weekday, dateFrom) {
  return addDaysToDate(dateFrom, (weekday - getWeekday(dateFrom) + 7) % 7);
}

export function listWeekdayDates(weekday, { dateFrom, dateTo }) {
  const dates = [];
  for (let date = getNextWeekdayDate(weekday, dateFrom); date <= dateTo; date = addDaysToDate(date, 7)) {
    dates.push(date);
  }
  return dates;
}
