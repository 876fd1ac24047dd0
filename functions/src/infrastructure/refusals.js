// A refusal is an HttpsError whose message is for programmers and whose `details.reason` the app translates.
import { HttpsError } from 'firebase-functions/https';

/** `details` holds parameters of the translated text, and `field` if the cause belongs to one input field. */
export function createRefusal(code, reason, message, details = {}) {
  return new HttpsError(code, message, { reason, ...details });
}
