import { ACCESS } from '../../domain/access.js';
import { matchResponsesSchema } from '../../domain/schemas/matching.js';
import { getEffectiveStatus } from '../../domain/shifts.js';
import { defineCallable } from '../infrastructure/defineCallable.js';
import { assignSeries } from './operations/assignSeries.js';
import { fillShift } from './operations/fillShift.js';
import { listRemainders } from './operations/splitShift.js';
import { processItems } from './processItems.js';
import { loadManagedShifts, loadOverlappingResponses, loadResponders } from './state/loaders.js';
import { runPlanningAction } from './state/runPlanningAction.js';
import {
  canManageShift,
  findEntryLockReason,
  isPosterActive,
  isResponderAvailable,
  listResponses,
} from './state/selectors.js';

async function loadCandidates(state, responseIds) {
  const responses = await state.responses.loadByIds(responseIds);
  const shiftIds = responses.map((response) => response.shiftId);
  const shifts = await loadManagedShifts(state, shiftIds);
  const candidates = responses.filter(
    (response) => response.status === 'sent' && shifts.some((shift) => shift.id === response.shiftId),
  );
  const locumIds = candidates.map((response) => response.userId);
  await Promise.all([loadResponders(state, candidates, shifts), loadOverlappingResponses(state, locumIds, shifts)]);
}

function findSkipReason(state, response) {
  const shift = response && state.shifts.get(response.shiftId);
  // A missing response gets the same reason, so that a caller cannot find out who responded to another's shift.
  if (!shift || !canManageShift(state, shift)) {
    return 'NOT_ALLOWED';
  }
  if (getEffectiveStatus(shift, state.now) !== 'open' || !isPosterActive(state, shift)) {
    return 'SHIFT_NOT_OPEN';
  }
  if (response.status !== 'sent' || !isResponderAvailable(state, response, shift)) {
    return 'LOCUM_NOT_AVAILABLE';
  }
  return findEntryLockReason(state, shift);
}

/** Makes a series of the remainders that were reposted for `filledShifts`, and describes it. */
function createRemainderSeries(state, filledShifts) {
  const remainderIds = listRemainders(filledShifts)
    .map((remainder) => remainder.shiftId)
    .filter(Boolean);
  const remainderShifts = remainderIds.map((id) => state.shifts.get(id));
  const carriedResponses = remainderShifts.flatMap((shift) => listResponses(state, shift, ['sent']));
  assignSeries(remainderShifts);
  for (const response of carriedResponses) {
    response.seriesId = state.shifts.get(response.shiftId).seriesId;
  }
  return { remainderIds, carriedResponseCount: carriedResponses.length };
}

export async function applyMatches(state, { responseIds, repostRemainder }) {
  await loadCandidates(state, responseIds);

  const { processedIds, skipped } = processItems(responseIds, {
    findSkipReason: (id) => findSkipReason(state, state.responses.get(id)),
    applyChange: (id) => fillShift(state, state.responses.get(id), { repostRemainder }),
  });
  const shiftIds = processedIds.map((id) => state.responses.get(id).shiftId);
  const filledShifts = shiftIds.map((id) => state.shifts.get(id));
  return { shiftIds, ...createRemainderSeries(state, filledShifts), skipped };
}

/** Returns `{ shiftIds, remainderIds, carriedResponseCount, skipped }`. The ids in `skipped` are response ids. */
export const matchResponses = defineCallable({
  access: ACCESS.verified,
  schema: matchResponsesSchema,
  handleRequest: (context, input) => runPlanningAction(context, (state) => applyMatches(state, input)),
});
