// Integer arithmetic on invoice lines. Floating point would give 46762 for 4.35 × 10750, instead of 46763.
import { convertHoursToSeconds, SECONDS_PER_HOUR, sumHours } from './hours.js';

/** Returns the exact sum of `hours × rateCents`, rounded once, half away from zero. */
export function getTotalCents(lines) {
  const centSeconds = lines.reduce((sum, line) => sum + convertHoursToSeconds(line.hours) * line.rateCents, 0);
  const cents = Math.floor((Math.abs(centSeconds) + SECONDS_PER_HOUR / 2) / SECONDS_PER_HOUR);
  // `-cents` would give negative zero.
  return centSeconds < 0 ? 0 - cents : cents;
}

export function getLineCents(line) {
  return getTotalCents([line]);
}

/** Returns the total minus the sum of the printed line amounts. */
export function getRoundingCents(lines) {
  return lines.reduce((difference, line) => difference - getLineCents(line), getTotalCents(lines));
}

export function getTotalHours(lines) {
  return sumHours(lines.map((line) => line.hours));
}

/** Sums the totals of invoices or proposals, each rounded by itself. */
export function sumTotalCents(invoices) {
  return invoices.reduce((sum, invoice) => sum + getTotalCents(invoice.lines), 0);
}

export function sumTotalHours(invoices) {
  return getTotalHours(invoices.flatMap((invoice) => invoice.lines));
}
