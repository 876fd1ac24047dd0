import { hasEnded } from '../../../domain/periods.js';
import { getShiftSummary } from '../../../domain/responses.js';
import { canManageShift, getShiftEntry } from '../state/selectors.js';

export const EMPTY_MATCH_FIELDS = { matchedUserId: null, matchedUserName: null, partialMatch: null };

/** Returns the reason why the caller cannot edit or cancel `shift`, or null. */
export function findChangeRefusalReason(state, shift) {
  if (!shift) {
    return 'SHIFT_NOT_FOUND';
  }
  if (!canManageShift(state, shift)) {
    return 'NOT_ALLOWED';
  }
  if (hasEnded(shift, state.now)) {
    return 'SHIFT_ENDED';
  }
  return shift.status === 'cancelled' ? 'SHIFT_CANCELLED' : null;
}

/** Applies `changes`, and updates the copies: each response's `shift` and the entry's `isOffered`. */
export function changeShift(state, shift, changes) {
  Object.assign(shift, changes, { updatedAt: new Date(state.now) });
  for (const response of state.responses.filter(({ shiftId }) => shiftId === shift.id)) {
    response.shift = getShiftSummary(shift);
  }
  const entry = getShiftEntry(state, shift);
  if (entry?.shiftId === shift.id) {
    entry.isOffered = shift.status === 'open';
  }
}
