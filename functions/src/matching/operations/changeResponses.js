// Every change of a response's status goes through this file, which keeps its shift's `responseCount` right.
import { getResponseId } from '../../../domain/ids.js';
import { hasOverlap } from '../../../domain/periods.js';
import { buildResponse, getCoverage } from '../../../domain/responses.js';
import { addRemark } from '../state/events.js';

export function setResponseStatus(state, response, status) {
  const countChange = Number(status === 'sent') - Number(response.status === 'sent');
  state.shifts.get(response.shiftId).responseCount += countChange;
  response.status = status;
}

/** Stores a `sent` response, over an earlier one that is not `sent`. `fields` are those of `buildResponse`. */
export function addResponse(state, fields) {
  const { shift, responder } = fields;
  state.responses.set({ id: getResponseId(shift.id, responder.id), ...buildResponse(fields) });
  shift.responseCount += 1;
}

/** Call this when `userId` is booked for `period`. Needs `loadOverlappingResponses`. */
export function withdrawOverlappingResponses(state, userId, period) {
  const sentResponses = state.responses.filter((response) => response.userId === userId && response.status === 'sent');
  for (const response of sentResponses) {
    const { coveredPeriod } = getCoverage(response, response.shift);
    if (coveredPeriod && hasOverlap(coveredPeriod, period)) {
      setResponseStatus(state, response, 'withdrawn');
      addRemark(state, userId, 'overlapWithdrawn');
    }
  }
}
