import { ACCESS } from '../../domain/access.js';
import { findTimesError, hasEnded } from '../../domain/periods.js';
import { canReplaceResponse } from '../../domain/responseReplacement.js';
import { getCoverage } from '../../domain/responses.js';
import { updateShiftsSchema } from '../../domain/schemas/matching.js';
import { defineCallable } from '../infrastructure/defineCallable.js';
import { setResponseStatus } from './operations/changeResponses.js';
import { changeShift, findChangeRefusalReason } from './operations/changeShift.js';
import { processItems } from './processItems.js';
import { addRemark, addShiftEvent } from './state/events.js';
import { loadManagedShifts } from './state/loaders.js';
import { runPlanningAction } from './state/runPlanningAction.js';
import { listResponses } from './state/selectors.js';

function changesAnyField(shift, changes, fields) {
  return fields.some((field) => field in changes && changes[field] !== shift[field]);
}

function findEditReason(state, shift, changes) {
  if (shift.status === 'filled') {
    return 'SHIFT_FILLED';
  }
  if (shift.rosterEntryId && changesAnyField(shift, changes, ['type', 'start', 'end'])) {
    return 'TIMES_FOLLOW_ROSTER';
  }
  const editedShift = { ...shift, ...changes };
  return findTimesError(editedShift) ?? (hasEnded(editedShift, state.now) ? 'SHIFT_ALREADY_ENDED' : null);
}

function findSkipReason(state, shift, changes) {
  return findChangeRefusalReason(state, shift) ?? findEditReason(state, shift, changes);
}

function applyNewTimes(state, shift, response) {
  const { userId } = response;
  addShiftEvent(state, shift, { userId, kind: 'shift_changed', variant: 'times' });
  if (getCoverage(response, shift).coveredMinutes === 0) {
    setResponseStatus(state, response, 'withdrawn');
    addRemark(state, userId, 'responseWithdrawn');
  } else if (canReplaceResponse(response, shift)) {
    addRemark(state, userId, 'responseNowPartial');
  }
}

function editShift(state, shift, changes) {
  if (!changesAnyField(shift, changes, Object.keys(changes))) {
    return;
  }
  const hasNewTimes = changesAnyField(shift, changes, ['start', 'end']);
  const hasNewRate = changesAnyField(shift, changes, ['rateText']);
  changeShift(state, shift, changes);

  for (const response of listResponses(state, shift, ['sent'])) {
    if (hasNewRate) {
      addRemark(state, response.userId, shift.rateText ? 'newRate' : 'rateRemoved', { rateText: shift.rateText });
    }
    if (hasNewTimes) {
      applyNewTimes(state, shift, response);
    } else if (hasNewRate) {
      addShiftEvent(state, shift, { userId: response.userId, kind: 'shift_changed' });
    }
  }
}

/** Applies the same `changes` to each open shift. Returns `{ shiftIds, skipped }`. */
export const updateShifts = defineCallable({
  access: ACCESS.verified,
  schema: updateShiftsSchema,
  handleRequest: (context, { shiftIds, changes }) =>
    runPlanningAction(context, async (state) => {
      await loadManagedShifts(state, shiftIds);

      const { processedIds, skipped } = processItems(shiftIds, {
        findSkipReason: (id) => findSkipReason(state, state.shifts.get(id), changes),
        applyChange: (id) => editShift(state, state.shifts.get(id), changes),
      });
      return { shiftIds: processedIds, skipped };
    }),
});
