import { formatTimeRange } from './dates.js';
import { joinDetails } from './text.js';

/** `Visitearts · 17:00–23:00` */
export function formatEntryTitle(entry) {
  return joinDetails(entry.post, formatTimeRange(entry));
}
