import { rosterEntryIdsSchema } from '../../domain/schemas/roster.js';
import { cancelEntryShifts, loadEntryShifts } from '../matching/operations/cancelEntryShifts.js';
import { processItems } from '../matching/processItems.js';
import { loadUsers } from '../matching/state/loaders.js';
import { addHolderEvent, defineRosterCallable, findEntryRefusalReason, loadEntries } from './rosterEntries.js';

function deleteEntry(state, entry) {
  cancelEntryShifts(state, entry);
  addHolderEvent(state, entry, 'removed');
  state.rosterEntries.delete(entry.id);
}

export const deleteRosterEntries = defineRosterCallable({
  schema: rosterEntryIdsSchema,
  async changeEntries(state, { orgId, entryIds }) {
    const entries = await loadEntries(state, orgId, entryIds);
    await Promise.all([loadUsers(state, entries), loadEntryShifts(state, entries)]);

    return processItems(entryIds, {
      findSkipReason: (id) => findEntryRefusalReason(state.rosterEntries.get(id), orgId),
      applyChange: (id) => deleteEntry(state, state.rosterEntries.get(id)),
    });
  },
});
