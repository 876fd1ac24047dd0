import { FieldValue } from 'firebase-admin/firestore';

import { ACCESS } from '../../domain/access.js';
import { groupByKey } from '../../domain/arrays.js';
import { findConflictingBooking } from '../../domain/bookings.js';
import { getResponseId } from '../../domain/ids.js';
import { comparePeriods } from '../../domain/periods.js';
import { buildResponse, resolveResponseWindow } from '../../domain/responses.js';
import { respondToShiftsSchema } from '../../domain/schemas/matching.js';
import { getEffectiveStatus } from '../../domain/shifts.js';
import { defineCallable } from '../infrastructure/defineCallable.js';
import { getRecord, getRecordsByIds } from '../infrastructure/records.js';
import { runAction } from '../infrastructure/runAction.js';
import { listAcceptedMemberships } from '../organisations/memberships.js';
import { listBookings } from './listBookings.js';

async function readResponderState({ firestore, user }, shiftIds, transaction) {
  const responseIds = shiftIds.map((shiftId) => getResponseId(shiftId, user.id));
  const [shifts, existingResponses, memberships, profile] = await Promise.all([
    getRecordsByIds(firestore.collection('shifts'), shiftIds, transaction),
    getRecordsByIds(firestore.collection('responses'), responseIds, transaction),
    listAcceptedMemberships(firestore, user.id, transaction),
    getRecord(firestore.doc(`profiles/${user.id}`), transaction),
  ]);
  const bookings = await listBookings(firestore, { userId: user.id, periods: shifts.filter(Boolean) }, transaction);
  return { shifts, existingResponses, memberships, profile, bookings };
}

function findSkipReason({ user, now }, { shift, window, existingResponse, memberships, bookings }) {
  if (!shift) {
    return 'SHIFT_NOT_FOUND';
  }
  if (shift.organisationId && !memberships.some((membership) => membership.orgId === shift.organisationId)) {
    return 'NOT_A_MEMBER';
  }
  if (shift.posterId === user.id) {
    return 'OWN_SHIFT';
  }
  if (getEffectiveStatus(shift, now) !== 'open') {
    return 'SHIFT_NOT_OPEN';
  }
  if (existingResponse && existingResponse.status !== 'withdrawn') {
    return 'ALREADY_RESPONDED';
  }
  if (!window) {
    return 'WINDOW_OUTSIDE_SHIFT';
  }
  return findConflictingBooking(bookings, window) ? 'ALREADY_BOOKED' : null;
}

function buildPosterNotification(responder, shifts) {
  const [firstShift] = shifts.toSorted(comparePeriods);
  return {
    userId: firstShift.posterId,
    kind: 'response_received',
    path: `shifts/${firstShift.id}/responses`,
    shiftId: firstShift.id,
    actor: responder,
    parameters: { count: shifts.length, date: firstShift.date },
  };
}

/** Returns `{ shiftIds, skipped }`: the shifts responded to, and `{ id, reason }` for each other one. */
export const respondToShifts = defineCallable({
  access: ACCESS.verifiedGp,
  schema: respondToShiftsSchema,
  handleRequest: (context, input) =>
    runAction(context, async ({ transaction, addNotification }) => {
      const { firestore, user, now } = context;
      const { shifts, existingResponses, profile, ...state } = await readResponderState(
        context,
        input.shiftIds,
        transaction,
      );
      const respondedShifts = [];
      const skipped = [];

      for (const [index, shift] of shifts.entries()) {
        const window = shift && resolveResponseWindow(shift, input);
        const reason = findSkipReason(context, { shift, window, existingResponse: existingResponses[index], ...state });
        if (reason) {
          skipped.push({ id: input.shiftIds[index], reason });
          continue;
        }
        transaction.set(
          firestore.doc(`responses/${getResponseId(shift.id, user.id)}`),
          buildResponse({ shift, responder: profile, window, message: input.message, createdAt: new Date(now) }),
        );
        transaction.update(firestore.doc(`shifts/${shift.id}`), { responseCount: FieldValue.increment(1) });
        respondedShifts.push(shift);
      }

      for (const posterShifts of groupByKey(respondedShifts, (shift) => shift.posterId).values()) {
        addNotification(buildPosterNotification(user, posterShifts));
      }
      return { shiftIds: respondedShifts.map((shift) => shift.id), skipped };
    }),
});
