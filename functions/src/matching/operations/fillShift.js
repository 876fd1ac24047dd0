import { getCoverage } from '../../../domain/responses.js';
import { addPosterEvent, addShiftEvent } from '../state/events.js';
import { getShiftEntry, listResponses } from '../state/selectors.js';
import { setResponseStatus, withdrawOverlappingResponses } from './changeResponses.js';
import { changeShift } from './changeShift.js';
import { transferEntry } from './moveEntry.js';
import { splitShift } from './splitShift.js';

/** Matches `response`, and declines the other responses to its shift. */
export function fillShift(state, response, { repostRemainder }) {
  const shift = state.shifts.get(response.shiftId);
  const locum = state.users.get(response.userId);

  setResponseStatus(state, response, 'matched');
  const otherResponses = listResponses(state, shift, ['sent']);
  for (const otherResponse of otherResponses) {
    setResponseStatus(state, otherResponse, 'declined');
    addShiftEvent(state, shift, { userId: otherResponse.userId, kind: 'response_declined' });
  }

  const { coveredPeriod, hasFullCoverage } = getCoverage(response, shift);
  if (!hasFullCoverage) {
    splitShift(state, shift, coveredPeriod, { repostRemainder, otherResponses });
  }
  changeShift(state, shift, { status: 'filled', matchedUserId: locum.id, matchedUserName: locum.name });
  addShiftEvent(state, shift, { userId: locum.id, kind: 'response_matched' });
  addPosterEvent(state, shift, { kind: 'offer_filled', actor: locum });

  const entry = getShiftEntry(state, shift);
  if (entry) {
    transferEntry(state, entry, locum);
  }
  withdrawOverlappingResponses(state, locum.id, shift);
}
