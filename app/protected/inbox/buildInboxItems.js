import { getToday } from '../../../functions/domain/amsterdamTime.js';
import { groupByKey } from '../../../functions/domain/arrays.js';
import { countDaysBetween } from '../../../functions/domain/dates.js';
import { NOTIFICATION_KINDS } from '../../../functions/domain/notifications/kinds.js';

function getPeriod(sentAt, now) {
  const elapsedDays = countDaysBetween(getToday(sentAt), getToday(now));
  if (elapsedDays <= 0) {
    return 'today';
  }
  return elapsedDays === 1 ? 'yesterday' : 'earlier';
}

/** Returns a heading per period and a row per notification. Kinds that only a newer app knows are left out. */
export function buildInboxItems(notifications, now) {
  const knownNotifications = notifications.filter(({ kind }) => NOTIFICATION_KINDS[kind]);
  const groups = groupByKey(knownNotifications, ({ sentAt }) => getPeriod(sentAt, now));
  return [...groups].flatMap(([period, group]) => [
    { id: period, itemType: 'heading', period },
    ...group.map((notification, index) => ({
      id: notification.id,
      itemType: 'row',
      period,
      notification,
      isFirst: index === 0,
      isLast: index === group.length - 1,
    })),
  ]);
}
