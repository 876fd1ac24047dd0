import { getToday } from './amsterdamTime.js';
import { hasEnded, sumDurationMinutes } from './periods.js';
import { SHIFT_TYPES } from './shifts.js';

const PAST_YEAR_COUNT = 5;

/** `firestore.rules` builds the same string. */
export function getReregFormId({ orgId, userId, year }) {
  return `${orgId}_${userId}_${year}`;
}

/** Lists the years that a new form may cover, starting with the current one. */
export function listFormYears(now) {
  const currentYear = Number(getToday(now).slice(0, 4));
  return Array.from({ length: PAST_YEAR_COUNT + 1 }, (_, index) => currentYear - index);
}

/** True while the owner may change `form`. A null `form` has not been started. */
export function isEditableForm(form) {
  return form === null || form.status === 'draft' || form.status === 'returned';
}

/** Returns a complete `reregForms` document: a draft, unless `fields` say otherwise. */
export function buildReregForm({ user, ...fields }) {
  return {
    userId: user.id,
    userName: user.name,
    status: 'draft',
    reviewRemark: null,
    submittedAt: null,
    reviewedAt: null,
    ...fields,
  };
}

function summariseEntries(entries) {
  return { entryCount: entries.length, minutes: sumDurationMinutes(entries) };
}

/** Totals the roster `entries` that have ended: overall, in whole `hours`, and for each type that occurs. */
export function summariseRosteredWork(entries, now) {
  const endedEntries = entries.filter((entry) => hasEnded(entry, now));
  const total = summariseEntries(endedEntries);
  const typeTotals = SHIFT_TYPES.map((type) => ({
    type,
    ...summariseEntries(endedEntries.filter((entry) => entry.type === type)),
  }));
  return {
    ...total,
    hours: Math.round(total.minutes / 60),
    typeTotals: typeTotals.filter(({ entryCount }) => entryCount > 0),
  };
}
