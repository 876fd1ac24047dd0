// `alertCounters/{userId}` holds `pushCount`, the alerts pushed on `date`, and `heldCount`, the alerts that have
// waited for a digest since the last one.
import { getToday } from '../../domain/amsterdamTime.js';
import { MAX_DAILY_ALERT_COUNT } from '../../domain/limits.js';
import { getRecordsByIds } from '../infrastructure/records.js';
import { runAction } from '../infrastructure/runAction.js';
import { listUnsentNotifications } from './listUnsentNotifications.js';

/** Stores each of `alerts` once, and pushes it unless its user has reached the daily cap. */
export function storeAlerts(context, alerts) {
  const { firestore, now } = context;
  const countersCollection = firestore.collection('alertCounters');
  const date = getToday(now);

  return runAction(context, async ({ transaction, addNotification }) => {
    const unsentAlerts = await listUnsentNotifications(firestore, alerts, transaction);
    const userIds = unsentAlerts.map((alert) => alert.userId);
    const counters = await getRecordsByIds(countersCollection, userIds, transaction);

    for (const [index, alert] of unsentAlerts.entries()) {
      const counter = counters[index];
      const pushCount = counter?.date === date ? counter.pushCount : 0;
      const heldCount = counter?.heldCount ?? 0;
      const shouldPush = pushCount < MAX_DAILY_ALERT_COUNT;
      const counts = shouldPush ? { pushCount: pushCount + 1, heldCount } : { pushCount, heldCount: heldCount + 1 };
      addNotification({ ...alert, shouldPush });
      transaction.set(countersCollection.doc(alert.userId), { userId: alert.userId, date, ...counts });
    }
  });
}
