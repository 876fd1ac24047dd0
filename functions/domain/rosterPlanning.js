import { groupByKey, removeDuplicates } from './arrays.js';
import { findConflictingBooking } from './bookings.js';
import { addDaysToDate, getMonth, getWeekStart } from './dates.js';
import { comparePeriods, hasEnded, sumDurationMinutes } from './periods.js';

const POST_COLLATOR = new Intl.Collator('nl');

/** Returns the Monday and Sunday of the week of `date`. */
export function getWeekRange(date) {
  const dateFrom = getWeekStart(date);
  return { dateFrom, dateTo: addDaysToDate(dateFrom, 6) };
}

/** Returns the one or two months that a week lies in. */
export function listWeekMonths({ dateFrom, dateTo }) {
  return removeDuplicates([getMonth(dateFrom), getMonth(dateTo)]);
}

/** Returns a copy ordered by `date`, `start` and `post`. */
export function sortEntries(entries) {
  return [...entries].sort(
    (left, right) => comparePeriods(left, right) || POST_COLLATOR.compare(left.post, right.post),
  );
}

export function isVacantEntry(entry) {
  return entry.userId === null;
}

export function isDraftEntry(entry) {
  return entry.status === 'draft';
}

/** True for an entry that a coordinator can put on offer. */
export function isOfferableVacancy(entry, now) {
  return isVacantEntry(entry) && !isDraftEntry(entry) && !entry.isOffered && !hasEnded(entry, now);
}

export function listEntriesInRange(entries, { dateFrom, dateTo }) {
  return entries.filter((entry) => entry.date >= dateFrom && entry.date <= dateTo);
}

export function listEntriesInMonth(entries, month) {
  return entries.filter((entry) => getMonth(entry.date) === month);
}

/** An entry counts in full towards the month in which it starts. */
export function sumMemberMinutes(entries, { userId, month }) {
  return sumDurationMinutes(entries.filter((entry) => entry.userId === userId && getMonth(entry.date) === month));
}

/** Returns the ids of the entries that overlap another entry of the same member. */
export function findDoubleBookedIds(entries) {
  const assignedEntries = entries.filter((entry) => !isVacantEntry(entry));
  const entriesByUserId = groupByKey(assignedEntries, (entry) => entry.userId);
  const doubleBookedEntries = assignedEntries.filter((entry) => {
    const otherEntries = entriesByUserId.get(entry.userId).filter((other) => other !== entry);
    return findConflictingBooking(otherEntries, entry);
  });
  return doubleBookedEntries.map((entry) => entry.id);
}
