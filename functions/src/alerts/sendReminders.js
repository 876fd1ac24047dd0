import { ACCESS } from '../../domain/access.js';
import { getToday } from '../../domain/amsterdamTime.js';
import { defineSchedule } from '../infrastructure/defineSchedule.js';
import { getRecordsByIds, iteratePages } from '../infrastructure/records.js';
import { runAction } from '../infrastructure/runAction.js';
import { listUnsentNotifications } from './listUnsentNotifications.js';
import { REMINDER_SOURCES } from './reminderSources.js';

function storeReminders(context, reminders) {
  const { firestore } = context;
  return runAction(context, async ({ transaction, addNotification }) => {
    const unsentReminders = await listUnsentNotifications(firestore, reminders, transaction);
    const userIds = unsentReminders.map((reminder) => reminder.userId);
    const users = await getRecordsByIds(firestore.collection('users'), userIds, transaction);
    unsentReminders.filter((_, index) => ACCESS.notSuspended(users[index])).forEach(addNotification);
  });
}

export const sendReminders = defineSchedule({
  schedule: '0 17 * * *',
  runJob: async (context) => {
    const { firestore, now } = context;
    for (const { buildQuery, buildReminders } of REMINDER_SOURCES) {
      for await (const records of iteratePages(buildQuery(firestore, getToday(now)))) {
        await storeReminders(context, await buildReminders(records, firestore));
      }
    }
  },
});
