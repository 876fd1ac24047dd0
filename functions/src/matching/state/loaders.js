// The reads of a planning action. Each takes a list, so round trips do not grow with the number of items.
import { findConflictingBooking } from '../../../domain/bookings.js';
import { getMembershipId } from '../../../domain/ids.js';
import { createBookingQueries, restrictToNearbyDates } from '../listBookings.js';
import { canManageShift } from './selectors.js';

/** Loads the account of each `{ userId, orgId }`, and the membership if `orgId` is not null. */
export async function loadUsers(state, keys) {
  const memberKeys = keys.filter(({ userId, orgId }) => userId && orgId);
  await Promise.all([
    state.users.loadByIds(keys.map(({ userId }) => userId)),
    state.memberships.loadByIds(memberKeys.map(({ userId, orgId }) => getMembershipId(orgId, userId))),
  ]);
}

/** Loads the organisations and their coordinators' memberships. */
export async function loadOrganisations(state, orgIds) {
  const coordinatorsQuery = state.firestore
    .collection('memberships')
    .where('status', '==', 'accepted')
    .where('role', '==', 'coordinator');
  await Promise.all([
    state.organisations.loadByIds(orgIds),
    state.memberships.loadByField('orgId', orgIds.filter(Boolean), coordinatorsQuery),
  ]);
}

/** Loads the posters, organisations and roster entries of `shifts`. */
export async function loadShiftOwners(state, shifts) {
  const posterKeys = shifts.map((shift) => ({ userId: shift.posterId, orgId: shift.organisationId }));
  const orgIds = shifts.map((shift) => shift.organisationId);
  await Promise.all([
    loadUsers(state, posterKeys),
    loadOrganisations(state, orgIds),
    state.rosterEntries.loadByIds(shifts.map((shift) => shift.rosterEntryId)),
  ]);
}

function loadResponses(state, shifts) {
  const shiftIds = shifts.map((shift) => shift.id);
  return state.responses.loadByField('shiftId', shiftIds);
}

/** Loads the owners and all responses of `shifts`. */
export async function loadShiftDetails(state, shifts) {
  await Promise.all([loadShiftOwners(state, shifts), loadResponses(state, shifts)]);
}

/** Loads `shiftIds` with their owners. Returns those that the caller manages, and loads only their responses. */
export async function loadManagedShifts(state, shiftIds) {
  const shifts = await state.shifts.loadByIds(shiftIds);
  await loadShiftOwners(state, shifts);
  const managedShifts = shifts.filter((shift) => canManageShift(state, shift));
  await loadResponses(state, managedShifts);
  return managedShifts;
}

/**
 * Two transactions that book one user for different shifts have no shift or response in common. Each therefore
 * reads and writes `bookingLocks/{userId}`, so that one of them retries and sees the other's booking. The lock
 * is read before the queries that it protects.
 */
async function lockBookings(state, userIds) {
  await state.bookingLocks.loadByIds(userIds);
  for (const id of new Set(userIds)) {
    state.bookingLocks.set({ id, version: (state.bookingLocks.get(id)?.version ?? 0) + 1 });
  }
}

/** Loads and locks the matched shifts and published entries of `userIds` that could overlap one of `periods`. */
export async function loadBookings(state, userIds, periods) {
  if (periods.length === 0) {
    return;
  }
  const { shiftsQuery, entriesQuery } = createBookingQueries(state.firestore, periods);
  await lockBookings(state, userIds);
  await Promise.all([
    state.shifts.loadByField('matchedUserId', userIds, shiftsQuery),
    state.rosterEntries.loadByField('userId', userIds, entriesQuery),
  ]);
}

/** Loads the accounts, memberships and bookings of those who sent `responses`. */
export async function loadResponders(state, responses, periods) {
  const keys = responses.map((response) => ({ userId: response.userId, orgId: response.organisationId }));
  const userIds = responses.map((response) => response.userId);
  await Promise.all([loadUsers(state, keys), loadBookings(state, userIds, periods)]);
}

/** Loads the `sent` responses of `userIds` that could overlap one of `periods`, with their shifts. */
export async function loadOverlappingResponses(state, userIds, periods) {
  if (periods.length === 0) {
    return;
  }
  await lockBookings(state, userIds);
  const sentQuery = state.firestore.collection('responses').where('status', '==', 'sent');
  const nearbyQuery = restrictToNearbyDates(sentQuery, 'shift.date', periods);
  const responses = await state.responses.loadByField('userId', userIds, nearbyQuery);
  const overlappingResponses = responses.filter((response) => findConflictingBooking(periods, response.shift));
  await state.shifts.loadByIds(overlappingResponses.map((response) => response.shiftId));
}

/** Loads what it takes to put GPs on the roster. An assignment is a period with a `userId` and an `orgId`. */
export async function loadAssignees(state, assignments) {
  const periods = assignments.filter((assignment) => assignment.userId);
  const userIds = periods.map((assignment) => assignment.userId);
  await Promise.all([
    loadUsers(state, assignments),
    loadBookings(state, userIds, periods),
    loadOverlappingResponses(state, userIds, periods),
  ]);
}
