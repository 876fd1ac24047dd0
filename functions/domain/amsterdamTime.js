// Converts between instants (epoch milliseconds) and the Europe/Amsterdam wall clock. The offset is
// computed from the EU rule because Hermes lacks the `Intl` support that time zone libraries need.
export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const MARCH_INDEX = 2;
const OCTOBER_INDEX = 9;
const WINTER_OFFSET_MS = HOUR_MS;
const SUMMER_OFFSET_MS = 2 * HOUR_MS;

/** Clocks change at 01:00 UTC on the last Sunday of March and of October. */
function getTransitionInstant(year, monthIndex) {
  const lastDay = new Date(Date.UTC(year, monthIndex + 1, 0, 1));
  return lastDay.getTime() - lastDay.getUTCDay() * DAY_MS;
}

function isSummerTime(instant) {
  const year = new Date(instant).getUTCFullYear();
  return instant >= getTransitionInstant(year, MARCH_INDEX) && instant < getTransitionInstant(year, OCTOBER_INDEX);
}

/**
 * A time that occurs twice in October is its first occurrence. A time that is skipped in March is the
 * instant of the transition, so a later wall-clock time never maps to an earlier instant.
 */
export function getInstant(date, time) {
  const wallClockMs = Date.parse(`${date}T${time}:00Z`);
  const summerInstant = wallClockMs - SUMMER_OFFSET_MS;
  if (isSummerTime(summerInstant)) {
    return summerInstant;
  }
  const winterInstant = wallClockMs - WINTER_OFFSET_MS;
  return isSummerTime(winterInstant) ? getTransitionInstant(Number(date.slice(0, 4)), MARCH_INDEX) : winterInstant;
}

export function getWallClock(instant) {
  const offsetMs = isSummerTime(instant) ? SUMMER_OFFSET_MS : WINTER_OFFSET_MS;
  const isoText = new Date(instant + offsetMs).toISOString();
  return { date: isoText.slice(0, 10), time: isoText.slice(11, 16) };
}

export function getToday(now) {
  return getWallClock(now).date;
}
