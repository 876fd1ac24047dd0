// What the roster callables share. They run on the same state and operations as matching.
import { ACCESS } from '../../domain/access.js';
import { defineCallable } from '../infrastructure/defineCallable.js';
import { addEntryEvent } from '../matching/state/events.js';
import { runPlanningAction } from '../matching/state/runPlanningAction.js';
import { isActiveUser } from '../matching/state/selectors.js';
import { requireCoordinator } from '../organisations/memberships.js';

/**
 * Defines a callable for the coordinators of `input.orgId`. `changeEntries(state, input)` returns the result of
 * `processItems`, and the callable returns it as `{ entryIds, skipped }`.
 */
export function defineRosterCallable({ schema, changeEntries }) {
  return defineCallable({
    access: ACCESS.verified,
    schema,
    handleRequest: (context, input) =>
      runPlanningAction(context, async (state) => {
        await requireCoordinator(context, input.orgId, state.transaction);
        await state.organisations.loadByIds([input.orgId]);
        const { processedIds, skipped } = await changeEntries(state, input);
        return { entryIds: processedIds, skipped };
      }),
  });
}

/** Loads `entryIds`, and returns the entries that belong to `orgId`. */
export async function loadEntries(state, orgId, entryIds) {
  const entries = await state.rosterEntries.loadByIds(entryIds);
  return entries.filter((entry) => entry.orgId === orgId);
}

/** Returns the reason why `entry` cannot be changed on behalf of `orgId`, or null. */
export function findEntryRefusalReason(entry, orgId) {
  if (entry?.orgId !== orgId) {
    return 'ROSTER_ENTRY_NOT_FOUND';
  }
  return entry.invoiceId ? 'ENTRY_LOCKED' : null;
}

/** Tells the holder of a published entry that it was `added`, `edited` or `removed`. Needs `loadUsers`. */
export function addHolderEvent(state, entry, variant) {
  if (entry.status === 'published' && entry.userId && isActiveUser(state, entry)) {
    addEntryEvent(state, entry, { userId: entry.userId, kind: 'roster_changed', variant });
  }
}
