import { ReasonError } from './errors.js';

/** Rejects with reason `REQUEST_TIMEOUT` if `promise` is still pending after `timeoutMs`. */
export function applyTimeout(promise, timeoutMs) {
  let timer;
  const timeout = new Promise((_, reject) => {
    const rejectRequest = () => reject(new ReasonError('REQUEST_TIMEOUT', `No reply within timeoutMs=${timeoutMs}`));
    timer = setTimeout(rejectRequest, timeoutMs);
  });
  return Promise.race([promise, timeout]).finally(() => clearTimeout(timer));
}
