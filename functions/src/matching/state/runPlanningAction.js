import { runAction } from '../../infrastructure/runAction.js';
import { buildNotifications } from './buildNotifications.js';
import { createRecordTable } from './recordTable.js';

const COLLECTION_NAMES = [
  'shifts',
  'responses',
  'rosterEntries',
  'users',
  'memberships',
  'organisations',
  'bookingLocks',
];

/**
 * Runs a change to shifts, responses or the roster in one transaction, and returns the result of
 * `performAction(state)`. Every such action has the same four steps:
 *
 * 1. Load: the functions of `loaders.js` read into `state`, which has one record table per collection.
 * 2. Decide: synchronous operations change those records and report events (see `events.js`).
 * 3. Write: the changed fields are stored.
 * 4. Notify: the events become one notification per recipient. `context.user` receives none.
 */
export function runPlanningAction(context, performAction) {
  const { firestore, user, now } = context;

  return runAction(context, async ({ transaction, addNotification }) => {
    const tables = Object.fromEntries(
      COLLECTION_NAMES.map((name) => [name, createRecordTable(firestore.collection(name), transaction)]),
    );
    const state = { ...tables, firestore, transaction, user, now, events: [], remarks: [] };

    const result = await performAction(state);

    Object.values(tables).forEach((table) => table.writeChanges());
    buildNotifications(state)
      .filter((notification) => notification.userId !== user?.id)
      .forEach((notification) => addNotification(notification));
    return result;
  });
}
