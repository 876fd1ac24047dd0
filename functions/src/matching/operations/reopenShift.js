import { addShiftEvent } from '../state/events.js';
import { loadResponders, loadShiftDetails } from '../state/loaders.js';
import { getShiftEntry, isPosterActive, isResponderAvailable, listResponses } from '../state/selectors.js';
import { cancelShift } from './cancelShift.js';
import { setResponseStatus } from './changeResponses.js';
import { changeShift, EMPTY_MATCH_FIELDS } from './changeShift.js';
import { canMergeRemainders, mergeRemainders } from './mergeRemainders.js';
import { loadPreviousHolders, returnEntry } from './moveEntry.js';
import { listRemainders } from './splitShift.js';

async function loadRemainders(state, shifts) {
  const remainders = listRemainders(shifts);
  const [remainderShifts] = await Promise.all([
    state.shifts.loadByIds(remainders.map((remainder) => remainder.shiftId)),
    state.rosterEntries.loadByIds(remainders.map((remainder) => remainder.entryId)),
  ]);
  await loadShiftDetails(state, remainderShifts);
}

/** Loads what `reopenShift` needs for the filled `shifts`. Needs `loadShiftDetails`. */
export async function loadMatchDetails(state, shifts) {
  const responses = shifts.flatMap((shift) => listResponses(state, shift, ['matched', 'declined']));
  const periods = shifts.map((shift) => shift.partialMatch?.originalPeriod ?? shift);
  await Promise.all([
    loadRemainders(state, shifts),
    loadResponders(state, responses, periods),
    loadPreviousHolders(state, shifts),
  ]);
}

function restoreDeclinedResponses(state, shift) {
  for (const response of listResponses(state, shift, ['declined'])) {
    if (isResponderAvailable(state, response, shift)) {
      setResponseStatus(state, response, 'sent');
      addShiftEvent(state, shift, { userId: response.userId, kind: 'shift_reopened' });
    }
  }
}

/**
 * Undoes the match of `shift`. The matched response is withdrawn if `isLocumWithdrawing`, and otherwise restored
 * with the declined ones. The caller reports the event to the two parties.
 */
export function reopenShift(state, shift, { isLocumWithdrawing }) {
  for (const response of listResponses(state, shift, ['matched'])) {
    setResponseStatus(state, response, isLocumWithdrawing ? 'withdrawn' : 'declined');
  }
  const entry = getShiftEntry(state, shift);
  if (entry) {
    returnEntry(state, entry);
  }
  // A takeover outlasts its poster's membership, but nobody can be matched to that poster again.
  if (!isPosterActive(state, shift)) {
    cancelShift(state, shift);
    return;
  }
  if (shift.partialMatch && canMergeRemainders(state, shift)) {
    mergeRemainders(state, shift);
  }
  changeShift(state, shift, { ...EMPTY_MATCH_FIELDS, status: 'open', responseCount: 0 });
  restoreDeclinedResponses(state, shift);
}
