import { rosterEntryIdsSchema } from '../../domain/schemas/roster.js';
import { withdrawOverlappingResponses } from '../matching/operations/changeResponses.js';
import { processItems } from '../matching/processItems.js';
import { addEntryEvent } from '../matching/state/events.js';
import { loadAssignees } from '../matching/state/loaders.js';
import { isActiveGp, isBooked } from '../matching/state/selectors.js';
import { defineRosterCallable, findEntryRefusalReason, loadEntries } from './rosterEntries.js';

function findPublishReason(state, entry) {
  if (entry.status === 'published') {
    return 'ENTRY_ALREADY_PUBLISHED';
  }
  if (entry.userId === null) {
    return null;
  }
  if (!isActiveGp(state, entry)) {
    return 'MEMBER_NOT_ASSIGNABLE';
  }
  return isBooked(state, entry.userId, entry) ? 'MEMBER_NOT_AVAILABLE' : null;
}

function findSkipReason(state, entry, orgId) {
  return findEntryRefusalReason(entry, orgId) ?? findPublishReason(state, entry);
}

function publishEntry(state, entry) {
  entry.status = 'published';
  if (entry.userId) {
    addEntryEvent(state, entry, { userId: entry.userId, kind: 'roster_published' });
    withdrawOverlappingResponses(state, entry.userId, entry);
  }
}

/** An entry that would book its GP twice, also within this call, stays a draft. */
export const publishRosterEntries = defineRosterCallable({
  schema: rosterEntryIdsSchema,
  async changeEntries(state, { orgId, entryIds }) {
    await loadAssignees(state, await loadEntries(state, orgId, entryIds));

    return processItems(entryIds, {
      findSkipReason: (id) => findSkipReason(state, state.rosterEntries.get(id), orgId),
      applyChange: (id) => publishEntry(state, state.rosterEntries.get(id)),
    });
  },
});
