import { getErrorReason } from '../api/errors.js';
import { i18n } from '../i18n/index.js';

/** Translates a reason, given as a string or as `{ reason, ...parameters }`. */
export function formatReason(reasonOrDetails) {
  const { reason, ...parameters } = typeof reasonOrDetails === 'string' ? { reason: reasonOrDetails } : reasonOrDetails;
  return i18n.t([`errors.${reason}`, 'errors.UNKNOWN_ERROR'], parameters);
}

/** Translates anything that a `lib/api` function or a service rejects with. */
export function formatError(error) {
  return formatReason({ ...error.details, reason: getErrorReason(error) });
}
