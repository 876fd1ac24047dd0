// Questions about the loaded state. Each names the loader that it depends on, and changes nothing.
import { ACCESS } from '../../../domain/access.js';
import { removeDuplicates } from '../../../domain/arrays.js';
import { findConflictingBooking, mergeBookings } from '../../../domain/bookings.js';
import { getMembershipId } from '../../../domain/ids.js';
import { isCoordinatorMembership } from '../../../domain/organisations.js';
import { hasEnded } from '../../../domain/periods.js';
import { getCoverage } from '../../../domain/responses.js';

export function isSamePeriod(left, right) {
  return left.date === right.date && left.start === right.start && left.end === right.end;
}

/** Needs `loadShiftDetails`. */
export function listResponses(state, shift, statuses) {
  return state.responses.filter((response) => response.shiftId === shift.id && statuses.includes(response.status));
}

/** Returns the roster entry of an organisation's shift, or null. Needs `loadShiftOwners`. */
export function getShiftEntry(state, shift) {
  return shift.rosterEntryId ? state.rosterEntries.get(shift.rosterEntryId) : null;
}

/** Needs `loadOrganisations`. Returns no ids for a null `orgId`. */
export function listCoordinatorIds(state, orgId) {
  return state.memberships
    .filter((membership) => membership.orgId === orgId)
    .filter(isCoordinatorMembership)
    .map((membership) => membership.userId);
}

/** Returns the poster and, for a vacant roster entry, every coordinator. Needs `loadShiftOwners`. */
export function listResponsibleUserIds(state, shift) {
  const isVacant = getShiftEntry(state, shift)?.userId === null;
  return removeDuplicates([shift.posterId, ...(isVacant ? listCoordinatorIds(state, shift.organisationId) : [])]);
}

/** True for a verified user who is an accepted member of `orgId`, unless that is null. Needs `loadUsers`. */
export function isActiveUser(state, { userId, orgId }) {
  const isMember = !orgId || state.memberships.get(getMembershipId(orgId, userId))?.status === 'accepted';
  return isMember && ACCESS.verified(state.users.get(userId));
}

export function isActiveGp(state, { userId, orgId }) {
  return isActiveUser(state, { userId, orgId }) && ACCESS.verifiedGp(state.users.get(userId));
}

/** Needs `loadShiftOwners`. */
export function isPosterActive(state, shift) {
  return isActiveUser(state, { userId: shift.posterId, orgId: shift.organisationId });
}

/** True if the caller is the shift's poster, or a coordinator of its organisation. Needs `loadShiftOwners`. */
export function canManageShift(state, shift) {
  const isPoster = shift.posterId === state.user.id && isPosterActive(state, shift);
  return isPoster || listCoordinatorIds(state, shift.organisationId).includes(state.user.id);
}

/** `period` may be a roster entry, which does not conflict with itself. Needs `loadBookings`. */
export function isBooked(state, userId, period) {
  const bookings = mergeBookings({
    matchedShifts: state.shifts.filter((shift) => shift.matchedUserId === userId),
    rosterEntries: state.rosterEntries.filter(
      (entry) => entry.userId === userId && entry.status === 'published' && entry.id !== period.id,
    ),
  });
  return findConflictingBooking(bookings, period) !== null;
}

/** True if the responder can still work the part of `shift` that they offered. Needs `loadResponders`. */
export function isResponderAvailable(state, response, shift) {
  const { coveredPeriod, coveredMinutes } = getCoverage(response, shift);
  return (
    coveredMinutes > 0 &&
    !hasEnded(coveredPeriod, state.now) &&
    isActiveGp(state, { userId: response.userId, orgId: shift.organisationId }) &&
    !isBooked(state, response.userId, coveredPeriod)
  );
}

/** Returns the reason why `shift` may no longer move its roster entry, or null. Needs `loadShiftOwners`. */
export function findEntryLockReason(state, shift) {
  if (!shift.rosterEntryId) {
    return null;
  }
  const entry = getShiftEntry(state, shift);
  if (entry?.shiftId !== shift.id) {
    return 'ENTRY_HANDED_ON';
  }
  return entry.invoiceId ? 'ENTRY_LOCKED' : null;
}
