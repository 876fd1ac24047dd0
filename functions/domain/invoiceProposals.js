// A proposal is an invoice that has not been issued: `{ id, userId, userName, periodFrom, periodTo, lines,
// missingDetails }`. A line's `rateCents` is null while the organisation has no rate for it.
import { findPublicHoliday } from './holidays.js';
import { summariseRosterEntry } from './invoices.js';
import { MAX_INVOICE_LINE_COUNT } from './limits.js';
import { comparePeriods, getDurationMinutes, hasEnded } from './periods.js';

/** Without a holiday rate, an entry on a public holiday takes the rate of its type. */
export function findRateCents({ type, date }, ratesCents) {
  const holidayRateCents = findPublicHoliday(date) ? ratesCents.holiday : null;
  return holidayRateCents ?? ratesCents[type === 'other' ? 'practice_day' : type] ?? null;
}

export function isInvoiceable(entry, now) {
  return entry.status === 'published' && entry.userId !== null && entry.invoiceId === null && hasEnded(entry, now);
}

/** Entries beyond the line limit are left for the member's next proposal. */
export function buildProposalLines(entries, ratesCents) {
  return [...entries]
    .sort(comparePeriods)
    .slice(0, MAX_INVOICE_LINE_COUNT)
    .map((entry) => ({
      description: entry.post,
      hours: getDurationMinutes(entry) / 60,
      rateCents: findRateCents(entry, ratesCents),
      rosterEntry: summariseRosterEntry(entry),
    }));
}

export function hasMissingRate(lines) {
  return lines.some((line) => line.rateCents === null);
}

export function isIssuable({ lines, missingDetails }) {
  return missingDetails.length === 0 && lines.length > 0 && !hasMissingRate(lines);
}

export function listEntryIds(lines) {
  return lines.filter((line) => line.rosterEntry).map((line) => line.rosterEntry.id);
}

/** Records edited `lines` relative to `proposal`, so that the edit can follow changes of the roster and the rates. */
export function createProposalEdit(proposal, lines) {
  return {
    lines,
    reviewedEntryIds: listEntryIds(proposal.lines),
    unchangedEntryIds: listEntryIds(lines.filter((line) => proposal.lines.includes(line))),
  };
}

/** Applies an edit to the latest `proposal`, which may have gained, lost or repriced entries since. */
export function applyProposalEdit(proposal, { lines, reviewedEntryIds, unchangedEntryIds }) {
  const linesByEntryId = new Map(proposal.lines.map((line) => [line.rosterEntry.id, line]));
  const keptLines = lines
    .filter((line) => !line.rosterEntry || linesByEntryId.has(line.rosterEntry.id))
    .map((line) => (unchangedEntryIds.includes(line.rosterEntry?.id) ? linesByEntryId.get(line.rosterEntry.id) : line));
  const addedLines = proposal.lines.filter((line) => !reviewedEntryIds.includes(line.rosterEntry.id));
  return { ...proposal, lines: [...keptLines, ...addedLines], isEdited: true };
}

/** Returns the item of `issueInvoices`' `invoices` for a proposal or a hand-written invoice. */
export function buildInvoiceDraft({ userId, periodFrom, periodTo, lines }) {
  return {
    userId,
    periodFrom,
    periodTo,
    lines: lines.map(({ rosterEntry, ...line }) => ({ ...line, rosterEntryId: rosterEntry?.id ?? null })),
  };
}
