import { getInstant } from '../../../functions/domain/amsterdamTime.js';

const getRealNow = Date.now;

/**
 * Sets the phone's clock, which keeps running, until the test ends. The server's clock does not change. The cache
 * persister throttles on this clock, so later tests in the same file cannot rely on a stored cache.
 */
export function setPhoneClock(date, time, secondCount = 0) {
  const offsetMs = getInstant(date, time) + secondCount * 1000 - getRealNow();
  Date.now = () => getRealNow() + offsetMs;
}

export function resetPhoneClock() {
  Date.now = getRealNow;
}

afterEach(resetPhoneClock);
