import { getToday } from './amsterdamTime.js';
import { addDaysToDate } from './dates.js';
import { getEndInstant, getStartInstant, hasEnded } from './periods.js';
import { isVacantEntry, sortEntries } from './rosterPlanning.js';

function isOnBoard(entry, now) {
  const today = getToday(now);
  return entry.date === today || (entry.date < today && !hasEnded(entry, now));
}

function getBoardStatus(entry, { now, nextStartInstant }) {
  if (hasEnded(entry, now)) {
    return 'done';
  }
  if (isVacantEntry(entry)) {
    return 'vacant';
  }
  if (getStartInstant(entry) <= now) {
    return 'running';
  }
  return getStartInstant(entry) === nextStartInstant ? 'next' : 'planned';
}

/**
 * Returns `{ entry, status }` for today's entries and last night's that are still running, in order of start.
 * Status `next` goes to the assigned entries that share the earliest start still to come.
 */
export function buildBoardRows(entries, now) {
  const boardEntries = sortEntries(entries.filter((entry) => isOnBoard(entry, now)));
  const futureStartInstants = boardEntries
    .filter((entry) => !isVacantEntry(entry))
    .map(getStartInstant)
    .filter((instant) => instant > now);
  const nextStartInstant = Math.min(...futureStartInstants);
  return boardEntries.map((entry) => ({ entry, status: getBoardStatus(entry, { now, nextStartInstant }) }));
}

/** Returns the part of a running entry that has elapsed, from 0 to 1. */
export function getElapsedFraction(entry, now) {
  const startInstant = getStartInstant(entry);
  return (now - startInstant) / (getEndInstant(entry) - startInstant);
}

/**
 * Returns the board's vacant entries, or else tomorrow's, as `{ timing, entries }`. `timing` is `evening`,
 * `night`, `today` or `tomorrow`. Returns null when there are none.
 */
export function findUrgentVacancies(entries, now) {
  const vacancies = sortEntries(entries.filter((entry) => isVacantEntry(entry) && !hasEnded(entry, now)));
  const boardVacancies = vacancies.filter((entry) => isOnBoard(entry, now));
  if (boardVacancies.length > 0) {
    const commonType = ['evening', 'night'].find((type) => boardVacancies.every((entry) => entry.type === type));
    return { timing: commonType ?? 'today', entries: boardVacancies };
  }
  const tomorrow = addDaysToDate(getToday(now), 1);
  const tomorrowVacancies = vacancies.filter((entry) => entry.date === tomorrow);
  return tomorrowVacancies.length > 0 ? { timing: 'tomorrow', entries: tomorrowVacancies } : null;
}
