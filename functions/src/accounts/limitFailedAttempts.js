import { FieldValue } from 'firebase-admin/firestore';

import { MINUTE_MS } from '../../domain/amsterdamTime.js';
import { getRecord } from '../infrastructure/records.js';
import { createRefusal } from '../infrastructure/refusals.js';
import { hashText } from './hashText.js';

export const MAX_FAILED_ATTEMPT_COUNT = 20;
export const RATE_LIMIT_WINDOW_MS = 15 * MINUTE_MS;

/** Google's front end appends the peer's address to `x-forwarded-for`. Earlier entries come from the client. */
function getClientAddress({ headers, ip }) {
  return headers['x-forwarded-for']?.split(',').at(-1).trim() ?? ip ?? 'unknown';
}

/**
 * Returns the result of `runAttempt()`, or refuses if too many attempts from the caller's address failed in this
 * window. An attempt counts as failed until it succeeds, so that parallel requests cannot exceed the limit.
 */
export async function limitFailedAttempts({ firestore, now, request }, runAttempt) {
  const windowIndex = Math.floor(now / RATE_LIMIT_WINDOW_MS);
  const expiresAt = new Date((windowIndex + 1) * RATE_LIMIT_WINDOW_MS);
  const reference = firestore.doc(`rateLimits/${hashText(`${getClientAddress(request.rawRequest)} ${windowIndex}`)}`);
  const addFailures = (count) =>
    reference.set({ failureCount: FieldValue.increment(count), expiresAt }, { merge: true });

  await addFailures(1);
  const { failureCount } = await getRecord(reference);
  if (failureCount > MAX_FAILED_ATTEMPT_COUNT) {
    const message = `failureCount=${failureCount}, max=${MAX_FAILED_ATTEMPT_COUNT}`;
    throw createRefusal('resource-exhausted', 'TOO_MANY_ATTEMPTS', message);
  }
  const result = await runAttempt();
  await addFailures(-1);
  return result;
}
