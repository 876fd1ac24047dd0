import { createRefusal } from '../infrastructure/refusals.js';

/**
 * Calls `applyChange(id)` for each id without a skip reason, in order, so that each check sees the changes
 * before it. Returns the processed ids, and `{ id, reason }` for each other one.
 */
export function processItems(ids, { findSkipReason, applyChange }) {
  const processedIds = [];
  const skipped = [];
  for (const id of ids) {
    const reason = findSkipReason(id);
    if (reason) {
      skipped.push({ id, reason });
    } else {
      applyChange(id);
      processedIds.push(id);
    }
  }
  return { processedIds, skipped };
}

/** Returns the refusal that a callable on one item throws where a callable on several would skip. */
export function createItemRefusal({ id, reason }) {
  const code = reason === 'NOT_ALLOWED' ? 'permission-denied' : 'failed-precondition';
  return createRefusal(code, reason, `id=${id} was refused with reason=${reason}`);
}
