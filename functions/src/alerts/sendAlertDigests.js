import { defineSchedule } from '../infrastructure/defineSchedule.js';
import { getRecordsByIds, iteratePages } from '../infrastructure/records.js';
import { runAction } from '../infrastructure/runAction.js';

function sendDigests(context, userIds) {
  const countersCollection = context.firestore.collection('alertCounters');
  return runAction(context, async ({ transaction, addNotification }) => {
    const counters = await getRecordsByIds(countersCollection, userIds, transaction);
    for (const { userId, heldCount } of counters.filter((counter) => counter?.heldCount > 0)) {
      addNotification({ userId, kind: 'alert_digest', path: 'inbox', parameters: { count: heldCount } });
      transaction.update(countersCollection.doc(userId), { heldCount: 0 });
    }
  });
}

/** Sends one notification per user for the alerts that the daily cap has held since their last digest. */
export const sendAlertDigests = defineSchedule({
  schedule: '0 20 * * *',
  runJob: async (context) => {
    const countersQuery = context.firestore.collection('alertCounters').where('heldCount', '>', 0);
    for await (const counters of iteratePages(countersQuery)) {
      const userIds = counters.map((counter) => counter.userId);
      await sendDigests(context, userIds);
    }
  },
});
