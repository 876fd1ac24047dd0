// A row's `control` decides its end and what a tap does: `link` and `checkedLink` open the entry, `checked` and
// `unchecked` toggle it, and `busy` explains why the member cannot take it.
import { findConflictingBooking, hasShortRest } from '../../../functions/domain/bookings.js';
import { hasEnded } from '../../../functions/domain/periods.js';
import { findDoubleBookedIds, isDraftEntry, isVacantEntry } from '../../../functions/domain/rosterPlanning.js';

function getAssignmentState(entry, { memberEntries, busyEntryIds }) {
  const otherEntries = memberEntries.filter((other) => other.id !== entry.id);
  const canBeBusy = isVacantEntry(entry) || isDraftEntry(entry);
  const isBusy = canBeBusy && (busyEntryIds.includes(entry.id) || findConflictingBooking(otherEntries, entry) !== null);
  const restWarning = hasShortRest(otherEntries, entry) ? 'shortRest' : null;
  if (isVacantEntry(entry)) {
    return isBusy ? { control: 'busy', warning: 'busy' } : { control: 'unchecked', warning: restWarning };
  }
  // Releasing an offered or taken-over entry cancels its shift, which a stray tap must not do.
  return { control: entry.shiftId ? 'checkedLink' : 'checked', warning: isBusy ? 'doubleBooked' : restWarning };
}

/**
 * Returns `getState(entry)`, which gives `{ control, warning }`. `selectedIds` is null unless entries are being
 * selected, and `member` is null unless one is being assigned.
 */
export function createEntryStateGetter({ entries, weekEntries, selectedIds, member, busyEntryIds, now }) {
  const doubleBookedIds = findDoubleBookedIds(weekEntries);
  const memberEntries = entries.filter((entry) => entry.userId === member?.id);

  return function getState(entry) {
    const warning = doubleBookedIds.includes(entry.id) ? 'doubleBooked' : null;
    if (selectedIds) {
      return { control: selectedIds.includes(entry.id) ? 'checked' : 'unchecked', warning };
    }
    const isAssignable = member && !hasEnded(entry, now) && (isVacantEntry(entry) || entry.userId === member.id);
    return isAssignable ? getAssignmentState(entry, { memberEntries, busyEntryIds }) : { control: 'link', warning };
  };
}
