// The reverse of `splitShift`.
import { hasEnded } from '../../../domain/periods.js';
import { getShiftEntry, isSamePeriod, listResponses } from '../state/selectors.js';
import { cancelShift } from './cancelShift.js';
import { setResponseStatus } from './changeResponses.js';
import { changeShift } from './changeShift.js';

function hasEqualFields(left, right, fields) {
  return fields.every((field) => left[field] === right[field]);
}

function isRemainderShiftUnchanged(state, shift, remainder) {
  const remainderShift = state.shifts.get(remainder.shiftId);
  return (
    remainderShift.status === 'open' &&
    isSamePeriod(remainderShift, remainder) &&
    hasEqualFields(remainderShift, shift, ['type', 'rateText', 'notes'])
  );
}

function isRemainderEntryUnchanged(state, shift, remainder) {
  const remainderEntry = state.rosterEntries.get(remainder.entryId);
  return (
    remainderEntry !== null &&
    remainderEntry.shiftId === remainder.shiftId &&
    isSamePeriod(remainderEntry, remainder) &&
    hasEqualFields(remainderEntry, getShiftEntry(state, shift), ['userId', 'post', 'type', 'invoiceId'])
  );
}

/** Call this after `returnEntry`: entries merge only if they have the same holder again. */
export function canMergeRemainders(state, shift) {
  return shift.partialMatch.remainders.every(
    (remainder) =>
      !hasEnded(remainder, state.now) &&
      (!remainder.shiftId || isRemainderShiftUnchanged(state, shift, remainder)) &&
      (!remainder.entryId || isRemainderEntryUnchanged(state, shift, remainder)),
  );
}

/** Whoever withdrew from a remainder no longer offers the window of their original response. */
function copyWithdrawals(state, remainderShift, shift) {
  const withdrawnUserIds = listResponses(state, remainderShift, ['withdrawn']).map((response) => response.userId);
  listResponses(state, shift, ['declined'])
    .filter((response) => withdrawnUserIds.includes(response.userId))
    .forEach((response) => setResponseStatus(state, response, 'withdrawn'));
}

/** Restores the original times of `shift` and its roster entry, and removes the remainders. */
export function mergeRemainders(state, shift) {
  const { originalPeriod, remainders } = shift.partialMatch;
  for (const { shiftId, entryId } of remainders) {
    if (shiftId) {
      copyWithdrawals(state, state.shifts.get(shiftId), shift);
      cancelShift(state, state.shifts.get(shiftId));
    }
    if (entryId) {
      state.rosterEntries.delete(entryId);
    }
  }
  changeShift(state, shift, originalPeriod);
  const entry = getShiftEntry(state, shift);
  if (entry) {
    Object.assign(entry, originalPeriod);
  }
}
