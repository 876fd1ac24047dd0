import { loadShiftDetails } from '../state/loaders.js';
import { cancelShift } from './cancelShift.js';

/** Loads every shift that was offered for one of `entries`, with its details. */
export async function loadEntryShifts(state, entries) {
  const offeredEntryIds = entries.filter((entry) => entry.shiftId).map((entry) => entry.id);
  await loadShiftDetails(state, await state.shifts.loadByField('rosterEntryId', offeredEntryIds));
}

/** Returns the entry's open shift and the shift that its holder was matched to, where they exist. */
export function listCurrentEntryShifts(state, entry) {
  return state.shifts
    .filter((shift) => shift.rosterEntryId === entry.id)
    .filter((shift) => shift.status === 'open' || (entry.userId !== null && shift.matchedUserId === entry.userId));
}

/** Call this before `entry` is deleted, or gets other times or another holder. Needs `loadEntryShifts`. */
export function cancelEntryShifts(state, entry) {
  listCurrentEntryShifts(state, entry).forEach((shift) => cancelShift(state, shift));
}
