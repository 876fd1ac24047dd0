import { comparePeriods } from '../../domain/periods.js';
import { getEffectiveStatus, getSeriesKey } from '../../domain/shifts.js';
import { getRecordsByIds } from '../infrastructure/records.js';
import { createRefusal } from '../infrastructure/refusals.js';
import { requireCoordinator } from '../organisations/memberships.js';

/** Returns the open ones of `shiftIds` in date order. They must be one series that the caller posted or coordinates. */
export async function readOpenSeries(context, shiftIds) {
  const { firestore, user, now } = context;
  const shifts = await getRecordsByIds(firestore.collection('shifts'), shiftIds);
  if (shifts.includes(null)) {
    throw createRefusal('not-found', 'SHIFT_NOT_FOUND', `shiftId=${shiftIds[shifts.indexOf(null)]} does not exist`);
  }
  const [{ posterId, organisationId }] = shifts;
  const isOneSeries = shifts.every(
    (shift) => getSeriesKey(shift) === getSeriesKey(shifts[0]) && shift.organisationId === organisationId,
  );
  if (!isOneSeries || (posterId !== user.id && !organisationId)) {
    throw createRefusal(
      'permission-denied',
      'NOT_ALLOWED',
      `shiftIds=${shiftIds} are not one series of userId=${user.id}`,
    );
  }
  if (posterId !== user.id) {
    await requireCoordinator(context, organisationId);
  }
  return shifts.filter((shift) => getEffectiveStatus(shift, now) === 'open').sort(comparePeriods);
}
