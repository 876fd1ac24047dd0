import { ACCESS } from '../../domain/access.js';
import { getResponseId } from '../../domain/ids.js';
import { getDurationMinutes, hasEnded } from '../../domain/periods.js';
import { canReplaceResponse } from '../../domain/responseReplacement.js';
import { resolveResponseWindow } from '../../domain/responses.js';
import { respondToShiftsSchema } from '../../domain/schemas/matching.js';
import { getEffectiveStatus } from '../../domain/shifts.js';
import { defineCallable } from '../infrastructure/defineCallable.js';
import { getRecord } from '../infrastructure/records.js';
import { addResponse, setResponseStatus } from './operations/changeResponses.js';
import { processItems } from './processItems.js';
import { addShiftEvent } from './state/events.js';
import { loadBookings, loadShiftOwners, loadUsers } from './state/loaders.js';
import { runPlanningAction } from './state/runPlanningAction.js';
import { isActiveGp, isBooked, isPosterActive, listResponsibleUserIds } from './state/selectors.js';

/** Returns the caller's profile, after loading everything else into `state`. */
async function loadResponder(state, shiftIds) {
  const userId = state.user.id;
  const [shifts, profile] = await Promise.all([
    state.shifts.loadByIds(shiftIds),
    getRecord(state.firestore.doc(`profiles/${userId}`), state.transaction),
    state.responses.loadByIds(shiftIds.map((shiftId) => getResponseId(shiftId, userId))),
  ]);
  const userKeys = shifts.map((shift) => ({ userId, orgId: shift.organisationId }));
  await Promise.all([
    loadShiftOwners(state, shifts),
    loadUsers(state, userKeys),
    loadBookings(state, [userId], shifts),
  ]);
  return profile;
}

function getSentResponse(state, shift) {
  const response = state.responses.get(getResponseId(shift.id, state.user.id));
  return response?.status === 'sent' ? response : null;
}

function findWindowReason(state, window) {
  if (!window || getDurationMinutes(window) === 0) {
    return 'WINDOW_OUTSIDE_SHIFT';
  }
  if (hasEnded(window, state.now)) {
    return 'SHIFT_ALREADY_ENDED';
  }
  return isBooked(state, state.user.id, window) ? 'ALREADY_BOOKED' : null;
}

function findSkipReason(state, shift, input) {
  if (!shift) {
    return 'SHIFT_NOT_FOUND';
  }
  if (!isActiveGp(state, { userId: state.user.id, orgId: shift.organisationId })) {
    return shift.organisationId ? 'NOT_A_MEMBER' : 'ACCOUNT_NOT_VERIFIED';
  }
  if (shift.posterId === state.user.id) {
    return 'OWN_SHIFT';
  }
  if (getEffectiveStatus(shift, state.now) !== 'open' || !isPosterActive(state, shift)) {
    return 'SHIFT_NOT_OPEN';
  }
  const sentResponse = getSentResponse(state, shift);
  if (sentResponse && !canReplaceResponse(sentResponse, shift)) {
    return 'ALREADY_RESPONDED';
  }
  return findWindowReason(state, resolveResponseWindow(shift, input));
}

function respondToShift(state, shift, responder, input) {
  const replacedResponse = getSentResponse(state, shift);
  if (replacedResponse) {
    setResponseStatus(state, replacedResponse, 'withdrawn');
  }
  // A replacement keeps its rank, because the poster's edit made it necessary.
  const createdAt = new Date(replacedResponse?.createdAt ?? state.now);
  const window = resolveResponseWindow(shift, input);
  addResponse(state, { shift, responder, window, message: input.message, createdAt });

  const path = `shifts/${shift.id}/responses`;
  for (const userId of listResponsibleUserIds(state, shift)) {
    addShiftEvent(state, shift, { userId, kind: 'response_received', actor: responder, path });
  }
}

/** Returns `{ shiftIds, skipped }`: the shifts responded to, and `{ id, reason }` for each other one. */
export const respondToShifts = defineCallable({
  access: ACCESS.verifiedGp,
  schema: respondToShiftsSchema,
  handleRequest: (context, { shiftIds, ...input }) =>
    runPlanningAction(context, async (state) => {
      const responder = await loadResponder(state, shiftIds);

      const { processedIds, skipped } = processItems(shiftIds, {
        findSkipReason: (id) => findSkipReason(state, state.shifts.get(id), input),
        applyChange: (id) => respondToShift(state, state.shifts.get(id), responder, input),
      });
      return { shiftIds: processedIds, skipped };
    }),
});
