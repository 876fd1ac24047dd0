import assert from 'node:assert/strict';

import { mergeBookings } from '../../functions/domain/bookings.js';
import { hasOverlap } from '../../functions/domain/periods.js';
import { getCoverage, getShiftSummary } from '../../functions/domain/responses.js';
import { listRecords } from '../../functions/src/infrastructure/records.js';
import { backend } from './backend.js';
import { findRecords } from './factories.js';

/** Compares only the fields that `expectedFields` has. */
export function assertFields(record, expectedFields) {
  assert.deepEqual(Object.fromEntries(Object.keys(expectedFields).map((key) => [key, record[key]])), expectedFields);
}

/** Returns every shift and response of `users`, and the entries of `organisation` if one is given. */
export async function readPlanning(users, organisation) {
  const userIds = users.map((user) => user.id);
  const findForUsers = (collectionName, field) =>
    listRecords(backend.firestore.collection(collectionName).where(field, 'in', userIds));
  const [shifts, responses, entries] = await Promise.all([
    findForUsers('shifts', 'posterId'),
    findForUsers('responses', 'userId'),
    organisation ? findRecords('rosterEntries', { orgId: organisation.id }) : [],
  ]);
  return { users, shifts, responses, entries };
}

function assertResponsesFitShift(shift, responses) {
  const sentResponses = responses.filter((response) => response.status === 'sent');
  const matchedResponses = responses.filter((response) => response.status === 'matched');
  const matchedUserIds = matchedResponses.map((response) => response.userId);

  assert.deepEqual(matchedUserIds, shift.status === 'filled' ? [shift.matchedUserId] : []);
  assert.equal(shift.matchedUserId !== null, shift.status === 'filled');
  assert.equal(shift.responseCount, sentResponses.length);
  assert.ok(shift.status === 'open' || sentResponses.length === 0, `status=${shift.status} has sent responses`);
  responses.forEach((response) => assertFields(response, { shift: getShiftSummary(shift), seriesId: shift.seriesId }));
  sentResponses.forEach((response) => assert.ok(getCoverage(response, shift).coveredMinutes > 0));
  matchedResponses.forEach((response) => assert.ok(getCoverage(response, shift).hasFullCoverage));
}

function assertEntryFitsShifts(entry, shifts) {
  const openShiftIds = shifts.filter((shift) => shift.status === 'open').map((shift) => shift.id);
  assert.deepEqual(openShiftIds, entry.isOffered ? [entry.shiftId] : []);

  const latestShift = shifts.find((shift) => shift.id === entry.shiftId && shift.status !== 'cancelled');
  if (latestShift) {
    const { date, start, end, matchedUserId } = latestShift;
    assertFields(entry, { date, start, end, userId: matchedUserId ?? entry.userId });
  }
}

function assertNotBookedTwice(user, { shifts, entries }) {
  const bookings = mergeBookings({
    matchedShifts: shifts.filter((shift) => shift.matchedUserId === user.id),
    rosterEntries: entries.filter((entry) => entry.userId === user.id && entry.status === 'published'),
  });
  const overlappingBookings = bookings.filter(
    (booking, index) => index > 0 && hasOverlap(bookings[index - 1], booking),
  );
  assert.deepEqual(overlappingBookings, []);
}

/** Asserts the invariants that hold after every action, on the result of `readPlanning`. */
export function assertConsistentPlanning(planning) {
  const { users, shifts, responses, entries } = planning;
  for (const shift of shifts) {
    const shiftResponses = responses.filter((response) => response.shiftId === shift.id);
    assertResponsesFitShift(shift, shiftResponses);
  }
  for (const entry of entries) {
    const entryShifts = shifts.filter((shift) => shift.rosterEntryId === entry.id);
    assertEntryFitsShifts(entry, entryShifts);
  }
  const openRosterShifts = shifts.filter((shift) => shift.rosterEntryId && shift.status === 'open');
  assert.equal(openRosterShifts.length, entries.filter((entry) => entry.isOffered).length);
  users.forEach((user) => assertNotBookedTwice(user, planning));
}
