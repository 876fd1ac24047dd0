import { getRecordsByIds } from '../infrastructure/records.js';

/** Returns those of `notifications` whose deterministic `id` is not stored yet, and one per `id`. */
export async function listUnsentNotifications(firestore, notifications, transaction) {
  const ids = notifications.map((notification) => notification.id);
  const storedNotifications = await getRecordsByIds(firestore.collection('notifications'), ids, transaction);
  return notifications.filter(({ id }, index) => storedNotifications[index] === null && ids.indexOf(id) === index);
}
