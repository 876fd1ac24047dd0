// The roster side of a match. An entry's `previousUserId` is who held it before its latest shift was matched.
import { addCoordinatorEvents, addRemark } from '../state/events.js';
import { loadAssignees } from '../state/loaders.js';
import { getShiftEntry, isActiveGp, isBooked } from '../state/selectors.js';
import { withdrawOverlappingResponses } from './changeResponses.js';

/** A null `userId` makes the entry vacant. */
export function setEntryHolder(state, entry, userId) {
  Object.assign(entry, { userId, userName: userId ? state.users.get(userId).name : null, previousUserId: null });
}

export function transferEntry(state, entry, locum) {
  Object.assign(entry, { userId: locum.id, userName: locum.name, previousUserId: entry.userId });
  addCoordinatorEvents(state, entry, { kind: 'roster_taken_over', actor: locum });
}

/** Loads what `returnEntry` needs for the entries of `shifts`. Needs `loadShiftOwners`. */
export function loadPreviousHolders(state, shifts) {
  const entries = shifts.map((shift) => getShiftEntry(state, shift)).filter(Boolean);
  const assignments = entries.map((entry) => ({ ...entry, userId: entry.previousUserId }));
  return loadAssignees(state, assignments);
}

/** Gives `entry` back to its previous holder, or leaves it vacant if that GP is now booked or gone. */
export function returnEntry(state, entry) {
  const { previousUserId: userId, orgId } = entry;
  const isHolderAvailable = userId && isActiveGp(state, { userId, orgId }) && !isBooked(state, userId, entry);
  if (!isHolderAvailable) {
    setEntryHolder(state, entry, null);
    addCoordinatorEvents(state, entry, { kind: 'roster_match_undone', variant: 'vacant' });
    return;
  }
  setEntryHolder(state, entry, userId);
  addCoordinatorEvents(state, entry, { kind: 'roster_match_undone' });
  addRemark(state, userId, 'backOnRoster');
  withdrawOverlappingResponses(state, userId, entry);
}
