import { groupByKey } from '../../../domain/arrays.js';
import { comparePeriods } from '../../../domain/periods.js';
import { getSeriesFields } from '../../../domain/shifts.js';

/** Makes one series of the new `shifts` of each poster and organisation. */
export function assignSeries(shifts) {
  const groups = groupByKey(shifts.toSorted(comparePeriods), (shift) => `${shift.posterId}/${shift.organisationId}`);
  for (const seriesShifts of groups.values()) {
    const seriesFields = getSeriesFields(seriesShifts.map((shift) => shift.id));
    seriesShifts.forEach((shift) => Object.assign(shift, seriesFields));
  }
}
