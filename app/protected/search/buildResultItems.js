import { groupByKey } from '../../../functions/domain/arrays.js';
import { getSeriesKey } from '../../../functions/domain/shifts.js';

/** Returns list items: a heading per date, a card for the first listed shift of a series, and a line for the rest. */
export function buildResultItems(shifts) {
  const listedSeriesKeys = new Set();
  const items = [];
  for (const [date, dayShifts] of groupByKey(shifts, (shift) => shift.date)) {
    items.push({ id: date, itemType: 'heading', date, shiftCount: dayShifts.length });
    for (const shift of dayShifts) {
      const seriesKey = getSeriesKey(shift);
      items.push({ id: shift.id, itemType: listedSeriesKeys.has(seriesKey) ? 'line' : 'card', shift });
      listedSeriesKeys.add(seriesKey);
    }
  }
  return items;
}
