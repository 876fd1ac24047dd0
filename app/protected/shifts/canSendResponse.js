import { canReplaceResponse } from '../../../functions/domain/responseReplacement.js';

/** True if the user's current `response` to an open shift, which may be undefined, allows a new one. */
export function canSendResponse(response, shift) {
  return response?.status !== 'sent' || canReplaceResponse(response, shift);
}
