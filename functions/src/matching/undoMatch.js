import { ACCESS } from '../../domain/access.js';
import { hasEnded } from '../../domain/periods.js';
import { undoMatchSchema } from '../../domain/schemas/matching.js';
import { defineCallable } from '../infrastructure/defineCallable.js';
import { loadMatchDetails, reopenShift } from './operations/reopenShift.js';
import { createItemRefusal } from './processItems.js';
import { addPosterEvent, addRemark, addShiftEvent } from './state/events.js';
import { loadShiftDetails } from './state/loaders.js';
import { runPlanningAction } from './state/runPlanningAction.js';
import { canManageShift, findEntryLockReason, listCoordinatorIds } from './state/selectors.js';

function findRefusalReason(state, shift) {
  if (!shift) {
    return 'SHIFT_NOT_FOUND';
  }
  if (shift.matchedUserId !== state.user.id && !canManageShift(state, shift)) {
    return 'NOT_ALLOWED';
  }
  if (hasEnded(shift, state.now)) {
    return 'SHIFT_ENDED';
  }
  return shift.status === 'filled' ? findEntryLockReason(state, shift) : 'SHIFT_NOT_FILLED';
}

/** The caller's `explanation` is for the other party and the coordinators, never for other responders. */
function reportToParties(state, shift, { locumId, explanation }) {
  const actor = state.user;
  if (locumId === actor.id) {
    addPosterEvent(state, shift, { kind: 'match_returned', actor, path: `shifts/${shift.id}/responses` });
  } else {
    addShiftEvent(state, shift, { userId: locumId, kind: 'match_undone', actor });
    addPosterEvent(state, shift, { kind: 'match_undone', actor });
  }
  if (explanation) {
    for (const userId of [shift.posterId, locumId, ...listCoordinatorIds(state, shift.organisationId)]) {
      addRemark(state, userId, 'reason', { reason: explanation });
    }
  }
}

/** Open to the matched locum and to those who can match the shift. Returns `{ shiftId }`. */
export const undoMatch = defineCallable({
  access: ACCESS.verified,
  schema: undoMatchSchema,
  handleRequest: (context, { shiftId, reason: explanation }) =>
    runPlanningAction(context, async (state) => {
      await loadShiftDetails(state, await state.shifts.loadByIds([shiftId]));
      const shift = state.shifts.get(shiftId);
      const reason = findRefusalReason(state, shift);
      if (reason) {
        throw createItemRefusal({ id: shiftId, reason });
      }
      await loadMatchDetails(state, [shift]);

      const locumId = shift.matchedUserId;
      reopenShift(state, shift, { isLocumWithdrawing: locumId === state.user.id });
      reportToParties(state, shift, { locumId, explanation });
      return { shiftId };
    }),
});
