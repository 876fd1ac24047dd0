import { groupByKey } from '../../../functions/domain/arrays.js';
import { comparePeriods } from '../../../functions/domain/periods.js';
import { getSeriesKey } from '../../../functions/domain/shifts.js';

function buildShiftItem(section, shift) {
  return { id: shift.id, itemType: 'shift', section, shift };
}

function buildCardItems(section, shifts, groupsSeries) {
  if (section === 'past') {
    return shifts.map((shift) => buildShiftItem(section, shift)).reverse();
  }
  const groups = groupByKey(shifts, groupsSeries ? getSeriesKey : (shift) => shift.id);
  return [...groups].map(([seriesKey, seriesShifts]) =>
    seriesShifts.length === 1
      ? buildShiftItem(section, seriesShifts[0])
      : { id: `${section}/${seriesKey}`, itemType: 'series', section, shifts: seriesShifts },
  );
}

/**
 * Returns list items: for each of `sections` that has shifts, a `heading` followed by `shift` and `series` items
 * in date order. Section `past` is paged, so it lists single shifts, newest first.
 */
export function buildSectionItems(shifts, { sections, getSection, groupsSeries = true }) {
  const shiftsBySection = groupByKey([...shifts].sort(comparePeriods), getSection);
  return sections
    .filter((section) => shiftsBySection.has(section))
    .flatMap((section) => [
      { id: section, itemType: 'heading', section, count: shiftsBySection.get(section).length },
      ...buildCardItems(section, shiftsBySection.get(section), groupsSeries),
    ]);
}

/** Around midnight a record is in both lists, and the listener's copy is the current one. */
export function mergeWithHistory(upcomingRecords, pastRecords = []) {
  const upcomingIds = new Set(upcomingRecords.map((record) => record.id));
  return [...upcomingRecords, ...pastRecords.filter((record) => !upcomingIds.has(record.id))];
}
