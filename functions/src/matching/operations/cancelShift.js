import { addPosterEvent, addShiftEvent } from '../state/events.js';
import { listResponses } from '../state/selectors.js';
import { setResponseStatus } from './changeResponses.js';
import { changeShift, EMPTY_MATCH_FIELDS } from './changeShift.js';

/** Cancels an open or filled shift. The caller decides who holds its roster entry. Needs `loadShiftDetails`. */
export function cancelShift(state, shift) {
  for (const response of listResponses(state, shift, ['sent', 'matched'])) {
    const kind = response.status === 'matched' ? 'match_cancelled' : 'shift_cancelled';
    addShiftEvent(state, shift, { userId: response.userId, kind });
    setResponseStatus(state, response, 'declined');
  }
  addPosterEvent(state, shift, { kind: 'offer_cancelled' });
  changeShift(state, shift, { ...EMPTY_MATCH_FIELDS, status: 'cancelled', cancelledAt: new Date(state.now) });
}
