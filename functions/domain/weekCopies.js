import { groupByKey } from './arrays.js';
import { addDaysToDate, addMonthsToMonth, getMonth, getMonthRange, getWeekday, listDates } from './dates.js';
import { hasEnded } from './periods.js';
import { getWeekRange, sortEntries } from './rosterPlanning.js';

/** Leaves out `end`, so that an entry that a partial match has shortened still occupies its slot. */
function getSlotKey({ date, start, post }) {
  return `${date} ${start} ${post}`;
}

/**
 * Repeats `sourceEntries` on their weekdays from `dateFrom` to `dateTo`, and returns the copies that
 * `existingEntries` lack. Ids derive from `idPrefix`, so saving the same copies twice stores them once.
 */
export function buildWeekCopies({ sourceEntries, existingEntries, dateFrom, dateTo, keepsMembers, idPrefix, now }) {
  const sourcesByWeekday = groupByKey(sortEntries(sourceEntries), (entry) => getWeekday(entry.date));
  const copies = listDates(dateFrom, dateTo).flatMap((date) =>
    (sourcesByWeekday.get(getWeekday(date)) ?? []).map(({ post, type, start, end, userId }, index) => ({
      id: `${idPrefix}-${date}-${index}`,
      post,
      type,
      date,
      start,
      end,
      userId: keepsMembers ? userId : null,
    })),
  );
  const existingBySlot = groupByKey(existingEntries, getSlotKey);
  return [...groupByKey(copies, getSlotKey)]
    .flatMap(([slotKey, slotCopies]) => slotCopies.slice(existingBySlot.get(slotKey)?.length ?? 0))
    .filter((copy) => !hasEnded(copy, now));
}

/**
 * Returns the periods to suggest for a copy of `week`, as `{ month, dateFrom, dateTo }`: the first week after it
 * that has not passed (with a null `month`), the rest of that week's month, and the two months after that.
 */
export function listCopyPeriods(week, today) {
  const dateFrom = week.dateTo < today ? today : addDaysToDate(week.dateTo, 1);
  const [firstMonth, ...laterMonths] = [0, 1, 2].map((offset) => addMonthsToMonth(getMonth(dateFrom), offset));
  return [
    { month: null, dateFrom, dateTo: getWeekRange(dateFrom).dateTo },
    { month: firstMonth, dateFrom, dateTo: getMonthRange(firstMonth).dateTo },
    ...laterMonths.map((month) => ({ month, ...getMonthRange(month) })),
  ];
}
