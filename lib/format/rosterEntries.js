import { formatTimeRange } from './dates.js';
import { joinDetails } from './text.js';

const WORD_JOINER = '\u2060';
const NO_BREAK_SPACE = '\u00a0';

/** `Visitearts · 17:00–23:00`. The times wrap as a whole. */
export function formatEntryTitle(entry) {
  const times = formatTimeRange(entry).replace('–', `–${WORD_JOINER}`).replace(' ', NO_BREAK_SPACE);
  return joinDetails(entry.post, times);
}
