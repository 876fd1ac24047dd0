import { findDateError } from '../../domain/periods.js';
import { saveRosterEntriesSchema } from '../../domain/schemas/roster.js';
import {
  cancelEntryShifts,
  listCurrentEntryShifts,
  loadEntryShifts,
} from '../matching/operations/cancelEntryShifts.js';
import { withdrawOverlappingResponses } from '../matching/operations/changeResponses.js';
import { changeShift } from '../matching/operations/changeShift.js';
import { setEntryHolder } from '../matching/operations/moveEntry.js';
import { processItems } from '../matching/processItems.js';
import { addRemark } from '../matching/state/events.js';
import { loadAssignees, loadUsers } from '../matching/state/loaders.js';
import { isActiveGp, isBooked, isSamePeriod } from '../matching/state/selectors.js';
import { addHolderEvent, defineRosterCallable, findEntryRefusalReason, loadEntries } from './rosterEntries.js';

const NEW_ENTRY_FIELDS = { status: 'draft', shiftId: null, isOffered: false, invoiceId: null };

async function loadAffectedRecords(state, orgId, inputsById) {
  const entries = await loadEntries(state, orgId, [...inputsById.keys()]);
  const publishedEntries = entries.filter((entry) => entry.status === 'published');
  const assignments = publishedEntries.map((entry) => inputsById.get(entry.id));
  await Promise.all([
    loadUsers(state, [...inputsById.values(), ...publishedEntries]),
    loadAssignees(state, assignments),
    loadEntryShifts(state, publishedEntries),
  ]);
}

/** A date or holder that stays the same is not checked, so that a past entry can be corrected for invoicing. */
function findInputReason(state, entry, input) {
  const dateError = input.date === entry?.date ? null : findDateError(input.date, state.now);
  if (dateError || input.userId === null) {
    return dateError;
  }
  if (input.userId !== entry?.userId && !isActiveGp(state, input)) {
    return 'MEMBER_NOT_ASSIGNABLE';
  }
  return entry?.status === 'published' && isBooked(state, input.userId, input) ? 'MEMBER_NOT_AVAILABLE' : null;
}

function findSkipReason(state, input) {
  const entry = state.rosterEntries.get(input.id);
  return (entry && findEntryRefusalReason(entry, input.orgId)) ?? findInputReason(state, entry, input);
}

function replaceHolder(state, entry, input) {
  cancelEntryShifts(state, entry);
  addHolderEvent(state, entry, 'removed');
  Object.assign(entry, input);
  setEntryHolder(state, entry, input.userId);
  addHolderEvent(state, entry, 'added');
}

function changeTimes(state, entry, input) {
  if (entry.isOffered) {
    addRemark(state, entry.userId, 'offerCancelled');
  }
  cancelEntryShifts(state, entry);
  Object.assign(entry, input);
  addHolderEvent(state, entry, 'edited');
}

function changePostAndType(state, entry, { post, type }) {
  listCurrentEntryShifts(state, entry).forEach((shift) => changeShift(state, shift, { post, type }));
  Object.assign(entry, { post, type });
  addHolderEvent(state, entry, 'edited');
}

function saveEntry(state, input) {
  const entry = state.rosterEntries.get(input.id);
  if (!entry) {
    const newEntry = state.rosterEntries.set({ ...input, ...NEW_ENTRY_FIELDS });
    setEntryHolder(state, newEntry, input.userId);
    return;
  }

  if (input.userId !== entry.userId) {
    replaceHolder(state, entry, input);
  } else if (!isSamePeriod(input, entry)) {
    changeTimes(state, entry, input);
  } else if (input.post !== entry.post || input.type !== entry.type) {
    changePostAndType(state, entry, input);
  }
  if (entry.status === 'published' && entry.userId) {
    withdrawOverlappingResponses(state, entry.userId, entry);
  }
}

/** Creates or updates entries by their client-made ids. A new entry is a draft, and drafts may overlap. */
export const saveRosterEntries = defineRosterCallable({
  schema: saveRosterEntriesSchema,
  async changeEntries(state, { orgId, entries }) {
    const inputsById = new Map(entries.map((entry) => [entry.id, { ...entry, orgId }]));
    await loadAffectedRecords(state, orgId, inputsById);

    return processItems([...inputsById.keys()], {
      findSkipReason: (id) => findSkipReason(state, inputsById.get(id)),
      applyChange: (id) => saveEntry(state, inputsById.get(id)),
    });
  },
});
