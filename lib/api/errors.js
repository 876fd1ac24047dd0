import { ReasonError } from '../../functions/domain/errors.js';

const REASONS_BY_FIREBASE_CODE = {
  'auth/invalid-credential': 'CREDENTIALS_INVALID',
  'auth/user-not-found': 'CREDENTIALS_INVALID',
  'auth/user-mismatch': 'CREDENTIALS_INVALID',
  'auth/wrong-password': 'CREDENTIALS_INVALID',
  'auth/user-disabled': 'NOT_ALLOWED',
  'auth/invalid-email': 'EMAIL_INVALID',
  'auth/too-many-requests': 'TOO_MANY_ATTEMPTS',
  'auth/network-request-failed': 'SERVER_UNREACHABLE',
  'functions/deadline-exceeded': 'REQUEST_TIMEOUT',
  // The Functions SDK reports a failed connection as `internal`.
  'functions/internal': 'SERVER_UNREACHABLE',
  'functions/unavailable': 'SERVER_UNREACHABLE',
  'functions/unauthenticated': 'NOT_SIGNED_IN',
  'permission-denied': 'NOT_ALLOWED',
  unavailable: 'SERVER_UNREACHABLE',
};

const RETRYABLE_REASONS = ['REQUEST_TIMEOUT', 'SERVER_UNREACHABLE', 'TRANSACTION_CONTENTION', 'UNKNOWN_ERROR'];

/** The server carried out a request and skipped every item. It repeats that result for the same `requestId`. */
export class SkippedItemsError extends ReasonError {}

export function getErrorReason(error) {
  return error.details?.reason ?? REASONS_BY_FIREBASE_CODE[error.code] ?? 'UNKNOWN_ERROR';
}

/** True when the same request may succeed later, or may already have succeeded without a reply. */
export function isRetryableError(error) {
  return RETRYABLE_REASONS.includes(getErrorReason(error));
}

/** True when the requested data does not exist or the user may not see it. */
export function isAccessError(error) {
  return ['permission-denied', 'functions/permission-denied', 'functions/not-found'].includes(error.code);
}
