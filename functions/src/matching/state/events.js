// An event is one thing that one user must hear about one shift or roster entry. Its `kind` is a notification
// kind, and its optional `variant` selects a more specific text. `buildNotifications` merges them per user.
import { hasEnded } from '../../../domain/periods.js';
import { getShiftSummary } from '../../../domain/responses.js';
import { isPosterActive, listCoordinatorIds } from './selectors.js';

/** Does nothing for a shift that has ended, which only a correction of the roster still changes. */
export function addShiftEvent(state, shift, { userId, kind, variant = null, actor, path = `shifts/${shift.id}` }) {
  if (!hasEnded(shift, state.now)) {
    state.events.push({ userId, kind, variant, actor, path, shiftId: shift.id, parameters: getShiftSummary(shift) });
  }
}

export function addPosterEvent(state, shift, event) {
  if (isPosterActive(state, shift)) {
    addShiftEvent(state, shift, { ...event, userId: shift.posterId });
  }
}

export function addEntryEvent(state, { orgId, post, date, start, end }, { userId, kind, variant = null, actor }) {
  const path = `organisation?orgId=${orgId}&section=roster`;
  const parameters = { orgName: state.organisations.get(orgId).name, post, date, start, end };
  state.events.push({ userId, kind, variant, actor, path, parameters });
}

export function addCoordinatorEvents(state, entry, event) {
  for (const userId of listCoordinatorIds(state, entry.orgId)) {
    addEntryEvent(state, entry, { ...event, userId });
  }
}

/** Appends the sentence `notificationRemarks.<key>` to the notification of `userId`, if there is one. */
export function addRemark(state, userId, key, parameters = {}) {
  state.remarks.push({ userId, key, parameters });
}
