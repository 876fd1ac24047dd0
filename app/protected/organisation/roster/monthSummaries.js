import { getMonth } from '../../../../functions/domain/dates.js';
import { hasEnded, sumDurationMinutes } from '../../../../functions/domain/periods.js';
import { isVacantEntry, listEntriesInMonth } from '../../../../functions/domain/rosterPlanning.js';
import { SHIFT_TYPE_STYLES } from '../../../../lib/design/shiftStyles.js';
import { formatDate } from '../../../../lib/format/dates.js';
import { formatHourCount, formatNumber } from '../../../../lib/format/numbers.js';

/** Returns the day that `month` opens on: that of the next of the sorted `entries`, else today or its first day. */
export function getDefaultDate({ month, entries, today }) {
  const nextEntry = entries.find((entry) => entry.date >= today);
  if (month === getMonth(today)) {
    return nextEntry?.date ?? today;
  }
  return entries[0]?.date ?? `${month}-01`;
}

export function getOwnMarks(t, dayEntries) {
  return dayEntries.map(({ type }) => ({ tone: SHIFT_TYPE_STYLES[type].tone, label: t(`shiftTypes.${type}`) }));
}

export function getTeamLegend(t) {
  return {
    published: { tone: 'neutral', label: t('rosterEditor.published') },
    own: { tone: 'brand', label: t('shiftRelations.own') },
    vacant: { tone: 'warning', label: t('roster.vacant') },
  };
}

export function getTeamMarks(t, dayEntries, { userId, now }) {
  const { published, own, vacant } = getTeamLegend(t);
  const hasOwnEntry = dayEntries.some((entry) => entry.userId === userId);
  const hasVacancy = dayEntries.some((entry) => isVacantEntry(entry) && !hasEnded(entry, now));
  return [dayEntries.length > 0 && published, hasOwnEntry && own, hasVacancy && vacant].filter(Boolean);
}

function getHoursStat(t, period, entries) {
  return { label: t('roster.hours', { period }), value: formatHourCount(sumDurationMinutes(entries)) };
}

/** Returns `StatPanel` figures. `entries` cover the year for scope `own`, and only `month` for scope `all`. */
export function getMonthStats(t, { scope, month, entries }) {
  const monthEntries = listEntriesInMonth(entries, month);
  const vacancyStat = { label: t('roster.vacant'), value: formatNumber(monthEntries.filter(isVacantEntry).length) };
  return [
    { label: t('roster.entryCount'), value: formatNumber(monthEntries.length) },
    getHoursStat(t, formatDate(month, 'shortMonth'), monthEntries),
    scope === 'own' ? getHoursStat(t, month.slice(0, 4), entries) : vacancyStat,
  ];
}
