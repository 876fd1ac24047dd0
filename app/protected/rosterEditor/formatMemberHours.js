import { listWeekMonths, sumMemberMinutes } from '../../../functions/domain/rosterPlanning.js';
import { formatDuration } from '../../../lib/format/numbers.js';
import { formatList } from '../../../lib/format/text.js';

/** `Nu 13 uur in maart`, drafts included, for each month that `week` lies in. */
export function formatMemberHours(t, { member, entries, week }) {
  const monthTexts = listWeekMonths(week).map((month) => {
    const duration = formatDuration(sumMemberMinutes(entries, { userId: member.id, month }));
    return t('rosterAssignment.monthHours', { duration, month });
  });
  return t('rosterAssignment.hoursSoFar', { hours: formatList(monthTexts) });
}
