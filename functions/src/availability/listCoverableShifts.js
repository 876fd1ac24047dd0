import { ACCESS } from '../../domain/access.js';
import { isAvailableForShift, listBusyBookings } from '../../domain/availability.js';
import { findConflictingBooking } from '../../domain/bookings.js';
import { addDaysToDate } from '../../domain/dates.js';
import { getDistanceKm } from '../../domain/geo.js';
import { getHomePlace } from '../../domain/users.js';
import { listRecords } from '../infrastructure/records.js';
import { listBookings } from '../matching/listBookings.js';
import { getAcceptedMembership } from '../organisations/memberships.js';

async function isEligibleLocum(firestore, locum, { posterId, organisationId }) {
  if (!ACCESS.verifiedGp(locum) || !locum.settings.isFindable || locum.id === posterId) {
    return false;
  }
  return (
    !organisationId || (await getAcceptedMembership(firestore, { orgId: organisationId, userId: locum.id })) !== null
  );
}

function listAvailabilityDays(firestore, userId, shifts) {
  return listRecords(
    firestore
      .collection('availability')
      .where('userId', '==', userId)
      .where('date', '>=', addDaysToDate(shifts[0].date, -1))
      .where('date', '<=', addDaysToDate(shifts.at(-1).date, 1)),
  );
}

/** Returns the shifts of a series, in date order, for which `locum` wants to be found and is free. */
export async function listCoverableShifts(firestore, locum, shifts) {
  if (shifts.length === 0 || !(await isEligibleLocum(firestore, locum, shifts[0]))) {
    return [];
  }
  const reachableShifts = shifts.filter(
    (shift) => getDistanceKm(getHomePlace(locum), shift) <= locum.settings.travelRadiusKm,
  );
  if (reachableShifts.length === 0) {
    return [];
  }
  const availabilityDays = await listAvailabilityDays(firestore, locum.id, reachableShifts);
  const availableShifts = reachableShifts.filter((shift) => isAvailableForShift(availabilityDays, shift));
  const workBookings = await listBookings(firestore, { userId: locum.id, periods: availableShifts });
  const bookings = [...workBookings, ...listBusyBookings(availabilityDays)];
  return availableShifts.filter((shift) => !findConflictingBooking(bookings, shift));
}
