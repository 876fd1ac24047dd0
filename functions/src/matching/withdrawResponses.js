import { ACCESS } from '../../domain/access.js';
import { getResponseId } from '../../domain/ids.js';
import { shiftIdsSchema } from '../../domain/schemas/matching.js';
import { getEffectiveStatus } from '../../domain/shifts.js';
import { defineCallable } from '../infrastructure/defineCallable.js';
import { setResponseStatus } from './operations/changeResponses.js';
import { processItems } from './processItems.js';
import { runPlanningAction } from './state/runPlanningAction.js';

function findSkipReason(state, response) {
  if (!response || response.status === 'withdrawn') {
    return 'RESPONSE_NOT_FOUND';
  }
  if (response.status === 'matched') {
    return 'RESPONSE_MATCHED';
  }
  return getEffectiveStatus(state.shifts.get(response.shiftId), state.now) === 'open' ? null : 'SHIFT_NOT_OPEN';
}

export async function applyWithdrawals(state, shiftIds) {
  const getOwnResponseId = (shiftId) => getResponseId(shiftId, state.user.id);
  await Promise.all([state.shifts.loadByIds(shiftIds), state.responses.loadByIds(shiftIds.map(getOwnResponseId))]);

  const { processedIds, skipped } = processItems(shiftIds, {
    findSkipReason: (id) => findSkipReason(state, state.responses.get(getOwnResponseId(id))),
    applyChange: (id) => setResponseStatus(state, state.responses.get(getOwnResponseId(id)), 'withdrawn'),
  });
  return { shiftIds: processedIds, skipped };
}

/** Returns `{ shiftIds, skipped }`. */
export const withdrawResponses = defineCallable({
  access: ACCESS.verifiedGp,
  schema: shiftIdsSchema,
  handleRequest: (context, { shiftIds }) => runPlanningAction(context, (state) => applyWithdrawals(state, shiftIds)),
});
