import { ACCESS } from '../../domain/access.js';
import { shiftIdsSchema } from '../../domain/schemas/matching.js';
import { defineCallable } from '../infrastructure/defineCallable.js';
import { cancelShift } from './operations/cancelShift.js';
import { findChangeRefusalReason } from './operations/changeShift.js';
import { loadPreviousHolders, returnEntry } from './operations/moveEntry.js';
import { processItems } from './processItems.js';
import { loadManagedShifts } from './state/loaders.js';
import { runPlanningAction } from './state/runPlanningAction.js';
import { findEntryLockReason, getShiftEntry } from './state/selectors.js';

function findSkipReason(state, shift) {
  return findChangeRefusalReason(state, shift) ?? findEntryLockReason(state, shift);
}

function applyCancellation(state, shift) {
  const entry = getShiftEntry(state, shift);
  if (entry && shift.status === 'filled') {
    returnEntry(state, entry);
  }
  cancelShift(state, shift);
}

/** Cancels open and filled shifts alike. Returns `{ shiftIds, skipped }`. */
export const cancelShifts = defineCallable({
  access: ACCESS.verified,
  schema: shiftIdsSchema,
  handleRequest: (context, { shiftIds }) =>
    runPlanningAction(context, async (state) => {
      await loadPreviousHolders(state, await loadManagedShifts(state, shiftIds));

      const { processedIds, skipped } = processItems(shiftIds, {
        findSkipReason: (id) => findSkipReason(state, state.shifts.get(id)),
        applyChange: (id) => applyCancellation(state, state.shifts.get(id)),
      });
      return { shiftIds: processedIds, skipped };
    }),
});
