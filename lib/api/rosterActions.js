import { splitIntoChunks } from '../../functions/domain/arrays.js';
import { MAX_BULK_SIZE } from '../../functions/domain/schemas/matching.js';
import { SkippedItemsError } from './errors.js';
import { callFunction } from './requests.js';

const BULK_TIMEOUT_MS = 60_000;

/** Sends `input[listName]` in as many calls as the server's limit requires, and merges their results. */
async function callInChunks(firebase, name, listName, input) {
  const merged = { entryIds: [], skipped: [] };
  for (const [index, chunk] of splitIntoChunks(input[listName], MAX_BULK_SIZE).entries()) {
    const chunkInput = { ...input, [listName]: chunk, requestId: `${input.requestId}-${index}` };
    const { entryIds, skipped } = await callFunction(firebase, name, chunkInput, { timeoutMs: BULK_TIMEOUT_MS });
    merged.entryIds.push(...entryIds);
    merged.skipped.push(...skipped);
  }
  return merged;
}

function pickEditableFields({ id, post, type, date, start, end, userId }) {
  return { id, post, type, date, start, end, userId };
}

export function saveRosterEntries(firebase, { entries, ...input }) {
  return callInChunks(firebase, 'saveRosterEntries', 'entries', { ...input, entries: entries.map(pickEditableFields) });
}

/** Saves one stored entry, and rejects with the reason if the server skips it. */
export async function saveRosterEntry(firebase, { entry, requestId }) {
  const { skipped } = await saveRosterEntries(firebase, { orgId: entry.orgId, entries: [entry], requestId });
  if (skipped.length > 0) {
    throw new SkippedItemsError(skipped[0].reason, `saveRosterEntries skipped entryId=${entry.id}`);
  }
}

export function publishRosterEntries(firebase, input) {
  return callInChunks(firebase, 'publishRosterEntries', 'entryIds', input);
}

export function deleteRosterEntries(firebase, input) {
  return callInChunks(firebase, 'deleteRosterEntries', 'entryIds', input);
}

export function offerRosterEntries(firebase, input) {
  return callInChunks(firebase, 'offerRosterEntries', 'entryIds', input);
}

/** Returns the `entryIds` during which the member works already, here or elsewhere. */
export async function fetchBusyEntryIds(firebase, { orgId, userId, entryIds }) {
  const results = await Promise.all(
    splitIntoChunks(entryIds, MAX_BULK_SIZE).map((chunk) =>
      callFunction(firebase, 'checkRosterConflicts', { orgId, userId, entryIds: chunk }),
    ),
  );
  return results.flatMap((result) => result.busyEntryIds);
}
